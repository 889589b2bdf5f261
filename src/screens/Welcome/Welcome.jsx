import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Welcome.style';
import { Button, Screen, Text, View } from '../../components';
import { Drawing } from './components/Drawing';
import { TEXT } from '../../modules/strings';

const { welcome } = TEXT.account;

const Welcome = ({ navigation }) => (
  <Screen headerTitle={TEXT.common.appName}>
    <View style={style.story}>
      <Drawing />
      <Text heading title>
        {welcome.title}
      </Text>
      <Text muted>{welcome.text}</Text>
    </View>
    <View style={style.actions}>
      <Button accent onPress={() => navigation.navigate('signIn')}>
        {welcome.signIn}
      </Button>
      <Button outlined onPress={() => navigation.navigate('deviceOnly')}>
        {welcome.deviceOnly}
      </Button>
      <Button plain small onPress={() => navigation.navigate('restore')}>
        {welcome.restore}
      </Button>
    </View>
  </Screen>
);

Welcome.propTypes = { navigation: PropTypes.object.isRequired };

export { Welcome };
