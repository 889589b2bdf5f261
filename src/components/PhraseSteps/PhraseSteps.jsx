import PropTypes from 'prop-types';
import React, { useRef, useState } from 'react';

import { TEXT } from '../../modules/strings';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Field } from '../Field';
import { FormCard } from '../FormCard';
import { useBusy } from '../hooks/useBusy';
import { Screen } from '../Screen';
import { PhraseWords } from './PhraseWords';

const POSITIONS = [3, 11, 19];

// Shows the phrase, then asks for three of its words. `onConfirm` may reject.
const PhraseSteps = ({ action, children, words, onBack, onConfirm }) => {
  const fields = useRef([]);
  const [checking, setChecking] = useState(false);
  const [typed, setTyped] = useState({});
  const [wrong, setWrong] = useState([]);
  const [error, setError] = useState();

  const [handleSubmit, busy] = useBusy(async () => {
    const missed = POSITIONS.filter((position) => typed[position]?.trim().toLowerCase() !== words[position - 1]);

    setWrong(missed);
    if (missed.length === 0) await onConfirm().catch((failure) => setError(TEXT.common.problem(failure)));
  });

  if (!checking) return <PhraseWords words={words} onBack={onBack} onNext={() => setChecking(true)} />;

  return (
    <Screen
      footer={
        <Button accent busy={busy} onPress={handleSubmit}>
          {action}
        </Button>
      }
      subtitle={TEXT.account.phrase.confirmText}
      title={TEXT.account.phrase.confirmTitle}
      onBack={() => setChecking(false)}
    >
      <FormCard>
        {POSITIONS.map((position, index) => (
          <Field
            error={wrong.includes(position) && TEXT.account.phrase.wrongWord(position)}
            exact
            key={position}
            label={TEXT.account.phrase.word(position)}
            ref={(field) => {
              fields.current[index] = field;
            }}
            value={typed[position] ?? ''}
            onChange={(word) => setTyped((others) => ({ ...others, [position]: word }))}
            onSubmit={() => (fields.current[index + 1] ? fields.current[index + 1].focus() : handleSubmit())}
          />
        ))}
      </FormCard>
      {error && <Banner error text={error} />}
      {children}
    </Screen>
  );
};

PhraseSteps.propTypes = {
  action: PropTypes.string.isRequired,
  children: PropTypes.node,
  words: PropTypes.arrayOf(PropTypes.string).isRequired,
  onBack: PropTypes.func,
  onConfirm: PropTypes.func.isRequired,
};

export { PhraseSteps };
