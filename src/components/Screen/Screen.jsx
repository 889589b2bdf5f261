import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Screen.style';
import { useTheme } from '../../theme';
import { Scroller } from '../Scroller';
import { View } from '../View';
import { Frame } from './components/Frame';

const Screen = ({ children, scroll = true, ...others }) => {
  const { wide } = useTheme();
  // On a wide screen the main button follows the content, or it would be far from a short form.
  const hugging = wide && Boolean(others.footer);

  return (
    <Frame {...others}>
      {(heading, contentContainerStyle, inset) =>
        scroll ? (
          <Scroller
            contentContainerStyle={[contentContainerStyle, style.spaced]}
            inset={inset}
            style={[style.scroll, hugging && style.hugging]}
          >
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
};

Screen.propTypes = { children: PropTypes.node, scroll: PropTypes.bool };

export { Screen };
