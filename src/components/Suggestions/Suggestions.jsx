import PropTypes from 'prop-types';
import React from 'react';

import { glyphOf, newForm } from '../../modules/items';
import { TEXT } from '../../modules/strings';
import { useAddItem } from '../itemHooks';
import { Row } from '../Row';
import { Section } from '../Section';

const Suggestions = ({ category, suggestions, title }) => {
  const addItem = useAddItem();

  if (!suggestions.length) return null;

  return (
    <Section title={title}>
      {suggestions.map(({ id, template, title: suggested, values }) => (
        <Row
          glyph={glyphOf({ data: newForm({ template, values }) })}
          key={id}
          label={TEXT.vault.category.addSuggested(suggested)}
          detail={TEXT.common.add}
          title={suggested}
          onPress={() => addItem({ category, suggestion: id, template })}
        />
      ))}
    </Section>
  );
};

Suggestions.propTypes = {
  category: PropTypes.string,
  suggestions: PropTypes.array.isRequired,
  title: PropTypes.string.isRequired,
};

export { Suggestions };
