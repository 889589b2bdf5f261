import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useSelector } from 'react-redux';

import { formatDayAt } from '../../modules/days';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectBackedUpAt, selectNeedsBackup } from '../../store/transfer';
import { Banner } from '../Banner';

const { backup } = TEXT.transfer;

const BackupNotice = () => {
  const navigation = useNavigation();
  const backedUpAt = useSelector(selectBackedUpAt);
  const needed = useSelector((state) => selectNeedsBackup(state, Date.now()));

  return needed ? (
    <Banner
      action={{ text: backup.noticeAction, onPress: () => navigation.navigate('backup') }}
      glyph={GLYPH.backup}
      text={backup.noticeText(backedUpAt && formatDayAt(backedUpAt))}
      title={backup.notice}
    />
  ) : null;
};

export { BackupNotice };
