import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Toggle.style';
import { useTheme } from '../../theme';
import { Disc } from '../Disc';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { View } from '../View';

const Toggle = ({ caption, disabled, glyph, label, value = false, onChange }) => {
  useTheme();

  return (
    <Touch
      aria-checked={value}
      disabled={disabled}
      label={label}
      role="switch"
      accessibilityHint={caption}
      onPress={() => onChange(!value)}
      style={style.toggle}
    >
      {glyph && <Disc accent glyph={glyph} square />}
      <View flex>
        <Text>{label}</Text>
        {caption ? (
          <Text caption muted>
            {caption}
          </Text>
        ) : null}
      </View>
      <View style={[style.track, value && style.trackOn, disabled && style.disabled]}>
        <View style={[style.thumb, value && style.thumbOn]} />
      </View>
    </Touch>
  );
};

Toggle.propTypes = {
  caption: PropTypes.string,
  disabled: PropTypes.bool,
  glyph: PropTypes.string,
  label: PropTypes.string.isRequired,
  value: PropTypes.bool,
  onChange: PropTypes.func,
};

export { Toggle };
