import React, { useState } from 'react';
import { useSelector } from 'react-redux';

import { Button, Screen, useAttempt, useConfirm, useLeaveGuard } from '../../components';
import { NameForm } from '../../components/NameForm';
import { PhraseForm } from '../../components/PhraseForm';
import { TEXT } from '../../modules/strings';
import { selectStage, vault } from '../../store';

const { enter } = TEXT.account;

const EnterPhrase = () => {
  const attempt = useAttempt();
  const confirm = useConfirm();
  const stage = useSelector(selectStage);
  const [lost, setLost] = useState(false);
  useLeaveGuard(stage === 'new' && !lost, { question: TEXT.account.signIn.leave });

  // A new key is never made over existing data: that has to be erased first, and only by choice.
  const handleLost = async () => {
    if (stage === 'new') setLost(await confirm(enter.newIdentity));
    else if (await confirm({ ...enter.erase, danger: true })) await attempt(() => vault.signOut());
  };

  if (lost) return <NameForm onBack={() => setLost(false)} />;

  return (
    <Screen subtitle={enter.why[stage]} title={enter.title}>
      <PhraseForm action={enter.action} onSubmit={(text) => vault.enterPhrase(text)} />
      {stage !== 'no-household' && (
        <Button plain small onPress={handleLost}>
          {enter.lost}
        </Button>
      )}
    </Screen>
  );
};

export { EnterPhrase };
