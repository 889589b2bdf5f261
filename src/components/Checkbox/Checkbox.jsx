import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Checkbox.style';
import { GLYPH } from '../../modules/icons';
import { useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { View } from '../View';

const Checkbox = ({ caption, disabled, label, strike, value = false, onChange }) => {
  useTheme();
  const struck = strike && value;

  return (
    <Touch
      aria-checked={value}
      disabled={disabled}
      label={label}
      role="checkbox"
      accessibilityHint={caption}
      onPress={() => onChange(!value)}
      style={style.checkbox}
    >
      <View style={[style.box, value && style.checked, disabled && style.disabled]}>
        {value && <Icon glyph={GLYPH.check} inverse small />}
      </View>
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
    </Touch>
  );
};

Checkbox.propTypes = {
  caption: PropTypes.string,
  disabled: PropTypes.bool,
  label: PropTypes.string.isRequired,
  strike: PropTypes.bool,
  value: PropTypes.bool,
  onChange: PropTypes.func,
};

export { Checkbox };
