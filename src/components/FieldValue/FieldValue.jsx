import PropTypes from 'prop-types';
import React from 'react';

import { Actions } from './components/Actions';
import { Secret } from './components/Secret';
import { Value } from './components/Value';
import { style } from './FieldValue.style';
import { Text } from '../Text';
import { View } from '../View';

const DANGERS = ['allergies', 'substance', 'warning'];
const FOREMOST = ['allergies', 'blood', 'substance', 'where'];

// One field as it is read: masked if secret, with what can be done with it. `compact` is for an emergency: it leaves
// out copying, and enlarges what is needed first.
const FieldValue = ({ compact, field }) => (
  <View row style={style.field}>
    <View flex>
      <Text bold caption error={DANGERS.includes(field.key)} muted>
        {field.label}
      </Text>
      {field.secret ? (
        <Secret field={field} />
      ) : (
        <Value field={field} large={compact && FOREMOST.includes(field.key)} />
      )}
    </View>
    <Actions compact={compact} field={field} />
  </View>
);

FieldValue.propTypes = { compact: PropTypes.bool, field: PropTypes.object.isRequired };

export { FieldValue };
