import React, { useState } from 'react';
import { useSelector } from 'react-redux';

import { Banner, Button, Field, FormCard, Row, Screen, useLeaveGuard, useToast } from '../../components';
import { Facts } from '../../components/Facts';
import { JobProgress, useJob, useSource } from '../../components/Job';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectStage } from '../../store';
import { inspectBackup, restoreBackup } from '../../store/backup';

const { chooseFile, chooseOther, restore: words } = TEXT.transfer;
const PHRASE_REASONS = ['bad-phrase', 'other-phrase', 'wrong-phrase'];

const Restore = () => {
  const toast = useToast();
  const stage = useSelector(selectStage);
  const { drop, pick, source } = useSource();
  const { problem, progress, reason, result, run, running } = useJob();
  const [needsPhrase, setNeedsPhrase] = useState();
  const [phrase, setPhrase] = useState('');
  useLeaveGuard(phrase !== '' && !running && !result);

  const ready = source && needsPhrase !== undefined;
  const phraseError = ready && needsPhrase && PHRASE_REASONS.includes(reason) ? problem : undefined;

  const handlePick = () =>
    run(async () => {
      const picked = await pick();
      if (!picked) return;

      setNeedsPhrase(undefined);
      setNeedsPhrase((await inspectBackup(picked)).needsPhrase);
    });

  // On a new device the vault opens in this screen's place, so the toast is what says that it worked.
  const handleRestore = () =>
    run(async (onProgress) => {
      await restoreBackup(source, { onProgress, phrase: needsPhrase ? phrase : undefined });
      if (stage !== 'ready') toast(words.done);
      drop();

      return true;
    });

  const buttons = (
    <>
      {ready && (
        <Button accent onPress={handleRestore}>
          {words.action}
        </Button>
      )}
      <Button accent={!ready} outlined={Boolean(ready)} onPress={handlePick}>
        {source ? chooseOther : chooseFile}
      </Button>
    </>
  );

  return (
    <Screen
      footer={running ? <JobProgress progress={progress} /> : buttons}
      subtitle={words.caption}
      title={words.title}
    >
      {problem && !phraseError && <Banner error text={problem} title={words.failed} />}
      {result && <Banner glyph={GLYPH.done} title={words.done} />}
      {ready && <Row accent glyph={GLYPH.backup} title={source.name} />}
      {ready && needsPhrase && (
        <FormCard>
          <Field
            error={phraseError}
            exact
            hint={words.phraseHint}
            label={words.phrase}
            multiline
            value={phrase}
            onChange={setPhrase}
          />
        </FormCard>
      )}
      <Facts facts={words.facts} glyphs={[GLYPH.restore, GLYPH.lock]} />
    </Screen>
  );
};

export { Restore };
