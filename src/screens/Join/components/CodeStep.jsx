import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import React, { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { useSelector } from 'react-redux';

import { Button, Field, FormCard, Screen, Text, Toggle, useBusy, useConfirm } from '../../../components';
import { appLink, readInvite } from '../../../modules/invites';
import { TEXT } from '../../../modules/strings';
import { selectAccount, selectRecords, selectStage, vault } from '../../../store';

const { join } = TEXT.family;

const CodeStep = ({ link = {}, offline, send }) => {
  const confirm = useConfirm();
  const navigation = useNavigation();
  const account = useSelector(selectAccount);
  const isNew = useSelector(selectStage) === 'new';
  const hasRecords = useSelector((state) => selectRecords(state).length > 0);
  const [text, setText] = useState(link.code ?? '');
  const [bring, setBring] = useState(true);
  const [error, setError] = useState();

  const typed = readInvite(text);
  const server = typed?.server ?? (typed?.code === link.code ? link.server : undefined);

  const handleChange = (next) => {
    setText(next);
    setError();
  };

  const [handleJoin, busy] = useBusy(async () => {
    if (!typed) return setError(join.invalid);
    if (server && account.server && server !== account.server) return setError(join.elsewhere(server));
    if (!account.signedIn) return navigation.navigate('signIn', { code: typed.code, server, then: 'join' });
    if (!bring && !(await confirm({ ...join.leaveBehind, danger: true }))) return undefined;

    setError();

    return send(
      () => vault.join(typed.code, { bring }),
      (message, reason) => setError(reason === 'not-found' ? join.unknown : message),
    );
  });

  return (
    <Screen
      footer={
        <>
          <Button accent busy={busy} onPress={handleJoin}>
            {account.signedIn ? join.action : join.signIn}
          </Button>
          {Platform.OS === 'web' && isNew && link.server && (
            <Button plain small onPress={() => Linking.openURL(appLink(link), '_self')}>
              {join.openApp}
            </Button>
          )}
        </>
      }
      subtitle={!typed ? join.text : account.signedIn ? join.ready : join.signInText}
      title={join.title}
    >
      {offline}
      <FormCard>
        <Field
          autoCapitalize="characters"
          error={error === join.offline && offline ? undefined : error}
          exact
          hint={join.codeHint}
          label={join.codeLabel}
          mono
          value={text}
          onChange={handleChange}
          onSubmit={handleJoin}
        />
        {hasRecords && account.signedIn && (
          <Toggle caption={join.bringCaption} label={join.bring} value={bring} onChange={setBring} />
        )}
      </FormCard>
      {server && (
        <Text caption muted>
          {join.server(server)}
        </Text>
      )}
    </Screen>
  );
};

CodeStep.propTypes = { link: PropTypes.object, offline: PropTypes.node, send: PropTypes.func.isRequired };

export { CodeStep };
