import { Pressable } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Touch.style';

const Touch = ({ label, role = 'button', ...others }) => {
  // react-native-web presses only buttons with the space bar, where a browser also presses its other controls.
  const handleKeyDown = (event) => {
    if (event.key !== ' ' || role === 'button' || others.disabled) return;
    event.preventDefault();
    others.onPress?.();
  };

  return (
    <Pressable
      aria-label={label}
      role={role}
      onKeyDown={handleKeyDown}
      {...others}
      style={[style.touch, others.style]}
    />
  );
};

Touch.propTypes = { label: PropTypes.string, role: PropTypes.string };

export { Touch };
