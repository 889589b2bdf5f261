import PropTypes from 'prop-types';
import React, { useState } from 'react';

import { name as nameSchema } from '../../../protocol/schemas';
import { TEXT } from '../../modules/strings';
import { vault } from '../../store';
import { Button } from '../Button';
import { Field } from '../Field';
import { useBusy } from '../hooks/useBusy';
import { Screen } from '../Screen';

// Makes this device's identity, which moves the app on to its next stage.
const NameForm = ({ deviceOnly, onBack }) => {
  const [name, setName] = useState('');
  const [error, setError] = useState();

  const [handleSubmit, busy] = useBusy(async () => {
    if (!nameSchema.safeParse(name.trim()).success) return setError(TEXT.account.name.error);

    try {
      // A sign-in that was left half way would otherwise give this identity an account on the server.
      if (deviceOnly) await vault.signOut();
      await vault.startIdentity({ name: name.trim() });
    } catch (failure) {
      setError(TEXT.common.problem(failure));
    }
  });

  return (
    <Screen
      footer={
        <Button accent busy={busy} onPress={handleSubmit}>
          {TEXT.common.continue}
        </Button>
      }
      subtitle={deviceOnly ? TEXT.account.deviceOnly : TEXT.account.name.text}
      title={TEXT.account.name.title}
      onBack={onBack}
    >
      <Field
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
        error={error}
        label={TEXT.account.name.label}
        value={name}
        onChange={setName}
        onSubmit={handleSubmit}
      />
    </Screen>
  );
};

NameForm.propTypes = { deviceOnly: PropTypes.bool, onBack: PropTypes.func };

export { NameForm };
