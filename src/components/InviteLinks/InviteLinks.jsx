import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { readInvite } from '../../modules/invites';
import { watchLinks } from '../../services/inviteLinks';

const InviteLinks = () => {
  const navigation = useNavigation();

  useEffect(() => {
    // Until the vault is open there is no Join screen, and the link is left for the stage that has one.
    if (!navigation.getRootState().routeNames.includes('join')) return undefined;

    return watchLinks((url) => {
      const invite = readInvite(url);
      if (invite) navigation.navigate('join', invite);
    });
  }, [navigation]);

  return null;
};

export { InviteLinks };
