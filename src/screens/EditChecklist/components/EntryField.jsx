import PropTypes from 'prop-types';
import React, { memo } from 'react';

import { Field, IconButton } from '../../../components';
import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';

// Typing in one of 200 rows redraws only that row.
const EntryField = memo(function EntryField({ autoFocus, entry, error, number, onAddAfter, onChange, onRemove }) {
  return (
    <Field
      autoFocus={autoFocus}
      error={error}
      label={TEXT.plans.entry(number)}
      returnKeyType="next"
      right={
        <IconButton glyph={GLYPH.remove} label={TEXT.plans.removeEntry(number)} onPress={() => onRemove(entry.id)} />
      }
      value={entry.text}
      onChange={(text) => onChange(entry.id, text)}
      onSubmit={() => entry.text.trim() && onAddAfter(number)}
    />
  );
});

EntryField.propTypes = {
  autoFocus: PropTypes.bool,
  entry: PropTypes.object.isRequired,
  error: PropTypes.string,
  number: PropTypes.number.isRequired,
  onAddAfter: PropTypes.func.isRequired,
  onChange: PropTypes.func.isRequired,
  onRemove: PropTypes.func.isRequired,
};

export { EntryField };
