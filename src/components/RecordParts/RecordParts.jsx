import PropTypes from 'prop-types';
import React from 'react';

import { partsOf } from '../../modules/recordParts';
import { Card } from '../Card';
import { ItemFields } from '../ItemFields';

const RecordParts = ({ record }) => {
  const fields = partsOf(record).map((part) => ({ ...part, key: part.id }));

  return fields.length > 0 ? (
    <Card>
      <ItemFields data={{ fields }} />
    </Card>
  ) : null;
};

RecordParts.propTypes = { record: PropTypes.object.isRequired };

export { RecordParts };
