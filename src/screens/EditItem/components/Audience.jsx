import PropTypes from 'prop-types';
import React, { memo } from 'react';
import { useSelector } from 'react-redux';

import { Banner, Select } from '../../../components';
import { GLYPH } from '../../../modules/icons';
import { audienceOf } from '../../../modules/items';
import { TEXT } from '../../../modules/strings';
import { selectAccount, selectCategory, selectHousehold, selectRecord } from '../../../store';
import { selectEditableCategories } from '../../../store/items';

// Who will see the item. A new one also chooses its category here; a saved one is wherever it has been moved to.
const Audience = memo(function Audience({ category: chosen, id, onChange }) {
  const { member } = useSelector(selectAccount);
  const household = useSelector(selectHousehold);
  const editable = useSelector(selectEditableCategories);
  const category = useSelector((state) => selectCategory(state, selectRecord(state, id)?.category ?? chosen));
  const audience = category && audienceOf(household, member, category);

  if (!onChange)
    return category ? (
      <Banner glyph={GLYPH.members} text={audience} title={TEXT.common.categoryName(category)} />
    ) : null;

  return (
    <Select
      hint={audience}
      label={TEXT.vault.form.category}
      options={editable.map((each) => ({
        glyph: GLYPH.category[each.kind],
        text: TEXT.common.categoryName(each),
        value: each.id,
      }))}
      value={chosen}
      onChange={onChange}
    />
  );
});

Audience.propTypes = { category: PropTypes.string, id: PropTypes.string.isRequired, onChange: PropTypes.func };

export { Audience };
