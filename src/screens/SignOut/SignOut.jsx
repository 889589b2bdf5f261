import PropTypes from 'prop-types';
import React, { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { Banner, Button, Empty, Screen, Spinner, Text, useAttempt, useConfirm } from '../../components';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { wipeTemporary } from '../../services/temporary';
import { selectAccount, selectJoining, selectStage, selectSync, vault } from '../../store';
import { findLosses } from '../../store/sync';

const { signOut: words, ways } = TEXT.sync;

const SignOut = ({ navigation }) => {
  const attempt = useAttempt();
  const confirm = useConfirm();
  const { email, phraseConfirmed } = useSelector(selectAccount);
  const joining = useSelector(selectJoining);
  const stage = useSelector(selectStage);
  const settled = useSelector((state) => selectSync(state).status === 'synced');
  const [losses, setLosses] = useState();

  // An identity that belongs nowhere has nothing that its phrase could bring back.
  const needsPhrase = !phraseConfirmed && (stage !== 'no-household' || Boolean(joining));
  const risky = losses?.length > 0;

  useEffect(() => {
    let current = true;
    attempt(findLosses).then(({ value = [['unchecked']] }) => current && setLosses(value));

    return () => {
      current = false;
    };
  }, [attempt, settled]);

  const handleSignOut = async () => {
    if (risky && !(await confirm({ ...words.confirm, danger: true }))) return;
    if ((await attempt(() => vault.signOut())).ok) wipeTemporary();
  };

  return (
    <Screen
      footer={
        <Button danger={risky} disabled={!losses || needsPhrase} onPress={handleSignOut}>
          {risky ? words.anyway : words.title}
        </Button>
      }
      subtitle={words.text}
      title={words.title}
    >
      {needsPhrase && (
        <Banner
          {...words.phrase}
          accent
          action={{ text: words.phrase.action, onPress: () => navigation.navigate('phrase') }}
          glyph={GLYPH.phrase}
        />
      )}
      {!losses && (
        <Empty title={words.sending}>
          <Spinner />
        </Empty>
      )}
      {losses && !risky && !needsPhrase && <Banner glyph={GLYPH.synced} text={words.safeText} title={words.safe} />}
      {risky && (
        <Banner error title={words.lossTitle}>
          {losses.map(([what, amount]) => (
            <Text key={what}>{words.losses[what](amount)}</Text>
          ))}
        </Banner>
      )}
      {risky && stage === 'ready' && (
        <Button accent glyph={GLYPH.backup} onPress={() => navigation.navigate('backup')}>
          {ways.backup}
        </Button>
      )}
      {email && stage === 'no-household' && (
        <Button plain small onPress={() => navigation.navigate('deleteAccount')}>
          {TEXT.family.deletion.title}
        </Button>
      )}
    </Screen>
  );
};

SignOut.propTypes = { navigation: PropTypes.object.isRequired };

export { SignOut };
