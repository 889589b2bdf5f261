import { Icon as NanoIcon } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Icon.style';
import { useTheme } from '../../theme';
import { toneOf } from '../Text/toneOf';

const Icon = ({ error, glyph, inverse, large, muted, onAccent, small, ...others }) => {
  useTheme();

  return (
    <NanoIcon
      aria-hidden
      color={toneOf({ error, inverse, muted, onAccent })}
      name={glyph}
      style={[small ? style.small : large ? style.large : style.regular, others.style]}
    />
  );
};

Icon.propTypes = {
  error: PropTypes.bool,
  glyph: PropTypes.string.isRequired,
  inverse: PropTypes.bool,
  large: PropTypes.bool,
  muted: PropTypes.bool,
  onAccent: PropTypes.bool,
  small: PropTypes.bool,
};

export { Icon };
