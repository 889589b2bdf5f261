import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { Banner, Button, Screen, useAttempt, useConfirm, useUnlock } from '../../components';
import { Facts } from '../../components/Facts';
import { useSignedIn } from '../../components/hooks/useSignedIn';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { wipeTemporary } from '../../services/temporary';
import { selectHousehold, vault } from '../../store';
import { selectIsLastAdmin, selectIsShared } from '../../store/family';

const { deletion, lastAdmin, members } = TEXT.family;

const DeleteAccount = ({ navigation }) => {
  const attempt = useAttempt();
  const confirm = useConfirm();
  const signedIn = useSignedIn();
  const unlock = useUnlock();
  const household = useSelector(selectHousehold);
  const shared = useSelector(selectIsShared);
  const blocked = useSelector(selectIsLastAdmin) && shared;

  const fate = household ? [(shared ? deletion.shared : deletion.alone)(household.name)] : [];

  const handleDelete = async () => {
    if (!(await signedIn()) || !(await confirm({ ...deletion.confirm, danger: true })) || !(await unlock())) return;

    const { files } = shared ? await vault.onlyHere() : {};
    if (files > 0 && !(await confirm({ ...deletion.unsent(files), danger: true }))) return;
    if ((await attempt(() => vault.deleteAccount())).ok) wipeTemporary();
  };

  return (
    <Screen
      footer={
        <Button danger disabled={blocked} onPress={handleDelete}>
          {deletion.title}
        </Button>
      }
      title={deletion.title}
    >
      {blocked && (
        <Banner {...lastAdmin} action={{ text: members.title, onPress: () => navigation.navigate('members') }} error />
      )}
      <Facts facts={[deletion.account, deletion.billing, ...fate]} glyphs={[GLYPH.member, GLYPH.premium, GLYPH.home]} />
      {household && !shared && (
        <Button glyph={GLYPH.backup} outlined onPress={() => navigation.navigate('backup')}>
          {TEXT.sync.ways.backup}
        </Button>
      )}
    </Screen>
  );
};

DeleteAccount.propTypes = { navigation: PropTypes.object.isRequired };

export { DeleteAccount };
