import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Toggle.style';
import { useTheme } from '../../theme';
import { Checkable } from '../Checkable';
import { Disc } from '../Disc';
import { View } from '../View';

const Toggle = ({ glyph, value, ...others }) => {
  useTheme();

  return (
    <Checkable
      {...others}
      left={glyph && <Disc accent glyph={glyph} square />}
      right={
        <View style={[style.track, value && style.trackOn]}>
          <View style={[style.thumb, value && style.thumbOn]} />
        </View>
      }
      role="switch"
      value={value}
    />
  );
};

Toggle.propTypes = { glyph: PropTypes.string, value: PropTypes.bool };

export { Toggle };
