import PropTypes from 'prop-types';
import React from 'react';
import { ActivityIndicator } from 'react-native';
import StyleSheet from 'react-native-extended-stylesheet';

import { style } from './Button.style';
import { useTheme } from '../../theme';
import { useBusy } from '../hooks/useBusy';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touch } from '../Touch';

const Button = ({
  accent,
  busy,
  children,
  danger,
  disabled,
  flex,
  glyph,
  outlined,
  plain,
  small,
  onPress,
  ...others
}) => {
  useTheme();
  const [handlePress, running] = useBusy(onPress);

  const waiting = Boolean(busy || running);
  const variant =
    (plain && 'plain') ||
    (disabled && 'disabled') ||
    (danger && 'danger') ||
    (outlined && 'outlined') ||
    (accent && 'accent') ||
    'solid';
  const tone = {
    error: danger && !disabled,
    inverse: variant === 'solid',
    muted: disabled,
    onAccent: variant === 'accent',
  };

  return (
    <Touch
      {...others}
      aria-busy={waiting}
      disabled={disabled || busy}
      onPress={handlePress}
      style={[style.button, small && style.small, flex && style.flex, style[variant], others.style]}
    >
      {waiting ? (
        <ActivityIndicator
          aria-hidden
          color={StyleSheet.value(tone.inverse ? '$colorBase' : tone.onAccent ? '$colorOnAccent' : '$colorContent')}
        />
      ) : (
        glyph && <Icon {...tone} glyph={glyph} small={small} />
      )}
      <Text {...tone} bold caption={small} center style={plain && !glyph && style.underlined}>
        {children}
      </Text>
    </Touch>
  );
};

Button.propTypes = {
  accent: PropTypes.bool,
  busy: PropTypes.bool,
  children: PropTypes.node,
  danger: PropTypes.bool,
  disabled: PropTypes.bool,
  flex: PropTypes.bool,
  glyph: PropTypes.string,
  outlined: PropTypes.bool,
  plain: PropTypes.bool,
  small: PropTypes.bool,
  onPress: PropTypes.func,
};

export { Button };
