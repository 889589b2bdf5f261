import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Disc.style';
import { useTheme } from '../../theme';
import { Icon } from '../Icon';
import { View } from '../View';

const Disc = ({ accent, glyph, large, square }) => {
  useTheme();

  return (
    <View style={[style.disc, large && style.large, square && style.square, accent && style.accent]}>
      <Icon glyph={glyph} large={large} onAccent={accent} />
    </View>
  );
};

Disc.propTypes = {
  accent: PropTypes.bool,
  glyph: PropTypes.string.isRequired,
  large: PropTypes.bool,
  square: PropTypes.bool,
};

export { Disc };
