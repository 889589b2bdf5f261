import PropTypes from 'prop-types';
import React from 'react';
import StyleSheet from 'react-native-extended-stylesheet';
import Bar from 'react-native-progress/Bar';

import { useTheme } from '../../theme';
import { View } from '../View';

const Progress = ({ label, value }) => {
  useTheme();

  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={Math.round(value * 100)}
      role="progressbar"
    >
      <Bar
        animated={false}
        borderWidth={0}
        color={StyleSheet.value('$colorContent')}
        progress={value}
        unfilledColor={StyleSheet.value('$colorLine')}
        width={null}
      />
    </View>
  );
};

Progress.propTypes = { label: PropTypes.string.isRequired, value: PropTypes.number.isRequired };

export { Progress };
