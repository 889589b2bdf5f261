import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { JoinCode } from './components/JoinCode';
import { style } from './Item.style';
import { useItemActions } from './modules/useItemActions';
import { ActionTiles, Button, Card, Empty, Screen, Text, useDialog } from '../../components';
import { Attachments } from '../../components/Attachments';
import { ConflictNotice } from '../../components/ConflictNotice';
import { ItemFields } from '../../components/ItemFields';
import { RefusedNotice } from '../../components/RefusedNotice';
import { formatMoment } from '../../modules/days';
import { GLYPH } from '../../modules/icons';
import { templateOf, titleOf, wifiCode } from '../../modules/items';
import { TEXT } from '../../modules/strings';
import { selectCategory, selectHousehold, selectRecord } from '../../store';

const Item = ({ route }) => {
  const dialog = useDialog();
  const household = useSelector(selectHousehold);
  const item = useSelector((state) => selectRecord(state, route.params.id));
  const category = useSelector((state) => selectCategory(state, item?.category));
  const actions = useItemActions(item, category);
  const words = TEXT.vault.item;

  if (item?.state !== 'live' || !category)
    return (
      <Screen>
        <Empty glyph={GLYPH.trash} text={words.goneText} title={words.gone} />
        <RefusedNotice id={route.params.id} />
      </Screen>
    );
  if (item.locked)
    return (
      <Screen>
        <Empty glyph={GLYPH.lock} text={words.lockedText} title={titleOf(item)} />
      </Screen>
    );

  const { data } = item;
  const labels = new Set([templateOf(data.template).name, data.about, TEXT.common.categoryName(category)]);
  const code = wifiCode(data);
  const changed = words.changed(household.names[item.author] ?? TEXT.vault.someone, formatMoment(item.at));

  return (
    <Screen
      footer={<ActionTiles actions={actions} />}
      subtitle={[...labels].filter(Boolean).join(' · ')}
      title={titleOf(item)}
    >
      <ConflictNotice record={item} />
      {data.fields.length || data.notes ? (
        <Card style={style.fields}>
          <ItemFields data={data} />
        </Card>
      ) : (
        <Text muted>{words.blank}</Text>
      )}
      {code && (
        <Button glyph={GLYPH.qr} outlined onPress={() => dialog(JoinCode, { code, title: data.title })}>
          {words.joinCode}
        </Button>
      )}
      <Attachments item={item.id} />
      <Text caption muted>
        {item.unsent ? `${changed} · ${TEXT.vault.unsent}` : changed}
      </Text>
    </Screen>
  );
};

Item.propTypes = { route: PropTypes.object.isRequired };

export { Item };
