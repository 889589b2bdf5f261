import PropTypes from 'prop-types';
import React, { useId, useState } from 'react';

import { FieldRow } from '../FieldRow';
import { Input } from '../Input';

const Field = ({ error, hint, label, right, onBlur, onFocus, ...others }) => {
  const noteId = useId();
  const [focused, setFocused] = useState(false);

  const handleFocus = (event) => {
    setFocused(true);
    onFocus?.(event);
  };

  const handleBlur = (event) => {
    setFocused(false);
    onBlur?.(event);
  };

  return (
    <FieldRow {...{ error, focused, hint, label, noteId, right }}>
      <Input
        aria-describedby={error || hint ? noteId : undefined}
        aria-invalid={Boolean(error)}
        label={label}
        {...others}
        onBlur={handleBlur}
        onFocus={handleFocus}
      />
    </FieldRow>
  );
};

Field.propTypes = {
  error: PropTypes.node,
  hint: PropTypes.node,
  label: PropTypes.string.isRequired,
  right: PropTypes.node,
  onBlur: PropTypes.func,
  onFocus: PropTypes.func,
};

export { Field };
