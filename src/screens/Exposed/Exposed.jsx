import PropTypes from 'prop-types';
import React, { useCallback, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { SecretRow } from './components/SecretRow';
import { Empty, ListScreen, Spinner, Text } from '../../components';
import { useFetched } from '../../components/hooks/useFetched';
import { Rotation } from '../../components/Rotation';
import { GLYPH } from '../../modules/icons';
import { mainSecret, sortItems } from '../../modules/items';
import { TEXT } from '../../modules/strings';
import { selectHousehold } from '../../store';
import { hasReturned, readExposure } from '../../store/family';
import { selectItems } from '../../store/items';

const { exposed } = TEXT.family;

const renderItem = ({ item }) => <SecretRow item={item} />;

const Exposed = ({ route }) => {
  const { id } = route.params;
  const items = useSelector(selectItems);
  const household = useSelector(selectHousehold);
  const { error, value } = useFetched(useCallback(async () => ({ ids: await readExposure(id) }), [id]));

  const name = household.names[id];
  const known = value?.ids;
  const loaded = Boolean(value || error);
  const listed = useMemo(() => {
    const ids = new Set(known);

    return sortItems(items.filter((item) => mainSecret(item.data) && (!known || ids.has(item.id))));
  }, [items, known]);

  return (
    <ListScreen
      data={loaded ? listed : []}
      empty={loaded ? <Empty glyph={GLYPH.done} text={exposed.emptyText} title={exposed.empty} /> : <Spinner />}
      renderItem={renderItem}
      subtitle={hasReturned(household, id) ? exposed.oldDevices(name) : exposed.text(name)}
      title={exposed.title}
    >
      <Rotation />
      {loaded && !known && <Text caption>{exposed.guessed}</Text>}
    </ListScreen>
  );
};

Exposed.propTypes = { route: PropTypes.object.isRequired };

export { Exposed };
