// On iOS a modal screen takes a moment to fade after React has removed it.
jest.mock('react-native-screens', () => {
  const { createElement, useEffect } = require('react');
  const { Platform } = require('react-native');

  const { phone } = require('../phone');

  const FADE_MS = 500;
  const screens = jest.requireActual('react-native-screens');

  const isSheet = ({ stackPresentation }) => Platform.OS === 'ios' && stackPresentation === 'containedTransparentModal';

  const ScreenStackItem = (props) => {
    const fades = isSheet(props);
    useEffect(() => (fades ? () => void (phone.closingUntil = Date.now() + FADE_MS) : undefined), [fades]);

    return createElement(screens.ScreenStackItem, props);
  };

  return { ...screens, __esModule: true, ScreenStackItem };
});
