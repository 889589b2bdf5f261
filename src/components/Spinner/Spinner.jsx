import PropTypes from 'prop-types';
import React from 'react';
import { ActivityIndicator } from 'react-native';
import StyleSheet from 'react-native-extended-stylesheet';

import { style } from './Spinner.style';
import { TEXT } from '../../modules/strings';
import { useTheme } from '../../theme';

const Spinner = ({ label = TEXT.common.loading }) => {
  useTheme();

  return <ActivityIndicator aria-label={label} color={StyleSheet.value('$colorContent')} style={style.spinner} />;
};

Spinner.propTypes = { label: PropTypes.string };

export { Spinner };
