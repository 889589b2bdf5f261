import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import {
  Banner,
  Button,
  IconButton,
  Row,
  Screen,
  Section,
  Spinner,
  Text,
  useAttempt,
  useConfirm,
  useToast,
  useUnlock,
  View,
} from '../../components';
import { useFetched } from '../../components/hooks/useFetched';
import { Rotation } from '../../components/Rotation';
import { formatMoment } from '../../modules/days';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectAccount, selectSync, vault } from '../../store';
import { replaceIdentity, selectIsAdmin } from '../../store/family';

const { devices: words } = TEXT.family;

const listDevices = () => vault.listDevices();

const Devices = ({ navigation }) => {
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();
  const unlock = useUnlock();
  const { member, signedIn } = useSelector(selectAccount);
  const { enabled } = useSelector(selectSync);
  const isAdmin = useSelector(selectIsAdmin);
  const { error, reload, value: devices } = useFetched(listDevices, { version: `${member} ${signedIn}` });

  const handleSignOut = async ({ id, name }) => {
    if (!(await confirm({ ...words.signingOut(name), danger: true }))) return;
    if ((await attempt(() => vault.signOutDevice(id))).ok) reload();
  };

  const handleReplace = async () => {
    if (!(await confirm({ ...words.replacing, danger: true })) || !(await unlock())) return;
    if (!(await attempt(replaceIdentity)).ok) return;

    toast(words.replaced);
    // The secrets wait under the new phrase, and show once it is written down.
    navigation.navigate('exposed', { id: member });
    navigation.navigate('phrase');
  };

  return (
    <Screen title={words.title}>
      {error && (
        <Banner action={{ text: TEXT.common.retry, onPress: reload }} error text={TEXT.common.problem(error)} />
      )}
      {!devices && !error && <Spinner />}
      <View>
        {devices?.map((device) => (
          <Row
            accent={device.current}
            caption={device.current ? words.current : words.seen(formatMoment(device.lastSeenAt))}
            glyph={GLYPH.device}
            key={device.id}
            lines={0}
            right={
              !device.current && (
                <IconButton
                  glyph={GLYPH.signOut}
                  label={words.signOutLabel(device.name)}
                  onPress={() => handleSignOut(device)}
                />
              )
            }
            title={device.name}
          />
        ))}
      </View>
      <Rotation />
      {enabled && (
        <Section title={words.stolen}>
          <Text>{isAdmin ? words.stolenAdmin : words.stolenMember}</Text>
        </Section>
      )}
      {enabled && isAdmin && (
        <Button danger onPress={handleReplace}>
          {words.replace}
        </Button>
      )}
    </Screen>
  );
};

Devices.propTypes = { navigation: PropTypes.object.isRequired };

export { Devices };
