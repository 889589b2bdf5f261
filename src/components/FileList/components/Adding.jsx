import PropTypes from 'prop-types';
import React, { useEffect, useState } from 'react';

import { TEXT } from '../../../modules/strings';
import { Progress } from '../../Progress';
import { Sheet } from '../../Sheet';
import { Text } from '../../Text';

const Adding = ({ start, total, onClose }) => {
  const [index, setIndex] = useState(0);
  const [done, setDone] = useState(false);

  useEffect(() => {
    start(setIndex).then(() => setDone(true));
  }, [start]);

  useEffect(() => {
    if (done) onClose();
  }, [done, onClose]);

  const status = TEXT.files.addingOne(index + 1, total);

  return (
    <Sheet title={TEXT.files.adding}>
      <Progress label={status} value={(index + 0.5) / total} />
      <Text center muted>
        {status}
      </Text>
    </Sheet>
  );
};

Adding.propTypes = {
  start: PropTypes.func.isRequired,
  total: PropTypes.number.isRequired,
  onClose: PropTypes.func.isRequired,
};

export { Adding };
