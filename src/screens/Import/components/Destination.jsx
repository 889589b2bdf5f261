import PropTypes from 'prop-types';
import React from 'react';

import { Banner, FormCard, Select, Text } from '../../../components';
import { GLYPH } from '../../../modules/icons';
import { isEditable } from '../../../modules/importers';
import { TEXT } from '../../../modules/strings';

const { import: words } = TEXT.transfer;
const { categoryName } = TEXT.common;

const Destination = ({ chosen, fresh, household, onChange }) => {
  const used = [...new Set(fresh.flatMap(({ category }) => category ?? []))];

  const whoSees = (category) => {
    if (!household.categories.includes(category)) return words.newCategory(category.name);

    const names = category.readers.map((id) => household.names[id]);

    return words.readers(categoryName(category), names, category.access.teen !== 'none');
  };

  return (
    <>
      {fresh.some(({ placed }) => placed === 'chosen') && (
        <FormCard>
          <Select
            hint={words.sortLater}
            label={words.category}
            options={household.categories.filter(isEditable).map((category) => ({
              glyph: GLYPH.category[category.kind],
              text: categoryName(category),
              value: category.id,
            }))}
            value={chosen.id}
            onChange={onChange}
          />
        </FormCard>
      )}
      {used.length > 0 && (
        <Banner glyph={GLYPH.members} title={words.whoSees}>
          {used.map((category) => (
            <Text caption key={category.id}>
              {whoSees(category)}
            </Text>
          ))}
        </Banner>
      )}
    </>
  );
};

Destination.propTypes = {
  chosen: PropTypes.object.isRequired,
  fresh: PropTypes.array.isRequired,
  household: PropTypes.object.isRequired,
  onChange: PropTypes.func.isRequired,
};

export { Destination };
