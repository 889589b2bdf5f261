import PropTypes from 'prop-types';
import React from 'react';

import { TEXT } from '../../modules/strings';
import { Sheet } from '../Sheet';
import { PinEntry } from './PinEntry';

const PinSheet = ({ onClose }) => (
  <Sheet title={TEXT.lock.prompt}>
    <PinEntry onUnlock={() => onClose(true)} />
  </Sheet>
);

PinSheet.propTypes = { onClose: PropTypes.func.isRequired };

export { PinSheet };
