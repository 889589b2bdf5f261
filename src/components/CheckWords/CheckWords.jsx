import PropTypes from 'prop-types';
import React from 'react';

import { TEXT } from '../../modules/strings';
import { Card } from '../Card';
import { Grid } from '../Grid';
import { Text } from '../Text';

const { first, second } = TEXT.family.words;

const CheckWords = ({ words }) =>
  Object.entries({ [first]: words.joiner, [second]: words.household }).map(([label, line]) => (
    <Card aria-label={label} key={label} role="group">
      <Text bold caption muted>
        {label}
      </Text>
      <Grid columns={3}>
        {line.map((word, index) => (
          <Text bold key={index}>
            {word}
          </Text>
        ))}
      </Grid>
    </Card>
  ));

CheckWords.propTypes = { words: PropTypes.object.isRequired };

export { CheckWords };
