import React, { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { Banner, Button, Screen, useAttempt, useLeaveScreen, useToast, useUnlock } from '../../components';
import { useNewPin } from '../../components/hooks/useNewPin';
import { PhraseSteps, PhraseWords } from '../../components/PhraseSteps';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectAccount, vault } from '../../store';
import { selectCovered, selectLocked, selectUnlockMethod } from '../../store/lock';

const { phrase } = TEXT.account;

const Phrase = () => {
  const attempt = useAttempt();
  const leave = useLeaveScreen();
  const newPin = useNewPin();
  const toast = useToast();
  const unlock = useUnlock();
  const [confirmed] = useState(useSelector(selectAccount).phraseConfirmed);
  // Someone who is still writing it down may step into another app to do so.
  const hidden = useSelector(confirmed ? selectCovered : selectLocked);
  const needsPin = useSelector(selectUnlockMethod) === 'none' && confirmed;
  const [words, setWords] = useState();

  useEffect(() => {
    if (hidden) setWords();
  }, [hidden]);

  const handleShow = async () => {
    if (await (needsPin ? newPin() : unlock())) await attempt(async () => setWords(await vault.getPhrase()));
  };

  const handleConfirm = async () => {
    await vault.confirmPhrase();
    toast(phrase.confirmed);
    leave();
  };

  if (words)
    return confirmed ? (
      <PhraseWords words={words} />
    ) : (
      <PhraseSteps action={phrase.confirm} words={words} onConfirm={handleConfirm} />
    );

  return (
    <Screen
      footer={
        <Button accent glyph={GLYPH.unlock} onPress={handleShow}>
          {needsPin ? TEXT.lock.offer.action : phrase.show}
        </Button>
      }
      subtitle={phrase.gate}
      title={phrase.title}
    >
      {needsPin && <Banner glyph={GLYPH.lock} text={phrase.needsPin} />}
    </Screen>
  );
};

export { Phrase };
