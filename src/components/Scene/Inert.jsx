import { useIsFocused } from '@react-navigation/native';
import PropTypes from 'prop-types';
import React from 'react';

import { View } from '../View';

// Keeps the keyboard and screen readers out of a screen that shows behind a sheet.
const Inert = ({ children }) => {
  const behind = !useIsFocused();

  return (
    <View aria-hidden={behind} collapsable={false} flex inert={behind}>
      {children}
    </View>
  );
};

Inert.propTypes = { children: PropTypes.node };

export { Inert };
