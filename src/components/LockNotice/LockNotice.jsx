import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useSelector } from 'react-redux';

import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { Banner } from '../Banner';
import { PinOffer } from './PinOffer';
import { selectAccount } from '../../store';

// The phrase comes first, since it is the way back in after a forgotten PIN.
const LockNotice = () => {
  const navigation = useNavigation();
  const { phraseConfirmed } = useSelector(selectAccount);

  const { action, ...words } = TEXT.account.phrase.notice;

  return phraseConfirmed ? (
    <PinOffer />
  ) : (
    <Banner {...words} action={{ text: action, onPress: () => navigation.navigate('phrase') }} glyph={GLYPH.phrase} />
  );
};

export { LockNotice };
