import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Checkbox.style';
import { GLYPH } from '../../modules/icons';
import { useTheme } from '../../theme';
import { Checkable } from '../Checkable';
import { Icon } from '../Icon';
import { View } from '../View';

const Checkbox = ({ value, ...others }) => {
  useTheme();
  const box = (
    <View style={[style.box, value && style.checked]}>{value && <Icon glyph={GLYPH.check} inverse small />}</View>
  );

  return <Checkable {...others} left={box} role="checkbox" value={value} />;
};

Checkbox.propTypes = { value: PropTypes.bool };

export { Checkbox };
