import React, { useState } from 'react';
import { useSelector } from 'react-redux';

import { Preview } from './components/Preview';
import { Start } from './components/Start';
import { Empty, Screen } from '../../components';
import { useJob, useSource } from '../../components/Job';
import { GLYPH } from '../../modules/icons';
import { isEditable, openImport, runImport } from '../../modules/importers';
import { TEXT } from '../../modules/strings';
import { selectCategories, vault } from '../../store';

const { import: words } = TEXT.transfer;

const Import = () => {
  const mayEdit = useSelector((state) => selectCategories(state).some(isEditable));
  const { drop, pick, source } = useSource();
  const job = useJob();
  const [opened, setOpened] = useState();

  const handlePick = () =>
    job.run(async (onProgress) => {
      const picked = await pick();
      if (!picked) return;

      const read = await openImport(picked);
      setOpened({ first: await read({}, onProgress), read });
    });

  const handleClose = () => {
    setOpened(undefined);
    drop();
  };

  const handleImport = (plan) => {
    setOpened(undefined);

    return job.run(async (onProgress) => {
      await runImport(vault, { ...plan, name: source.name, onProgress }).finally(drop);

      return { imported: plan.fresh.length };
    });
  };

  if (!mayEdit) {
    return (
      <Screen title={words.title}>
        <Empty glyph={GLYPH.lock} text={words.noAccessText} title={words.noAccess} />
      </Screen>
    );
  }

  return opened ? (
    <Preview {...opened} name={source.name} onBack={handleClose} onImport={handleImport} />
  ) : (
    <Start job={job} onPick={handlePick} />
  );
};

export { Import };
