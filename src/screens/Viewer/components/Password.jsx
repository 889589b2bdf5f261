import PropTypes from 'prop-types';
import React, { useState } from 'react';

import { Button, Field, FormCard, Text } from '../../../components';
import { TEXT } from '../../../modules/strings';

const words = TEXT.files.password;

const Password = ({ wrong, onSubmit }) => {
  const [value, setValue] = useState('');

  const handleSubmit = () => onSubmit(value);

  return (
    <>
      <Text heading title>
        {words.title}
      </Text>
      <Text muted>{words.text}</Text>
      <FormCard>
        <Field
          autoComplete="off"
          autoFocus
          error={wrong && !value ? words.wrong : undefined}
          exact
          label={words.label}
          secureTextEntry
          value={value}
          onChange={setValue}
          onSubmit={handleSubmit}
        />
      </FormCard>
      <Button accent onPress={handleSubmit}>
        {words.action}
      </Button>
    </>
  );
};

Password.propTypes = { wrong: PropTypes.bool, onSubmit: PropTypes.func.isRequired };

export { Password };
