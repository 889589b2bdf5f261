import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Card.style';
import { useTheme } from '../../theme';
import { Touch } from '../Touch';
import { View } from '../View';

const Card = ({ accent, label, outlined, onPress, ...others }) => {
  useTheme();
  const Body = onPress ? Touch : View;

  return (
    <Body
      {...others}
      {...(onPress && { label, onPress })}
      style={[style.card, outlined && style.outlined, accent && style.accent, others.style]}
    />
  );
};

Card.propTypes = { accent: PropTypes.bool, label: PropTypes.string, outlined: PropTypes.bool, onPress: PropTypes.func };

export { Card };
