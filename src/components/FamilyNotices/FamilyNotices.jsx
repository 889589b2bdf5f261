import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useSelector } from 'react-redux';

import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectAccount, selectHousehold, selectJoining, selectRemoved, selectSync, vault } from '../../store';
import { selectIsAdmin } from '../../store/family';
import { Banner } from '../Banner';
import { useAttempt } from '../hooks';

const { newAdmin, notices } = TEXT.family;

const FamilyNotices = () => {
  const attempt = useAttempt();
  const navigation = useNavigation();
  const { phraseConfirmed } = useSelector(selectAccount);
  const isAdmin = useSelector(selectIsAdmin);
  const joining = useSelector(selectJoining);
  const removed = useSelector(selectRemoved);
  const pending = useSelector((state) => selectSync(state).pendingMembers);
  const stranded = useSelector((state) => (selectHousehold(state) ? 0 : selectSync(state).refused.length));

  const opening = (route, text) => ({ text, onPress: () => navigation.navigate(route) });

  return (
    <>
      {removed && (
        <Banner
          {...(removed.replaced ? notices.replaced : notices.removed(removed))}
          onDismiss={() => attempt(() => vault.dismissRemoval())}
        />
      )}
      {stranded > 0 && (
        <Banner action={opening('sync', notices.review)} glyph={GLYPH.syncProblem} title={notices.unsent(stranded)} />
      )}
      {joining && (
        <Banner action={opening('join', notices.open)} glyph={GLYPH.join} title={notices.joining[joining.status]} />
      )}
      {isAdmin && !phraseConfirmed && (
        <Banner {...newAdmin} action={opening('phrase', newAdmin.action)} glyph={GLYPH.admin} />
      )}
      {isAdmin && pending > 0 && (
        <Banner action={opening('members', notices.review)} glyph={GLYPH.invite} title={notices.pending(pending)} />
      )}
    </>
  );
};

export { FamilyNotices };
