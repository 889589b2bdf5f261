import PropTypes from 'prop-types';
import React, { memo, useCallback, useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { Empty, ListScreen, Row, Spinner, Text } from '../../components';
import { useFetched } from '../../components/hooks/useFetched';
import { Rotation } from '../../components/Rotation';
import { GLYPH } from '../../modules/icons';
import { glyphOf, mainSecret, sortItems, titleOf } from '../../modules/items';
import { TEXT } from '../../modules/strings';
import { selectHousehold } from '../../store';
import { readExposure } from '../../store/family';
import { selectItems } from '../../store/items';

const { exposed } = TEXT.family;

const secretsOf = ({ data }) => data.fields.filter(({ secret }) => secret).map(({ label }) => label);

const Secrets = memo(function Secrets({ id, items, navigation }) {
  const { names } = useSelector(selectHousehold);
  const { error, value } = useFetched(useCallback(async () => ({ ids: await readExposure(id) }), [id]));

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
      renderItem={({ item }) => (
        <Row
          caption={secretsOf(item).join(', ')}
          glyph={glyphOf(item)}
          title={titleOf(item)}
          onPress={() => navigation.navigate('item', { id: item.id })}
        />
      )}
      subtitle={exposed.text(names[id])}
      title={exposed.title}
    >
      <Rotation />
      {loaded && !known && <Text caption>{exposed.guessed}</Text>}
    </ListScreen>
  );
});

Secrets.propTypes = {
  id: PropTypes.string.isRequired,
  items: PropTypes.array.isRequired,
  navigation: PropTypes.object.isRequired,
};

// Re-encrypting replaces every record while this screen is open, so the list follows only when there is time.
const Exposed = ({ navigation, route }) => (
  <Secrets id={route.params.id} items={useDeferredValue(useSelector(selectItems))} navigation={navigation} />
);

Exposed.propTypes = { navigation: PropTypes.object.isRequired, route: PropTypes.object.isRequired };

export { Exposed };
