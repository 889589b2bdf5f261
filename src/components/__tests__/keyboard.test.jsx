import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import React from 'react';
import { DeviceEventEmitter, Keyboard, Platform, ScrollView, View } from 'react-native';

import { Field, Screen } from '..';
import { ThemeProvider } from '../../theme';
import { ClearView } from '../ClearView';

const WINDOW = 800;
const KEYBOARD = { endCoordinates: { height: 300, screenY: 500 } };

const show = (element) => render(element, { wrapper: ThemeProvider });
const layOut = (element, height) => fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });
const keyboard = (name) => act(() => DeviceEventEmitter.emit(name, KEYBOARD));

afterEach(() => keyboard('keyboardDidHide'));

test('a screen or sheet keeps clear of the keyboard, also of one that was up before it opened', () => {
  expect(Keyboard.isVisible()).toBe(false);
  keyboard('keyboardDidShow');
  show(<ClearView testID="sheet" />);
  const sheet = screen.getByTestId('sheet');

  layOut(sheet, WINDOW);
  expect(sheet).toHaveStyle({ paddingBottom: 300 });

  keyboard('keyboardDidHide');
  expect(sheet).toHaveStyle({ paddingBottom: 0 });

  keyboard(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow');
  expect(sheet).toHaveStyle({ paddingBottom: 300 });

  // An Android window that shrinks by itself is not padded as well.
  layOut(sheet, 500);
  expect(sheet).toHaveStyle({ paddingBottom: 0 });
});

test('the focused field is scrolled above the keyboard as it rises, and as the field grows', async () => {
  const { getNativeScrollRef, scrollTo } = ScrollView.prototype;
  const heights = { row: 100, sight: WINDOW };
  getNativeScrollRef.mockReturnValue({ measureInWindow: (answer) => answer(0, 0, 390, heights.sight) });
  View.prototype.measureInWindow.mockImplementation((answer) => answer(0, 600, 390, heights.row));
  show(
    <Screen>
      <Field label="Notes" multiline value="" />
    </Screen>,
  );
  const field = screen.getByLabelText('Notes');
  await act(async () => fireEvent(field, 'focus'));
  expect(scrollTo).not.toHaveBeenCalled();

  heights.sight = 500;
  layOut(screen.UNSAFE_getByType(ScrollView), heights.sight);
  await waitFor(() => expect(scrollTo).toHaveBeenLastCalledWith({ y: 200 }));

  heights.row = 140;
  layOut(field, heights.row);
  await waitFor(() => expect(scrollTo).toHaveBeenLastCalledWith({ y: 240 }));

  fireEvent(field, 'blur');
  await act(async () => layOut(screen.UNSAFE_getByType(ScrollView), WINDOW));
  expect(scrollTo).toHaveBeenCalledTimes(2);
});

test('a hidden password never gets the Android keyboard that shows it', () => {
  show(<Field exact label="Password" secureTextEntry value="" />);

  expect(screen.getByLabelText('Password')).not.toHaveProp('keyboardType', 'visible-password');
});
