import PropTypes from 'prop-types';
import React from 'react';

import { GLYPH } from '../../modules/icons';
import { FieldRow } from '../FieldRow';
import { useMenu } from '../hooks/useMenu';
import { Picked } from '../Picked';

const Select = ({ error, hint, label, options, value, onChange }) => {
  const menu = useMenu();

  const handlePress = () =>
    menu({
      title: label,
      options: options.map((option) => ({
        ...option,
        selected: option.value === value,
        onPress: () => onChange(option.value),
      })),
    });

  return (
    <FieldRow {...{ error, hint, label }}>
      <Picked
        glyph={GLYPH.expand}
        label={label}
        text={options.find((option) => option.value === value)?.text}
        onPress={handlePress}
      />
    </FieldRow>
  );
};

Select.propTypes = {
  error: PropTypes.node,
  hint: PropTypes.node,
  label: PropTypes.string.isRequired,
  options: PropTypes.array.isRequired,
  value: PropTypes.any,
  onChange: PropTypes.func,
};

export { Select };
