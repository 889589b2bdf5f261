import PropTypes from 'prop-types';
import React, { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { style } from './Start.style';
import { Button, Screen, Tile, View } from '../../components';
import { FamilyNotices } from '../../components/FamilyNotices';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectAccount, selectJoining } from '../../store';

const { start, welcome } = TEXT.account;

const Start = ({ navigation }) => {
  const { name, signedIn } = useSelector(selectAccount);
  const joining = Boolean(useSelector(selectJoining));

  useEffect(() => {
    if (joining && navigation.isFocused()) navigation.navigate('join');
  }, [joining, navigation]);

  const handleJoin = () => (signedIn ? navigation.navigate('join') : navigation.navigate('signIn', { then: 'join' }));

  return (
    <Screen
      footer={
        <Button plain small onPress={() => navigation.navigate('signOut')}>
          {start.signOut}
        </Button>
      }
      subtitle={start.text}
      title={start.title(name)}
    >
      <FamilyNotices />
      <Tile
        accent
        caption={start.createCaption}
        glyph={GLYPH.home}
        title={start.create}
        onPress={() => navigation.navigate('createHousehold')}
        style={style.choice}
      />
      <Tile
        caption={start.joinCaption}
        glyph={GLYPH.join}
        title={start.join}
        onPress={handleJoin}
        style={style.choice}
      />
      <View>
        {signedIn && (
          <Button plain small onPress={() => navigation.navigate('enterPhrase')}>
            {start.phrase}
          </Button>
        )}
        <Button plain small onPress={() => navigation.navigate('restore')}>
          {welcome.restore}
        </Button>
      </View>
    </Screen>
  );
};

Start.propTypes = { navigation: PropTypes.object.isRequired };

export { Start };
