import PropTypes from 'prop-types';
import React from 'react';

import { Button, Screen, Spinner, useConfirm, useToast } from '../../../components';
import { CheckWords } from '../../../components/CheckWords';
import { useFetched } from '../../../components/hooks/useFetched';
import { useSignedIn } from '../../../components/hooks/useSignedIn';
import { TEXT } from '../../../modules/strings';
import { vault } from '../../../store';

const { join } = TEXT.family;

const joinWords = () => vault.joinWords();

const WordsStep = ({ notice, send, waiting }) => {
  const confirm = useConfirm();
  const signedIn = useSignedIn();
  const toast = useToast();
  const { value: words } = useFetched(joinWords);

  const run = async (command) => (await signedIn()) && send(command, (message) => toast(message, { error: true }));

  const handleCancel = () => run(() => vault.cancelJoin());

  const handleDifferent = async () => (await confirm({ ...join.different, danger: true })) && handleCancel();

  return (
    <Screen
      footer={
        <>
          {!waiting && (
            <Button accent disabled={!words} onPress={() => run(() => vault.confirmJoin())}>
              {join.match}
            </Button>
          )}
          <Button plain small onPress={waiting ? handleCancel : handleDifferent}>
            {waiting ? join.cancel : join.differ}
          </Button>
        </>
      }
      subtitle={waiting ? join.waitingText : join.compareText}
      title={waiting ? join.waiting : join.compare}
    >
      {notice}
      {words && <CheckWords words={words} />}
      {(waiting || !words) && <Spinner />}
    </Screen>
  );
};

WordsStep.propTypes = { notice: PropTypes.node, send: PropTypes.func.isRequired, waiting: PropTypes.bool };

export { WordsStep };
