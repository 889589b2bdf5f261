import PropTypes from 'prop-types';
import React from 'react';

import { TEXT } from '../../modules/strings';
import { Card } from '../Card';
import { Text } from '../Text';

const { first, second } = TEXT.family.words;

const CheckWords = ({ words }) =>
  Object.entries({ [first]: words.joiner, [second]: words.household }).map(([label, line]) => (
    <Card key={label}>
      <Text bold caption muted>
        {label}
      </Text>
      <Text bold subtitle>
        {line.join(' · ')}
      </Text>
    </Card>
  ));

CheckWords.propTypes = { words: PropTypes.object.isRequired };

export { CheckWords };
