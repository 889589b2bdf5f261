import PropTypes from 'prop-types';
import React, { useState } from 'react';

import { PrintsCodes } from './PrintsCodes';
import { REQUEST } from '../../../../protocol/schemas';
import { Button, Field, Screen, useAttempt, useBusy, useToast } from '../../../components';
import { TEXT } from '../../../modules/strings';
import { vault } from '../../../store';

const { signIn } = TEXT.account;

const CodeStep = ({ target, way, onBack, onVerified }) => {
  const attempt = useAttempt();
  const toast = useToast();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState();

  const [handleVerify, busy] = useBusy(async () => {
    const request = { ...target, code: typed.replace(/[\s-]/g, '') };
    if (!REQUEST.verify.safeParse(request).success) return setError(signIn.codeError);

    setError();
    const { ok, value } = await attempt(() => vault.verifyCode(request), { onError: setError });
    if (ok) onVerified(value);
  });

  const handleResend = async () => {
    setError();
    const { ok } = await attempt(() => vault.requestCode(target), { onError: setError });
    if (ok) toast(signIn.resent);
  };

  return (
    <Screen
      footer={
        <>
          <Button accent busy={busy} onPress={handleVerify}>
            {signIn.verify}
          </Button>
          {way}
        </>
      }
      subtitle={signIn.codeSent(target.email)}
      title={signIn.codeTitle}
      onBack={onBack}
    >
      <Field
        autoComplete="one-time-code"
        autoFocus
        error={error}
        inputMode="numeric"
        label={signIn.codeLabel}
        mono
        value={typed}
        onChange={setTyped}
        onSubmit={handleVerify}
      />
      <PrintsCodes server={target.server} />
      <Button plain small onPress={handleResend}>
        {signIn.resend}
      </Button>
    </Screen>
  );
};

CodeStep.propTypes = {
  target: PropTypes.object.isRequired,
  way: PropTypes.node,
  onBack: PropTypes.func.isRequired,
  onVerified: PropTypes.func.isRequired,
};

export { CodeStep };
