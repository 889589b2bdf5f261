import PropTypes from 'prop-types';
import React, { useCallback, useState } from 'react';

import { EntryField } from './EntryField';
import { Button, FormCard, Text } from '../../../components';
import { MAX_ENTRIES } from '../../../modules/checklists';
import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';
import { vault } from '../../../store';

const Entries = ({ form: { errors, update, values } }) => {
  const [added, setAdded] = useState();

  const change = useCallback((next) => update(({ entries }) => ({ entries: next(entries) })), [update]);

  const handleAddAfter = useCallback(
    (count) => {
      const entry = { id: vault.newId(), text: '' };
      setAdded(entry.id);
      change((all) => (all.length < MAX_ENTRIES ? [...all.slice(0, count), entry, ...all.slice(count)] : all));
    },
    [change],
  );

  const handleChange = useCallback(
    (id, text) => change((all) => all.map((entry) => (entry.id === id ? { ...entry, text } : entry))),
    [change],
  );

  const handleRemove = useCallback((id) => change((all) => all.filter((entry) => entry.id !== id)), [change]);

  return (
    <>
      {values.entries.length > 0 && (
        <FormCard>
          {values.entries.map((entry, index) => (
            <EntryField
              key={entry.id}
              autoFocus={entry.id === added}
              entry={entry}
              error={errors[`entries.${index}.text`]}
              number={index + 1}
              onAddAfter={handleAddAfter}
              onChange={handleChange}
              onRemove={handleRemove}
            />
          ))}
        </FormCard>
      )}
      {errors.entries && (
        <Text caption error>
          {errors.entries}
        </Text>
      )}
      {values.entries.length < MAX_ENTRIES ? (
        <Button outlined glyph={GLYPH.add} onPress={() => handleAddAfter(values.entries.length)}>
          {TEXT.plans.addEntry}
        </Button>
      ) : (
        <Text caption muted>
          {TEXT.plans.errors.manyEntries(MAX_ENTRIES)}
        </Text>
      )}
    </>
  );
};

Entries.propTypes = {
  form: PropTypes.object.isRequired,
};

export { Entries };
