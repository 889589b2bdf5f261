import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useSelector } from 'react-redux';

import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectAccount } from '../../store';
import { useSignedIn } from '../hooks/useSignedIn';
import { Section } from '../Section';
import { Setting } from '../Setting';

const { deletion, devices, settings } = TEXT.family;

const AccountSettings = () => {
  const navigation = useNavigation();
  const signedIn = useSignedIn();
  const { email } = useSelector(selectAccount);

  const handleDevices = async () => (await signedIn()) && navigation.navigate('devices');

  return (
    <Section small title={settings.account}>
      {email && <Setting glyph={GLYPH.device} title={devices.title} onPress={handleDevices} />}
      <Setting glyph={GLYPH.signOut} title={TEXT.sync.signOut.title} onPress={() => navigation.navigate('signOut')} />
      {email && (
        <Setting
          danger
          glyph={GLYPH.delete}
          title={deletion.title}
          onPress={() => navigation.navigate('deleteAccount')}
        />
      )}
    </Section>
  );
};

export { AccountSettings };
