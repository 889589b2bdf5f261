import PropTypes from 'prop-types';
import React, { useEffect, useState } from 'react';

import { MB } from '../../../../protocol/limits';
import { Banner, Button, Screen, useAttempt, useConfirm, useToast } from '../../../components';
import { Facts } from '../../../components/Facts';
import { JobProgress } from '../../../components/Job';
import { GLYPH } from '../../../modules/icons';
import { IMPORT_LIMITS, lastImport, undoImport } from '../../../modules/importers';
import { TEXT } from '../../../modules/strings';
import { vault } from '../../../store';

const { chooseFile, import: words } = TEXT.transfer;

const Start = ({ job: { problem, progress, reason, result, run, running }, onPick }) => {
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();
  const [last, setLast] = useState();

  useEffect(() => {
    if (!running) attempt(() => lastImport(vault)).then(({ value }) => setLast(value));
  }, [attempt, running]);

  const handleUndo = async () => {
    if (!(await confirm({ action: words.undo, danger: true, text: words.undoText, title: words.undoTitle }))) return;

    await run(async () => {
      toast(words.undone((await undoImport(vault)).trashed));
    });
  };

  return (
    <Screen
      footer={
        running ? (
          <JobProgress progress={progress} />
        ) : (
          <Button accent onPress={onPick}>
            {chooseFile}
          </Button>
        )
      }
      subtitle={words.intro}
      title={words.title}
    >
      {problem && <Banner error text={problem} title={reason === 'refused-file' ? words.refused : undefined} />}
      {last && !running && (
        <Banner
          action={{ text: words.undo, onPress: handleUndo }}
          glyph={result ? GLYPH.done : GLYPH.history}
          text={result ? words.deleteFile : words.lastText(last.records.length)}
          title={result ? words.done(result.imported) : words.last(last.name)}
        />
      )}
      <Facts facts={words.facts(IMPORT_LIMITS.textBytes / MB)} glyphs={[GLYPH.file, GLYPH.key, GLYPH.export]} />
    </Screen>
  );
};

Start.propTypes = { job: PropTypes.object.isRequired, onPick: PropTypes.func.isRequired };

export { Start };
