import PropTypes from 'prop-types';
import React, { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { CodeStep } from './components/CodeStep';
import { WordsStep } from './components/WordsStep';
import { Banner, Empty, Screen, useAttempt } from '../../components';
import { useFetched } from '../../components/hooks/useFetched';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { defaultServer } from '../../services/defaultServer';
import { selectAccount, selectHousehold, selectJoining, vault } from '../../store';
import { selectIsShared } from '../../store/family';

const { join } = TEXT.family;

const Join = ({ route }) => {
  const attempt = useAttempt();
  const household = useSelector(selectHousehold);
  const joining = useSelector(selectJoining);
  const shared = useSelector(selectIsShared);
  const server = useSelector(selectAccount).server ?? defaultServer;
  const probe = useCallback(() => vault.serverInfo(server), [server]);
  const { error, reload } = useFetched(server ? probe : undefined);

  const offline = error?.reason === 'offline' && <Banner error glyph={GLYPH.offline} title={join.offline} />;
  const stuck = joining?.problem && <Banner error text={join.stuck[joining.problem]} title={join.approved} />;

  // Whatever the outcome, it may be news about the connection.
  const send = async (command, onError) => {
    await attempt(command, {
      onError: (message, { reason }) => onError(reason === 'offline' ? join.offline : message, reason),
    });
    reload();
  };

  if (shared)
    return (
      <Screen>
        <Empty glyph={GLYPH.members} text={join.member(household.name)} title={join.title} />
      </Screen>
    );

  if (joining?.status === 'declined') {
    const action = { text: TEXT.common.continue, onPress: () => attempt(() => vault.cancelJoin()) };

    return (
      <Screen>
        <Empty action={action} glyph={GLYPH.info} text={join.declinedText} title={join.declined} />
      </Screen>
    );
  }

  return joining ? (
    <WordsStep notice={offline || stuck} send={send} waiting={joining.status === 'waiting'} />
  ) : (
    <CodeStep key={route.params?.code} link={route.params} offline={offline} send={send} />
  );
};

Join.propTypes = { route: PropTypes.object.isRequired };

export { Join };
