import PropTypes from 'prop-types';
import React, { useState } from 'react';

import { Banner, Button, Empty, Screen, Spinner, Text, useAttempt, useConfirm, useToast } from '../../components';
import { CheckWords } from '../../components/CheckWords';
import { useLeaveScreen } from '../../components/hooks/useLeaveScreen';
import { useMemberList } from '../../components/hooks/useMemberList';
import { RoleChoice } from '../../components/RoleChoice';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { vault } from '../../store';

const { approve } = TEXT.family;

const Approve = ({ route }) => {
  const { id } = route.params;
  const attempt = useAttempt();
  const confirm = useConfirm();
  const leave = useLeaveScreen();
  const toast = useToast();
  const { error, value: list } = useMemberList({ watch: true });
  const [role, setRole] = useState('adult');

  const person = list?.pending.find((each) => each.id === id);
  const failure = error && <Banner error text={TEXT.common.problem(error)} />;

  if (!person)
    return (
      <Screen>
        {list ? <Empty glyph={GLYPH.done} text={approve.goneText} title={approve.gone} /> : failure || <Spinner />}
      </Screen>
    );

  const { confirmed, email, name, words } = person;

  const handleApprove = async () => {
    if (!(await attempt(() => vault.approve(id, role))).ok) return;

    toast(approve.done(name));
    leave();
  };

  const handleDecline = async () => {
    if (!(await confirm({ ...approve.declining(name), danger: true }))) return;
    if ((await attempt(() => vault.decline(id))).ok) leave();
  };

  // The buttons come after the words and scroll with them, so that on a small screen nobody approves words unseen.
  return (
    <Screen subtitle={email} title={approve.title(name)}>
      {failure}
      <RoleChoice value={role} onChange={setRole} />
      <Text>{approve.text(name)}</Text>
      <CheckWords words={words} />
      {!confirmed && (
        <Text aria-live="polite" caption center muted>
          {approve.unconfirmed(name)}
        </Text>
      )}
      <Button accent disabled={!confirmed} onPress={handleApprove}>
        {approve.action}
      </Button>
      <Button plain small onPress={handleDecline}>
        {approve.decline}
      </Button>
    </Screen>
  );
};

Approve.propTypes = { route: PropTypes.object.isRequired };

export { Approve };
