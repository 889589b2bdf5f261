import { useIsFocused, useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import React from 'react';

import { useKeptFocus } from './useKeptFocus';
import { View } from '../View';

// Keeps the keyboard and screen readers out of a screen that shows behind a sheet.
const Inert = ({ children }) => {
  const behind = !useIsFocused();
  const { name } = useRoute();
  const focus = useKeptFocus(!behind);

  return (
    <View {...focus} aria-hidden={behind} collapsable={false} flex inert={behind} testID={`route-${name}`}>
      {children}
    </View>
  );
};

Inert.propTypes = { children: PropTypes.node };

export { Inert };
