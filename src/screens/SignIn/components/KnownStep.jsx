import PropTypes from 'prop-types';
import React, { useState } from 'react';
import { useSelector } from 'react-redux';

import { Button, Screen, Toggle, useAttempt, useConfirm } from '../../../components';
import { PhraseForm } from '../../../components/PhraseForm';
import { TEXT } from '../../../modules/strings';
import { selectHousehold, vault } from '../../../store';

const { known } = TEXT.account;

const KnownStep = ({ onDone }) => {
  const attempt = useAttempt();
  const confirm = useConfirm();
  const hasVault = Boolean(useSelector(selectHousehold));
  const [bring, setBring] = useState(hasVault);

  const handleSwitch = async (phrase) => {
    if (hasVault && !bring && !(await confirm({ ...known.erase, danger: true }))) return;

    await vault.switchIdentity(phrase, { bring });
    onDone();
  };

  const handleKeep = async () => {
    if (!hasVault || (await attempt(() => vault.setSync(true))).ok) onDone();
  };

  return (
    <Screen subtitle={known.text} title={known.title}>
      <PhraseForm action={known.switch} onSubmit={handleSwitch}>
        {hasVault && <Toggle caption={known.bringCaption} label={known.bring} value={bring} onChange={setBring} />}
      </PhraseForm>
      <Button outlined onPress={handleKeep}>
        {known.keep}
      </Button>
    </Screen>
  );
};

KnownStep.propTypes = { onDone: PropTypes.func.isRequired };

export { KnownStep };
