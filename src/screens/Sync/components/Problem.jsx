import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import React, { useState } from 'react';
import { useSelector } from 'react-redux';

import { Banner, Button, useAttempt, useConfirm, useMenu, useToast, View } from '../../../components';
import { TEXT } from '../../../modules/strings';
import { vault } from '../../../store';
import { selectIsAdmin } from '../../../store/family';

const { afresh, cannotSettle, follow, otherProblem, problems, settled, ways } = TEXT.sync;

// Each is a route, but for those in `handlers`.
const WAYS = {
  'bad-entry': ['backup'],
  erased: ['backup', 'afresh'],
  fork: ['settle', 'afresh'],
  limit: ['paywall'],
  'other-household': ['follow', 'backup'],
  'signed-out': ['signIn'],
};

const Problem = ({ reason }) => {
  const attempt = useAttempt();
  const confirm = useConfirm();
  const menu = useMenu();
  const navigation = useNavigation();
  const toast = useToast();
  const [maySettle, setMaySettle] = useState(useSelector(selectIsAdmin));

  const handlers = {
    afresh: async () => (await confirm({ ...afresh, danger: true })) && attempt(() => vault.startAfresh()),

    follow: async () => {
      const { ok, value: members } = await attempt(() => vault.findOtherHousehold());
      if (!ok) return;

      const options = [
        { ...follow.bring, value: true },
        { ...follow.leave, danger: true, value: false },
      ];
      const bring = await menu({ options, text: follow.text(members), title: follow.title });
      if (bring || (bring === false && (await confirm({ ...follow.confirmLeave, danger: true })))) {
        await attempt(() => vault.followAccount({ bring }));
      }
    },

    settle: async () => {
      const { ok } = await attempt(() => vault.endFork().then(() => vault.syncNow()), {
        onError: (message, error) =>
          error.reason === 'access' ? setMaySettle(false) : toast(message, { error: true }),
      });
      if (ok) toast(settled);
    },
  };
  const offered = (WAYS[reason] ?? []).filter((way) => way !== 'settle' || maySettle);

  return (
    <View gap>
      <Banner error {...(problems[reason] ?? { text: TEXT.common.problem({ reason }), title: otherProblem })} />
      {reason === 'fork' && !maySettle && <Banner text={cannotSettle} />}
      {offered.map((way, index) => (
        <Button key={way} outlined={index > 0} onPress={handlers[way] ?? (() => navigation.navigate(way))}>
          {ways[way]}
        </Button>
      ))}
    </View>
  );
};

Problem.propTypes = { reason: PropTypes.string.isRequired };

export { Problem };
