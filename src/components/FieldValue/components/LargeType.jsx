import PropTypes from 'prop-types';
import React from 'react';

import { TEXT } from '../../../modules/strings';
import { useTheme } from '../../../theme';
import { Grid } from '../../Grid';
import { SecretSheet } from '../../SecretSheet';
import { Text } from '../../Text';
import { View } from '../../View';
import { style } from '../FieldValue.style';

const MAX_LARGE_CHARS = 200;

// Digits take the accent, and characters that look alike are named, whatever the system's monospace makes of them.
const LargeType = ({ field, onClose }) => {
  useTheme();

  return (
    <SecretSheet title={field.label} onClose={onClose}>
      <Grid columns={5}>
        {field.value.match(/[^]\p{M}*/gu).map((character, index) => {
          const digit = /\d/.test(character);

          return (
            <View accessible key={index} style={[style.cell, digit && style.digit]}>
              <Text mono onAccent={digit} style={style.character}>
                {character.trim() || '␣'}
              </Text>
              <Text center muted onAccent={digit} tiny>
                {TEXT.vault.largeType.named[character] ?? ' '}
              </Text>
            </View>
          );
        })}
      </Grid>
    </SecretSheet>
  );
};

LargeType.propTypes = { field: PropTypes.object.isRequired, onClose: PropTypes.func.isRequired };

export { LargeType, MAX_LARGE_CHARS };
