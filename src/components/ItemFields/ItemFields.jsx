import PropTypes from 'prop-types';
import React from 'react';

import { style } from './ItemFields.style';
import { TEXT } from '../../modules/strings';
import { useTheme } from '../../theme';
import { FieldValue } from '../FieldValue';
import { View } from '../View';

// Everything written in an item, its notes last.
const ItemFields = ({ compact, data }) => {
  useTheme();
  const notes = { key: 'item notes', kind: 'long', label: TEXT.vault.notes, value: data.notes };

  return (
    <View>
      {[...data.fields, notes]
        .filter(({ value }) => value)
        .map((field, index) => (
          <View key={field.key ?? index} style={index > 0 && style.line}>
            <FieldValue compact={compact} field={field} />
          </View>
        ))}
    </View>
  );
};

ItemFields.propTypes = { compact: PropTypes.bool, data: PropTypes.object.isRequired };

export { ItemFields };
