import PropTypes from 'prop-types';
import React, { useState } from 'react';

import { TEXT } from '../../modules/strings';
import { Button } from '../Button';
import { Field } from '../Field';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const Prompt = ({ action = TEXT.common.save, text, title, validate, value: initial = '', onClose, ...others }) => {
  const [value, setValue] = useState(initial);
  const [error, setError] = useState();
  const release = useLeaveGuard(value !== initial);

  const handleSubmit = () => {
    const problem = validate?.(value);
    if (problem) return setError(problem);

    release();
    onClose(value);
  };

  return (
    <Sheet
      footer={
        <Button accent onPress={handleSubmit}>
          {action}
        </Button>
      }
      title={title}
    >
      {text ? (
        <Text center muted>
          {text}
        </Text>
      ) : null}
      <Field autoFocus {...others} error={error} value={value} onChange={setValue} onSubmit={handleSubmit} />
    </Sheet>
  );
};

Prompt.propTypes = {
  action: PropTypes.string,
  text: PropTypes.node,
  title: PropTypes.string,
  validate: PropTypes.func,
  value: PropTypes.string,
  onClose: PropTypes.func.isRequired,
};

export { Prompt };
