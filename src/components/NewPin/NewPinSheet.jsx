import PropTypes from 'prop-types';
import React from 'react';

import { TEXT } from '../../modules/strings';
import { Sheet } from '../Sheet';
import { NewPin } from './NewPin';

const NewPinSheet = ({ onClose }) => (
  <Sheet title={TEXT.lock.pinTitle}>
    <NewPin onDone={() => onClose(true)} />
  </Sheet>
);

NewPinSheet.propTypes = { onClose: PropTypes.func.isRequired };

export { NewPinSheet };
