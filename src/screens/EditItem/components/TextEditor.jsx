import PropTypes from 'prop-types';
import React, { useState } from 'react';

import { Field } from '../../../components';
import { edgeSpaces, kindOf } from '../../../modules/items';
import { TEXT } from '../../../modules/strings';

const TextEditor = ({ field, inputs, next, ...others }) => {
  const { exact, generates, keyboard, multiline } = kindOf(field);
  // A one-line input would drop the line breaks of an imported value.
  const [hasBreaks] = useState(field.value.includes('\n'));
  const oneLine = !multiline && !hasBreaks;

  return (
    <Field
      {...others}
      {...(keyboard && { keyboardType: keyboard })}
      {...(oneLine && next && { enterKeyHint: 'next', onSubmit: () => inputs.get(`field:${next}`)?.focus() })}
      exact={exact || field.secret}
      hint={TEXT.vault.field.spaces[edgeSpaces(field)]}
      mono={Boolean(generates)}
      multiline={!oneLine}
      placeholder={TEXT.vault.form.lines[field.kind]}
      ref={(input) => {
        inputs.set(`field:${field.key}`, input);
      }}
      value={field.value}
    />
  );
};

TextEditor.propTypes = {
  field: PropTypes.object.isRequired,
  inputs: PropTypes.instanceOf(Map).isRequired,
  next: PropTypes.string,
};

export { TextEditor };
