import React from 'react';
import { useSelector } from 'react-redux';

import { Empty, ListScreen } from '../../components';
import { ExpiryRow } from '../../components/ExpiryRow';
import { today } from '../../modules/days';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectNearExpiries } from '../../store/items';

const Dates = () => (
  <ListScreen
    data={useSelector((state) => selectNearExpiries(state, today()))}
    empty={<Empty glyph={GLYPH.calendar} title={TEXT.vault.dates.empty} />}
    keyExtractor={({ key, record }) => `${record.id} ${key}`}
    renderItem={({ item }) => <ExpiryRow expiry={item} />}
    title={TEXT.vault.dates.title}
  />
);

export { Dates };
