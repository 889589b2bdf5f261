import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Choice.style';
import { useTheme } from '../../theme';
import { FieldRow } from '../FieldRow';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { View } from '../View';

const Choice = ({ disabled, error, hideLabel, hint, label, options, value, onChange }) => {
  useTheme();

  return (
    <FieldRow bare error={error} hint={hint} label={hideLabel ? undefined : label}>
      <View aria-label={label} role="radiogroup" style={[style.options, !hideLabel && style.labelled]}>
        {options.map((option) => {
          const checked = option.value === value;

          return (
            <Touch
              aria-checked={checked}
              disabled={disabled || option.disabled}
              key={option.value}
              label={option.label}
              role="radio"
              onPress={() => onChange(option.value)}
              style={[style.option, checked && style.checked]}
            >
              <Text bold caption center inverse={checked} muted={disabled || option.disabled}>
                {option.text}
              </Text>
            </Touch>
          );
        })}
      </View>
    </FieldRow>
  );
};

Choice.propTypes = {
  disabled: PropTypes.bool,
  error: PropTypes.node,
  hideLabel: PropTypes.bool,
  hint: PropTypes.node,
  label: PropTypes.string.isRequired,
  options: PropTypes.array.isRequired,
  value: PropTypes.any,
  onChange: PropTypes.func,
};

export { Choice };
