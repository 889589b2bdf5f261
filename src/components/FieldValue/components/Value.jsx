import PropTypes from 'prop-types';
import React from 'react';

import { displayValue, edgeSpaces, kindOf, linesOf } from '../../../modules/items';
import { TEXT } from '../../../modules/strings';
import { Text } from '../../Text';
import { View } from '../../View';
import { style } from '../FieldValue.style';

const Value = ({ field, large }) => {
  const { generates, lines } = kindOf(field);
  const mono = Boolean(generates) || field.secret;
  const spaces = edgeSpaces(field);

  return (
    <View style={style.lines}>
      {lines ? (
        linesOf(field).map((line, index) => (
          <View key={index} style={style.line}>
            <Text bold style={field.kind === 'steps' && style.marker}>
              {field.kind === 'steps' ? `${index + 1}.` : '•'}
            </Text>
            <View flex>
              <Text bold={large} mono={mono}>
                {line}
              </Text>
            </View>
          </View>
        ))
      ) : (
        <Text mono={mono} subtitle={field.secret || (large && !mono)}>
          {displayValue(field)}
        </Text>
      )}
      {spaces && (
        <Text caption muted>
          {TEXT.vault.field.spaces[spaces]}
        </Text>
      )}
    </View>
  );
};

Value.propTypes = { field: PropTypes.object.isRequired, large: PropTypes.bool };

export { Value };
