import PropTypes from 'prop-types';
import React, { useState } from 'react';

import { Button, Checkbox, FormCard, Section, Select, Toggle } from '../../../components';
import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';

const { import: words } = TEXT.transfer;

const Columns = ({ choices = {}, table: { columns, hasHeader, isFamiliar, title }, onChange }) => {
  // Columns with unknown names were guessed at, so they are shown for checking.
  const [open, setOpen] = useState(!isFamiliar);

  if (!open) {
    return (
      <Button glyph={GLYPH.edit} outlined small onPress={() => setOpen(true)}>
        {words.columns}
      </Button>
    );
  }

  const hasSite = title < 0 || columns.some(({ kind }) => kind === 'url');

  return (
    <>
      <FormCard>
        <Toggle label={words.hasHeader} value={hasHeader} onChange={(value) => onChange({ hasHeader: value })} />
        <Select
          label={words.titleColumn}
          options={[
            ...columns.map(({ index, label }) => ({ text: label, value: index })),
            ...(hasSite ? [{ text: words.siteName, value: -1 }] : []),
          ]}
          value={title}
          onChange={(value) => onChange({ ...choices, title: value })}
        />
      </FormCard>
      <Section small title={words.secretColumns}>
        {columns
          .filter(({ index }) => index !== title)
          .map(({ index, label, secret }) => (
            <Checkbox
              key={index}
              label={label}
              value={secret}
              onChange={(value) => onChange({ ...choices, secrets: { ...choices.secrets, [index]: value } })}
            />
          ))}
      </Section>
    </>
  );
};

Columns.propTypes = {
  choices: PropTypes.object,
  table: PropTypes.object.isRequired,
  onChange: PropTypes.func.isRequired,
};

export { Columns };
