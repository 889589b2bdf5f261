import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useSelector } from 'react-redux';

import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { Banner } from '../Banner';
import { PinOffer } from './PinOffer';
import { selectAccount } from '../../store';
import { selectIsAdmin } from '../../store/family';

// The phrase comes first, since it is the way back in after a forgotten PIN. FamilyNotices reminds an admin.
const LockNotice = () => {
  const navigation = useNavigation();
  const { phraseConfirmed } = useSelector(selectAccount);
  const isAdmin = useSelector(selectIsAdmin);

  const { action, ...words } = TEXT.account.phrase.notice;

  if (phraseConfirmed) return <PinOffer />;

  return isAdmin ? null : (
    <Banner {...words} action={{ text: action, onPress: () => navigation.navigate('phrase') }} glyph={GLYPH.phrase} />
  );
};

export { LockNotice };
