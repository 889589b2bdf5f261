import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import PropTypes from 'prop-types';
import React, { useState } from 'react';

import { Redirects } from './App.Redirects';
import { SCENES, screenLayout } from './App.Scenes';
import { style } from './App.style';
import { Tabs } from './App.Tabs';
import { Dialog } from './components/Dialog';
import { Entitlement } from './components/Entitlement';
import { InviteLinks } from './components/InviteLinks';
import { Reminders } from './components/Reminders';
import { ROUTES } from './screens/routes';
import { navigationTheme, useTheme } from './theme';

const Stack = createNativeStackNavigator();

// Contained modals stay inside the app's own view on iOS, so the toast and the lock are drawn above them.
const screenOptions = ({ navigation, route }) => {
  if (route.name === 'dialog')
    return {
      animation: 'fade',
      contentStyle: style.sheet,
      headerShown: false,
      presentation: 'containedTransparentModal',
    };

  const routes = navigation.getState()?.routes ?? [];
  const below = routes.slice(
    0,
    routes.findIndex(({ key }) => key === route.key),
  );

  // iOS would push a card behind the sheet that opened it.
  return {
    headerShown: false,
    presentation: below.some(({ name }) => name === 'dialog') ? 'containedModal' : 'card',
  };
};

const Navigator = ({ stage }) => {
  const { dark } = useTheme();
  const [ready, setReady] = useState(false);

  const routes = ROUTES.filter(({ kind, stages = ['ready'] }) => kind !== 'tab' && stages.includes(stage));
  const first = routes.find(({ starts }) => starts === stage)?.name ?? 'tabs';

  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      theme={navigationTheme(dark)}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator initialRouteName={first} screenLayout={screenLayout} screenOptions={screenOptions}>
        {stage === 'ready' && <Stack.Screen component={Tabs} name="tabs" />}
        {routes.map(({ name }) => (
          <Stack.Screen component={SCENES[name]} key={name} name={name} />
        ))}
        <Stack.Screen component={Dialog} name="dialog" />
      </Stack.Navigator>
      {ready && <Redirects />}
      {ready && <InviteLinks />}
      {ready && stage === 'ready' && (
        <>
          <Entitlement />
          <Reminders />
        </>
      )}
    </NavigationContainer>
  );
};

Navigator.propTypes = { stage: PropTypes.string.isRequired };

export { Navigator };
