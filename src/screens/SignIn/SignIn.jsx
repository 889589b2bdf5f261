import PropTypes from 'prop-types';
import React, { useState } from 'react';
import { useSelector } from 'react-redux';

import { Button, useLeaveGuard, useToast } from '../../components';
import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';
import { KnownStep } from './components/KnownStep';
import { NameForm } from '../../components/NameForm';
import { TEXT } from '../../modules/strings';
import { defaultServer } from '../../services/defaultServer';
import { selectAccount, selectStage } from '../../store';
import { intent } from '../routes/intent';

const SignIn = ({ navigation, route }) => {
  const { then, ...params } = route.params ?? {};
  const toast = useToast();
  const account = useSelector(selectAccount);
  const stage = useSelector(selectStage);
  const [returning] = useState(Boolean(account?.email));
  const [form, setForm] = useState({
    address: account?.server ?? params.server ?? defaultServer,
    email: account?.email ?? '',
  });
  const [step, setStep] = useState({ name: 'email' });
  const release = useLeaveGuard(['name', 'known'].includes(step.name), { question: TEXT.account.signIn.leave });

  const handleDone = () => {
    release();
    toast(TEXT.account.signIn.done);
    if (!navigation.isFocused()) return;
    if (then) navigation.popTo(then, params, { merge: true });
    else navigation.goBack();
  };

  const handleVerified = ({ known }) => {
    if (stage !== 'new') return known && !returning ? setStep({ name: 'known' }) : handleDone();

    intent.route = then && { name: then, params };
    if (known) navigation.replace('enterPhrase');
    else setStep({ name: 'name' });
  };

  const way = stage === 'ready' && (
    <Button plain small onPress={() => navigation.goBack()}>
      {TEXT.account.signIn.backToVault}
    </Button>
  );

  if (step.name === 'name') return <NameForm />;
  if (step.name === 'known') return <KnownStep onDone={handleDone} />;
  if (step.name === 'code')
    return (
      <CodeStep target={step.target} way={way} onBack={() => setStep({ name: 'email' })} onVerified={handleVerified} />
    );

  return (
    <EmailStep
      form={form}
      way={way}
      onChange={(change) => setForm((typed) => ({ ...typed, ...change }))}
      onSent={(target) => setStep({ name: 'code', target })}
    />
  );
};

SignIn.propTypes = { navigation: PropTypes.object.isRequired, route: PropTypes.object.isRequired };

export { SignIn };
