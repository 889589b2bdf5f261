import React, { useState } from 'react';
import { useSelector } from 'react-redux';

import { name as nameSchema } from '../../../protocol/schemas';
import {
  Banner,
  Button,
  Field,
  FormCard,
  Screen,
  Toggle,
  useAttempt,
  useBusy,
  useLeaveGuard,
  useUnlock,
} from '../../components';
import { PinOffer } from '../../components/LockNotice';
import { PhraseSteps } from '../../components/PhraseSteps';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectAccount, vault } from '../../store';

const { create, phrase } = TEXT.account;

const CreateHousehold = () => {
  const attempt = useAttempt();
  const unlock = useUnlock();
  const { email, phraseConfirmed } = useSelector(selectAccount);
  const [name, setName] = useState('');
  const [sync, setSync] = useState(Boolean(email));
  const [error, setError] = useState();
  const [words, setWords] = useState();
  useLeaveGuard(name !== '' && !words);

  const createHousehold = () => vault.createHousehold({ name: name.trim(), sync });

  const [handleNext, busy] = useBusy(async () => {
    if (!nameSchema.safeParse(name.trim()).success) return setError(TEXT.account.name.error);

    setError();
    if (phraseConfirmed) await attempt(createHousehold, { onError: setError });
    else if (await unlock()) await attempt(async () => setWords(await vault.getPhrase()), { onError: setError });
  });

  const handleConfirm = async () => {
    await vault.confirmPhrase();
    await createHousehold();
  };

  if (words)
    return (
      <PhraseSteps action={create.action} words={words} onBack={() => setWords()} onConfirm={handleConfirm}>
        <PinOffer />
      </PhraseSteps>
    );

  return (
    <Screen
      footer={
        <Button accent busy={busy} onPress={handleNext}>
          {phraseConfirmed ? create.action : TEXT.common.continue}
        </Button>
      }
      subtitle={create.text}
      title={create.title}
    >
      <FormCard>
        <Field
          autoCapitalize="words"
          autoFocus
          error={error}
          label={create.nameLabel}
          value={name}
          onChange={setName}
          onSubmit={handleNext}
        />
        {email ? (
          <Toggle caption={sync ? create.syncOn : create.syncOff} label={create.sync} value={sync} onChange={setSync} />
        ) : null}
      </FormCard>
      {!email && <Banner glyph={GLYPH.device} text={create.deviceOnly} />}
      {phraseConfirmed && <Banner glyph={GLYPH.warning} text={phrase.unrecoverable} />}
    </Screen>
  );
};

export { CreateHousehold };
