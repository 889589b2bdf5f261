import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Masked.style';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touch } from '../Touch';

// Always the same length, so it tells nothing about the secret.
const DOTS = '••••••••';

const Masked = ({ label, onPress }) => (
  <Touch label={TEXT.vault.field.hidden(label)} onPress={onPress} style={style.masked}>
    <Text aria-hidden mono subtitle>
      {DOTS}
    </Text>
    <Icon glyph={GLYPH.show} muted small />
  </Touch>
);

Masked.propTypes = { label: PropTypes.string.isRequired, onPress: PropTypes.func.isRequired };

export { Masked };
