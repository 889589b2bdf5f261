import PropTypes from 'prop-types';
import React from 'react';

import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { FieldRow } from '../FieldRow';
import { IconButton } from '../IconButton';
import { DateInput } from './components/DateInput';

const DateField = ({ error, hint, label, optional, right, time, value = '', onChange }) => (
  <FieldRow
    {...{ error, hint, label }}
    right={
      <>
        {optional && value ? (
          <IconButton glyph={GLYPH.close} label={TEXT.common.clear(label)} onPress={() => onChange('')} />
        ) : null}
        {right}
      </>
    }
  >
    <DateInput {...{ label, time, value, onChange }} />
  </FieldRow>
);

DateField.propTypes = {
  error: PropTypes.node,
  hint: PropTypes.node,
  label: PropTypes.string.isRequired,
  optional: PropTypes.bool,
  right: PropTypes.node,
  time: PropTypes.bool,
  value: PropTypes.string,
  onChange: PropTypes.func.isRequired,
};

export { DateField };
