import PropTypes from 'prop-types';
import React from 'react';
import { Platform, ScrollView } from 'react-native';

import { style } from './Screen.style';
import { View } from '../View';
import { Frame } from './components/Frame';

const Screen = ({ children, scroll = true, scrollRef, ...others }) => (
  <Frame {...others}>
    {(heading, { contentContainerStyle, ...scrolling }) =>
      scroll ? (
        <ScrollView
          {...scrolling}
          contentContainerStyle={[contentContainerStyle, style.spaced]}
          ref={scrollRef}
          tabIndex={Platform.select({ web: 0 })}
        >
          {heading}
          {children}
        </ScrollView>
      ) : (
        <View flex style={[contentContainerStyle, style.spaced]}>
          {heading}
          {children}
        </View>
      )
    }
  </Frame>
);

Screen.propTypes = { children: PropTypes.node, scroll: PropTypes.bool, scrollRef: PropTypes.object };

export { Screen };
