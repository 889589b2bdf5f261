import PropTypes from 'prop-types';
import React, { useState } from 'react';

import { style } from './PhraseForm.style';
import { TEXT } from '../../modules/strings';
import { Button } from '../Button';
import { Field } from '../Field';
import { useBusy } from '../hooks/useBusy';
import { View } from '../View';

// `onSubmit` is given the text, and rejects if it is not the right phrase.
const PhraseForm = ({ action, children, onSubmit }) => {
  const [text, setText] = useState('');
  const [error, setError] = useState();

  const [handleSubmit, busy] = useBusy(async () => {
    setError();
    await onSubmit(text).catch((failure) => setError(TEXT.common.problem(failure)));
  });

  return (
    <View gap>
      <Field
        error={error}
        exact
        hint={TEXT.account.enter.hint}
        label={TEXT.account.enter.label}
        multiline
        value={text}
        onChange={setText}
        style={style.phrase}
      />
      {children}
      <Button accent busy={busy} onPress={handleSubmit}>
        {action}
      </Button>
    </View>
  );
};

PhraseForm.propTypes = {
  action: PropTypes.string.isRequired,
  children: PropTypes.node,
  onSubmit: PropTypes.func.isRequired,
};

export { PhraseForm };
