import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import PropTypes from 'prop-types';
import React, { memo } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import StyleSheet from 'react-native-extended-stylesheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCENES, screenLayout } from './App.Scenes';
import { style } from './App.style';
import { Icon, View } from './components';
import { ROUTES } from './screens/routes';
import { useTheme } from './theme';

const Tab = createBottomTabNavigator();

const TABS = ROUTES.filter(({ kind }) => kind === 'tab');

// The bar is drawn again by every tap that covers or uncovers it.
const TabIcon = memo(function TabIcon({ focused, glyph }) {
  useTheme();

  return (
    <View style={[style.tabIcon, focused && style.tabIconOn]}>
      <Icon glyph={glyph} muted onAccent={focused} />
    </View>
  );
});

TabIcon.propTypes = { focused: PropTypes.bool, glyph: PropTypes.string.isRequired };

const optionsOf = ({ glyph, label }) => ({
  tabBarAccessibilityLabel: label,
  tabBarIcon: ({ focused }) => <TabIcon focused={focused} glyph={glyph} />,
  title: label,
});

const Tabs = () => {
  useTheme();
  const { bottom } = useSafeAreaInsets();
  const margin = Math.max(0, useWindowDimensions().width - StyleSheet.value('$columnWidth')) / 2;

  const screenOptions = {
    headerShown: false,
    tabBarAllowFontScaling: false,
    tabBarHideOnKeyboard: Platform.OS === 'android',
    tabBarIconStyle: style.tabIconSlot,
    tabBarInactiveTintColor: StyleSheet.value('$colorContentLight'),
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: style.tabLabel,
    tabBarStyle: [
      style.tabBar,
      { height: StyleSheet.value('$headerHeight + $spaceXS') + bottom, paddingHorizontal: margin },
    ],
  };

  return (
    <Tab.Navigator screenLayout={screenLayout} screenOptions={screenOptions}>
      {TABS.map((tab) => (
        <Tab.Screen component={SCENES[tab.name]} key={tab.name} name={tab.name} options={optionsOf(tab)} />
      ))}
    </Tab.Navigator>
  );
};

export { Tabs };
