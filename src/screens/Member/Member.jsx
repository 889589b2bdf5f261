import PropTypes from 'prop-types';
import React, { useState } from 'react';
import { useSelector } from 'react-redux';

import { ROLES } from '../../../protocol/roster';
import {
  Banner,
  Button,
  Empty,
  Screen,
  Text,
  useAttempt,
  useBusy,
  useConfirm,
  useLeaveScreen,
  useToast,
} from '../../components';
import { RoleChoice } from '../../components/RoleChoice';
import { Rotation } from '../../components/Rotation';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectAccount, selectHousehold, vault } from '../../store';
import { removeMember, selectIsLastAdmin } from '../../store/family';

const { lastAdmin, member: words, members, roleMeans } = TEXT.family;

const Member = ({ navigation, route }) => {
  const { id } = route.params;
  const attempt = useAttempt();
  const confirm = useConfirm();
  const leave = useLeaveScreen();
  const toast = useToast();
  const household = useSelector(selectHousehold);
  const isSelf = useSelector(selectAccount).member === id;
  const isLastAdmin = useSelector(selectIsLastAdmin) && isSelf;
  const [blocked, setBlocked] = useState(false);

  const { name, role } = household.members.find((member) => member.id === id) ?? {};
  const seen = household.categories.filter(({ readers }) => readers.includes(id));

  const [handleRole, busy] = useBusy(async (next) => {
    if (next === role) return;
    if (isLastAdmin) return void setBlocked(true);

    const lower = ROLES.indexOf(next) < ROLES.indexOf(role);
    if (!(await confirm(words.changing(name, words.roles[next], roleMeans[next], lower)))) return;
    if (!(await attempt(() => vault.setRole(id, next))).ok) return;

    toast(words.changed(name, words.roles[next]));
    if (isSelf) navigation.popToTop();
  });

  const handleRemove = async () => {
    if (!(await confirm({ ...words.removing(name), danger: true }))) return;
    if ((await attempt(() => removeMember(id))).ok) leave('exposed', { id });
  };

  if (!role)
    return (
      <Screen>
        <Empty glyph={GLYPH.member} title={words.gone} />
      </Screen>
    );

  return (
    <Screen
      footer={
        !isSelf && (
          <Button danger onPress={handleRemove}>
            {words.remove}
          </Button>
        )
      }
      title={isSelf ? members.you(name) : name}
    >
      <RoleChoice disabled={busy} value={role} onChange={handleRole} />
      {blocked && isLastAdmin && <Banner {...lastAdmin} error />}
      <Text caption>{words.sees(seen.map(TEXT.common.categoryName))}</Text>
      {!isSelf && <Banner {...words.lostPhone(name)} glyph={GLYPH.device} />}
      <Rotation />
    </Screen>
  );
};

Member.propTypes = { navigation: PropTypes.object.isRequired, route: PropTypes.object.isRequired };

export { Member };
