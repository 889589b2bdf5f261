import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { Invite } from './components/Invite';
import { Banner, Button, Icon, Row, Screen, Section, Text, useAttempt, useDialog, View } from '../../components';
import { useMemberList } from '../../components/hooks/useMemberList';
import { useSignedIn } from '../../components/hooks/useSignedIn';
import { Rotation } from '../../components/Rotation';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectAccount, selectHousehold, selectPlan, selectSync, vault } from '../../store';
import { hasReturned, selectIsLastAdmin } from '../../store/family';

const { invite, members: words } = TEXT.family;

const Members = ({ navigation }) => {
  const attempt = useAttempt();
  const dialog = useDialog();
  const signedIn = useSignedIn();
  const account = useSelector(selectAccount);
  const { members, names } = useSelector(selectHousehold);
  const isLastAdmin = useSelector(selectIsLastAdmin);
  const { limits } = useSelector(selectPlan);
  const { enabled } = useSelector(selectSync);
  const { error, value: { emails = {}, pending = [] } = {} } = useMemberList();

  const former = Object.keys(names).filter((id) => !members.some((member) => member.id === id));
  const opening = (route, id) => ({
    right: <Icon glyph={GLYPH.forward} muted />,
    onPress: () => navigation.navigate(route, { id }),
  });

  const handleInvite = async () => {
    const { ok, value } = (await signedIn()) ? await attempt(() => vault.invite()) : {};
    if (ok) dialog(Invite, { ...value, server: vault.getState().account.server });
  };

  return (
    <Screen
      footer={
        <Button accent glyph={GLYPH.invite} onPress={handleInvite}>
          {invite.action}
        </Button>
      }
      subtitle={words.seats(members.length, limits.members)}
      title={words.title}
    >
      {error && <Banner glyph={GLYPH.offline} text={TEXT.common.problem(error)} />}
      <Rotation />
      {pending.length > 0 && (
        <Section title={words.pending}>
          {pending.map(({ email, id, name }) => (
            <Row
              {...opening('approve', id)}
              accent
              caption={words.asking(email)}
              glyph={GLYPH.invite}
              key={id}
              title={name}
            />
          ))}
        </Section>
      )}
      <View>
        {pending.length > 0 && <Section title={words.active} />}
        {members.map(({ id, name, role }) => (
          <Row
            {...opening('member', id)}
            caption={words.status(TEXT.common.roles[role], emails[id])}
            glyph={role === 'admin' ? GLYPH.admin : GLYPH.member}
            key={id}
            title={id === account.member ? words.you(name) : name}
          />
        ))}
      </View>
      {isLastAdmin && members.some(({ role }) => role === 'adult') && (
        <Banner {...words.secondAdmin} glyph={GLYPH.admin} />
      )}
      {!enabled && <Text muted>{invite.turnsOn}</Text>}
      {former.length > 0 && (
        <Section title={words.former}>
          {former.map((id) => (
            <Row
              {...opening('exposed', id)}
              caption={words.formerCaption}
              glyph={GLYPH.key}
              key={id}
              title={hasReturned({ members, names }, id) ? words.oldDevices(names[id]) : names[id]}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
};

Members.propTypes = { navigation: PropTypes.object.isRequired };

export { Members };
