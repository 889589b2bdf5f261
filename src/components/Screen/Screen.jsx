import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Screen.style';
import { Scroller } from '../Scroller';
import { View } from '../View';
import { Frame } from './components/Frame';

const Screen = ({ children, scroll = true, scrollRef, ...others }) => (
  <Frame {...others}>
    {(heading, contentContainerStyle, inset) =>
      scroll ? (
        <Scroller contentContainerStyle={[contentContainerStyle, style.spaced]} inset={inset} scrollRef={scrollRef}>
          {heading}
          {children}
        </Scroller>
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
