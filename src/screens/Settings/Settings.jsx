import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { Row, Screen, Text } from '../../components';
import { AccountSettings } from '../../components/AccountSettings';
import { DataSettings } from '../../components/DataSettings';
import { FamilySettings } from '../../components/FamilySettings';
import { LockSettings } from '../../components/LockSettings';
import { PlanSettings } from '../../components/PlanSettings';
import { SyncSettings } from '../../components/SyncSettings';
import { VaultSettings } from '../../components/VaultSettings';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectAccount, selectHousehold } from '../../store';

const { settings, signIn } = TEXT.account;

const Settings = ({ navigation }) => {
  const { email, name, signedIn } = useSelector(selectAccount);
  const household = useSelector(selectHousehold);

  return (
    <Screen title={settings.title}>
      <Row
        caption={email ?? settings.deviceOnly}
        detail={signedIn ? TEXT.common.roles[household?.role] : signIn.title}
        glyph={GLYPH.member}
        title={name}
        onPress={signedIn ? undefined : () => navigation.navigate('signIn')}
      />
      <FamilySettings />
      <SyncSettings />
      <LockSettings />
      <VaultSettings />
      <PlanSettings />
      <DataSettings />
      <AccountSettings />
      <Text caption center muted>
        {settings.privacy}
      </Text>
    </Screen>
  );
};

Settings.propTypes = { navigation: PropTypes.object.isRequired };

export { Settings };
