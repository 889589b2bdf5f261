import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { Button, Empty, Screen, Spinner, useAttempt } from '../../components';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectSync, vault } from '../../store';

const { loading, signIn, start } = TEXT.account;

const FirstSync = ({ navigation }) => {
  const attempt = useAttempt();
  const { problem, status } = useSelector(selectSync);

  const reason = problem ?? (status === 'offline' ? status : undefined);
  const action =
    reason === 'signed-out'
      ? { text: signIn.title, onPress: () => navigation.navigate('signIn') }
      : { text: TEXT.common.retry, onPress: () => attempt(() => vault.syncNow()) };

  return (
    <Screen
      footer={
        reason && (
          <Button plain small onPress={() => navigation.navigate('signOut')}>
            {start.signOut}
          </Button>
        )
      }
    >
      {reason ? (
        <Empty action={action} glyph={GLYPH.offline} text={TEXT.common.problem({ reason })} title={loading.stuck} />
      ) : (
        <Empty glyph={GLYPH.download} text={loading.text} title={loading.title}>
          <Spinner />
        </Empty>
      )}
    </Screen>
  );
};

FirstSync.propTypes = { navigation: PropTypes.object.isRequired };

export { FirstSync };
