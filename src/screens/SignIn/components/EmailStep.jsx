import PropTypes from 'prop-types';
import React, { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { useSelector } from 'react-redux';

import { PrintsCodes } from './PrintsCodes';
import { email as emailSchema } from '../../../../protocol/schemas';
import { Banner, Button, Field, FormCard, Screen, useBusy } from '../../../components';
import { readServerAddress } from '../../../modules/serverAddress';
import { TEXT } from '../../../modules/strings';
import { defaultServer } from '../../../services/defaultServer';
import { selectSync, vault } from '../../../store';

const { server: words, signIn } = TEXT.account;

const BROWSER = Platform.OS === 'web';

const EmailStep = ({ form, way, onChange, onSent }) => {
  const signedOut = useSelector((state) => selectSync(state)?.problem === 'signed-out');
  const [ownServer, setOwnServer] = useState(!defaultServer || form.address !== defaultServer);
  const [errors, setErrors] = useState({});

  const { origin, problem } = readServerAddress(form.address, {
    development: !BROWSER && process.env.NODE_ENV === 'development',
  });
  // A page may talk only to the server that it came from.
  const elsewhere = BROWSER && origin && origin !== defaultServer;

  const [handleSend, busy] = useBusy(async () => {
    if (elsewhere) return Linking.openURL(origin);

    const { data: email } = emailSchema.safeParse(form.email);
    setErrors({ address: words[problem], email: !email && signIn.emailError });
    if (problem) setOwnServer(true);
    if (problem || !email) return;

    const target = { email, server: origin };
    await vault.requestCode(target).then(
      () => onSent(target),
      (error) => setErrors({ sending: TEXT.common.problem(error) }),
    );
  });

  return (
    <Screen
      footer={
        <>
          <Button accent busy={busy} onPress={handleSend}>
            {elsewhere ? words.open : signIn.send}
          </Button>
          {way}
        </>
      }
      subtitle={signedOut ? signIn.signedOut : signIn.text}
      title={signIn.title}
    >
      <FormCard>
        <Field
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          error={errors.email}
          inputMode="email"
          label={signIn.emailLabel}
          value={form.email}
          onChange={(email) => onChange({ email })}
          onSubmit={handleSend}
        />
        {ownServer && (
          <Field
            autoCapitalize="none"
            autoCorrect={false}
            error={problem && errors.address}
            hint={elsewhere ? words.elsewhere : words.hint}
            inputMode="url"
            label={words.label}
            value={form.address}
            onChange={(address) => onChange({ address })}
            onSubmit={handleSend}
          />
        )}
      </FormCard>
      {errors.sending && <Banner error text={errors.sending} />}
      {!ownServer && <PrintsCodes server={defaultServer} />}
      {!ownServer && (
        <Button plain small onPress={() => setOwnServer(true)}>
          {words.change}
        </Button>
      )}
    </Screen>
  );
};

EmailStep.propTypes = {
  form: PropTypes.object.isRequired,
  way: PropTypes.node,
  onChange: PropTypes.func.isRequired,
  onSent: PropTypes.func.isRequired,
};

export { EmailStep };
