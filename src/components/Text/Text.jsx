import { Text as NanoText } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Text.style';
import { toneOf } from './toneOf';
import { useTheme } from '../../theme';

const Text = ({ bold, center, error, heading, inverse, mono, muted, onAccent, serif, ...others }) => {
  useTheme();
  const isSerif = serif ?? (others.title && !mono);

  return (
    <NanoText
      role={heading ? 'heading' : undefined}
      {...others}
      bold={bold || isSerif}
      color={toneOf({ error, inverse, muted, onAccent })}
      secondary={isSerif}
      style={[
        style.text,
        center && style.center,
        mono && style.mono,
        others.selectable && style.selectable,
        others.style,
      ]}
    />
  );
};

Text.propTypes = {
  bold: PropTypes.bool,
  center: PropTypes.bool,
  error: PropTypes.bool,
  heading: PropTypes.bool,
  inverse: PropTypes.bool,
  mono: PropTypes.bool,
  muted: PropTypes.bool,
  onAccent: PropTypes.bool,
  serif: PropTypes.bool,
};

export { Text };
