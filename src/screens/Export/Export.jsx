import { lightFormat } from 'date-fns/lightFormat';
import React from 'react';

import { Banner, Screen, useUnlock } from '../../components';
import { Facts } from '../../components/Facts';
import { FileOutput } from '../../components/FileOutput';
import { JobProgress, useJob } from '../../components/Job';
import { writeArchive } from '../../modules/archive/writeArchive';
import { today } from '../../modules/days';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { vault } from '../../store';

const { export: words, missing } = TEXT.transfer;

const Export = () => {
  const unlock = useUnlock();
  const { problem, progress, result, run, running } = useJob();

  const handleExport = async (output) => {
    if (!(await unlock())) return;

    const name = `household-readable-${lightFormat(new Date(), 'yyyy-MM-dd-HHmmss')}.zip`;
    await run((onProgress) =>
      output({ mime: 'application/zip', name }, (sink) => writeArchive(vault, sink, { day: today(), onProgress })),
    );
  };

  return (
    <Screen
      footer={running ? <JobProgress progress={progress} /> : <FileOutput onPress={handleExport} />}
      subtitle={words.caption}
      title={words.title}
    >
      {problem && <Banner error text={problem} />}
      {result && <Banner glyph={GLYPH.done} text={words.doneText} title={words.done} />}
      {result?.missing.length > 0 && <Banner error {...missing(result.missing)} />}
      {result?.locked > 0 && <Banner error text={words.locked(result.locked)} />}
      <Banner glyph={GLYPH.warning} text={words.warningText} title={words.warning} />
      <Facts facts={words.facts} glyphs={[GLYPH.print, GLYPH.attach, GLYPH.import]} />
    </Screen>
  );
};

export { Export };
