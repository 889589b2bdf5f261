import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useSelector } from 'react-redux';

import { useLeave } from './useLeave';
import { useRename } from './useRename';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectHousehold } from '../../store';
import { selectIsAdmin, selectIsShared } from '../../store/family';
import { Section } from '../Section';
import { Setting } from '../Setting';

const { access, join, leave, members, settings } = TEXT.family;

const FamilySettings = () => {
  const navigation = useNavigation();
  const handleLeave = useLeave();
  const rename = useRename();
  const household = useSelector(selectHousehold);
  const isAdmin = useSelector(selectIsAdmin);
  const shared = useSelector(selectIsShared);

  const names = household?.members.map(({ name }) => name).join(', ');

  return (
    <Section small title={settings.household}>
      <Setting
        caption={shared ? names : settings.inviteCaption}
        glyph={GLYPH.members}
        title={members.title}
        onPress={isAdmin ? () => navigation.navigate('members') : undefined}
      />
      {isAdmin && (
        <Setting glyph={GLYPH.roles} title={access.title} onPress={() => navigation.navigate('roleAccess')} />
      )}
      {isAdmin && (
        <Setting
          caption={household.name}
          glyph={GLYPH.edit}
          title={settings.rename}
          onPress={() => rename(household.name)}
        />
      )}
      {shared ? (
        <Setting glyph={GLYPH.remove} title={leave.title} onPress={handleLeave} />
      ) : (
        <Setting glyph={GLYPH.join} title={join.title} onPress={() => navigation.navigate('join')} />
      )}
    </Section>
  );
};

export { FamilySettings };
