import React from 'react';
import { useSelector } from 'react-redux';

import { Banner, Button, Screen, useAttempt, useUnlock } from '../../../components';
import { today } from '../../../modules/days';
import { GLYPH } from '../../../modules/icons';
import { printable } from '../../../modules/pages/printable';
import { recoverySheet } from '../../../modules/pages/sheets';
import { TEXT } from '../../../modules/strings';
import { printPage } from '../../../services/printer';
import { selectAccount, vault } from '../../../store';

const { handOver, pages, recovery } = TEXT.transfer;

// It goes straight to the printer: a shared PDF would leave the phrase in another app.
const RecoverySheet = () => {
  const attempt = useAttempt();
  const unlock = useUnlock();
  const account = useSelector(selectAccount);

  const handlePrint = async () => {
    if (!(await unlock())) return;

    await attempt(async () =>
      printPage(await printable(recoverySheet({ account, day: today(), words: await vault.getPhrase() }))),
    );
  };

  return (
    <Screen
      footer={
        <Button accent glyph={GLYPH.print} onPress={handlePrint}>
          {handOver.print}
        </Button>
      }
      subtitle={recovery.text}
      title={pages.recovery}
    >
      <Banner glyph={GLYPH.warning} text={recovery.warningText} title={recovery.warning} />
    </Screen>
  );
};

export { RecoverySheet };
