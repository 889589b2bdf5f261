import React from 'react';
import { useSelector } from 'react-redux';

import { Card, Row, Text } from '../../../components';
import { formatMoment } from '../../../modules/days';
import { TEXT } from '../../../modules/strings';
import { selectSync } from '../../../store';
import { selectSyncSummary } from '../../../store/sync';

const Summary = () => {
  const { lastSyncAt } = useSelector(selectSync);
  const { glyph, status, title } = useSelector(selectSyncSummary);

  return (
    <Card aria-live="polite" outlined>
      <Row
        accent={status === 'synced'}
        caption={TEXT.sync.lastSync(lastSyncAt && formatMoment(lastSyncAt))}
        glyph={glyph}
        lines={0}
        title={title}
      />
      <Text caption>{TEXT.sync.explained[status]}</Text>
    </Card>
  );
};

export { Summary };
