import PropTypes from 'prop-types';
import React from 'react';

import { style } from './IconButton.style';
import { useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Touch } from '../Touch';

const IconButton = ({ accent, glyph, solid, ...others }) => {
  useTheme();

  return (
    <Touch
      {...others}
      style={[
        style.button,
        solid && style.solid,
        accent && style.accent,
        others.disabled && style.disabled,
        others.style,
      ]}
    >
      <Icon glyph={glyph} inverse={solid} onAccent={accent} />
    </Touch>
  );
};

IconButton.propTypes = {
  accent: PropTypes.bool,
  glyph: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  solid: PropTypes.bool,
};

export { IconButton };
