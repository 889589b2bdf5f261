import PropTypes from 'prop-types';
import React from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { View } from '../../View';
import { style } from '../Lock.style';

// On iOS, pickers and share sheets are drawn above the app's own view, so the overlay goes on the window.
const Layer = Platform.select({ default: React.Fragment, ios: FullWindowOverlay });

// iOS's layer ignores the order of its children, so it gets one that is not flattened.
const Overlay = (props) => (
  <Layer>
    <View {...props} collapsable={false} style={[style.overlay, props.style]} />
  </Layer>
);

Overlay.propTypes = { style: PropTypes.any };

export { Overlay };
