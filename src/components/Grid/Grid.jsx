import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Grid.style';
import { useTheme } from '../../theme';
import { View } from '../View';

const Grid = ({ children, columns = 2 }) => {
  const { largeText } = useTheme();
  const perRow = largeText ? Math.ceil(columns / 2) : columns;
  const width = { width: `${100 / perRow}%` };

  return (
    <View style={style.grid}>
      {React.Children.toArray(children).map((child) => (
        <View key={child.key} style={[style.cell, width]}>
          {child}
        </View>
      ))}
    </View>
  );
};

Grid.propTypes = { children: PropTypes.node, columns: PropTypes.number };

export { Grid };
