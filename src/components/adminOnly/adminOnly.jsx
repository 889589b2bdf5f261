import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useSelector } from 'react-redux';

import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectAccount } from '../../store';
import { selectIsAdmin } from '../../store/family';
import { Empty } from '../Empty';
import { Screen } from '../Screen';

const { adminsOnly, newAdmin } = TEXT.family;

// A role can change while its screen is open, and a new admin may not have kept their phrase yet.
const adminOnly = (Guarded) =>
  function AdminOnly(props) {
    const navigation = useNavigation();
    const isAdmin = useSelector(selectIsAdmin);
    const { phraseConfirmed } = useSelector(selectAccount);

    if (isAdmin && phraseConfirmed) return <Guarded {...props} />;

    const action = { text: newAdmin.action, onPress: () => navigation.navigate('phrase') };

    return (
      <Screen>
        {isAdmin ? (
          <Empty {...newAdmin} action={action} glyph={GLYPH.phrase} />
        ) : (
          <Empty {...adminsOnly} glyph={GLYPH.admin} />
        )}
      </Screen>
    );
  };

export { adminOnly };
