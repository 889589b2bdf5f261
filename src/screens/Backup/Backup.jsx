import { lightFormat } from 'date-fns/lightFormat';
import PropTypes from 'prop-types';
import React from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Banner, Screen } from '../../components';
import { Facts } from '../../components/Facts';
import { FileOutput } from '../../components/FileOutput';
import { JobProgress, useJob } from '../../components/Job';
import { formatDayAt } from '../../modules/days';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectAccount } from '../../store';
import { writeBackup } from '../../store/backup';
import { markBackedUp, selectBackedUpAt } from '../../store/transfer';

const { backup, missing } = TEXT.transfer;

const Backup = ({ navigation }) => {
  const dispatch = useDispatch();
  const { phraseConfirmed } = useSelector(selectAccount);
  const backedUpAt = useSelector(selectBackedUpAt);
  const { problem, progress, result, run, running } = useJob();

  const handleBackUp = (output) =>
    run(async (onProgress) => {
      const at = Date.now();
      const name = `household-${lightFormat(at, 'yyyy-MM-dd-HHmmss')}.hkovault`;
      const made = await output({ mime: 'application/octet-stream', name }, (sink) =>
        writeBackup(sink, { onProgress }),
      );
      if (made) dispatch(markBackedUp(at));

      return made;
    });

  return (
    <Screen
      footer={running ? <JobProgress progress={progress} /> : <FileOutput onPress={handleBackUp} />}
      subtitle={backup.caption(backedUpAt && formatDayAt(backedUpAt))}
      title={backup.title}
    >
      {problem && <Banner error text={problem} />}
      {result && <Banner glyph={GLYPH.done} text={backup.doneText} title={backup.done} />}
      {result?.missing.length > 0 && <Banner error {...missing(result.missing)} />}
      {!phraseConfirmed && (
        <Banner
          action={{ text: backup.phraseAction, onPress: () => navigation.navigate('phrase') }}
          glyph={GLYPH.warning}
          title={backup.phrase}
        />
      )}
      <Facts facts={backup.facts} glyphs={[GLYPH.storage, GLYPH.lock, GLYPH.offline]} />
    </Screen>
  );
};

Backup.propTypes = { navigation: PropTypes.object.isRequired };

export { Backup };
