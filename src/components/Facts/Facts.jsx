import PropTypes from 'prop-types';
import React from 'react';

import { Row } from '../Row';
import { View } from '../View';

// What a screen is about to do, one row for each point. No line of it is ever cut short.
const Facts = ({ facts, glyphs }) => (
  <View>
    {facts.map(({ text, title }, index) => (
      <Row caption={text} glyph={glyphs[index]} key={title} lines={0} title={title} />
    ))}
  </View>
);

Facts.propTypes = { facts: PropTypes.array.isRequired, glyphs: PropTypes.arrayOf(PropTypes.string).isRequired };

export { Facts };
