import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Checkable.style';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { View } from '../View';

// A row that is on or off, with the mark that shows which on its `left` or `right`.
const Checkable = ({ caption, disabled, label, left, right, role, strike, value = false, onChange }) => {
  const struck = strike && value;

  return (
    <Touch
      {...{ disabled, label, role }}
      aria-checked={value}
      accessibilityHint={caption}
      onPress={() => onChange(!value)}
      style={style.checkable}
    >
      {left && <View style={disabled && style.disabled}>{left}</View>}
      <View flex>
        <Text muted={struck} style={struck && style.struck}>
          {label}
        </Text>
        {caption ? (
          <Text caption muted>
            {caption}
          </Text>
        ) : null}
      </View>
      {right && <View style={disabled && style.disabled}>{right}</View>}
    </Touch>
  );
};

Checkable.propTypes = {
  caption: PropTypes.string,
  disabled: PropTypes.bool,
  label: PropTypes.string.isRequired,
  left: PropTypes.node,
  right: PropTypes.node,
  role: PropTypes.oneOf(['checkbox', 'switch']).isRequired,
  strike: PropTypes.bool,
  value: PropTypes.bool,
  onChange: PropTypes.func,
};

export { Checkable };
