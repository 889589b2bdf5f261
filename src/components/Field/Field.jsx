import PropTypes from 'prop-types';
import React, { useId, useState } from 'react';

import { FieldRow } from '../FieldRow';
import { Input } from '../Input';

const Field = ({ error, hint, label, right, ...others }) => {
  const noteId = useId();
  const [focused, setFocused] = useState(false);

  return (
    <FieldRow {...{ error, focused, hint, label, noteId, right }}>
      <Input
        aria-describedby={error || hint ? noteId : undefined}
        aria-invalid={Boolean(error)}
        label={label}
        {...others}
        onBlur={() => setFocused(false)}
        onFocus={() => setFocused(true)}
      />
    </FieldRow>
  );
};

Field.propTypes = {
  error: PropTypes.node,
  hint: PropTypes.node,
  label: PropTypes.string.isRequired,
  right: PropTypes.node,
};

export { Field };
