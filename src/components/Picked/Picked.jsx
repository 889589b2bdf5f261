import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Picked.style';
import { TEXT } from '../../modules/strings';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touch } from '../Touch';

// The value of a form row that is chosen elsewhere: in a menu or a date picker.
const Picked = ({ glyph, label, text, ...others }) => (
  <Touch {...others} label={`${label}: ${text || TEXT.common.choose}`} style={style.picked}>
    <Text muted={!text}>{text || TEXT.common.choose}</Text>
    <Icon glyph={glyph} muted />
  </Touch>
);

Picked.propTypes = { glyph: PropTypes.string.isRequired, label: PropTypes.string.isRequired, text: PropTypes.string };

export { Picked };
