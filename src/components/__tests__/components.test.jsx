import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';
import { Dimensions, Platform } from 'react-native';

import { Button, DateField, ErrorBoundary, Text } from '..';
import { ThemeProvider } from '../../theme';

const show = (element) => render(element, { wrapper: ThemeProvider });

test('a button ignores presses until its work has ended', async () => {
  let finish;
  const onPress = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  show(<Button onPress={onPress}>Save</Button>);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  fireEvent.press(screen.getByRole('button', { busy: true }));
  expect(onPress).toHaveBeenCalledTimes(1);

  finish();
  fireEvent.press(await screen.findByRole('button', { busy: false }));
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('text follows the system’s size', () => {
  show(<Text>Stopcock</Text>);
  const { fontScale } = Dimensions.get('window');

  expect(fontScale).not.toBe(1);
  expect(screen.getByText('Stopcock')).toHaveStyle({ fontSize: 17 * fontScale });
});

test('a picked date and time comes back as the wall clock shows it', () => {
  const onChange = jest.fn();
  const open = Platform.OS === 'android' && jest.spyOn(DateTimePickerAndroid, 'open');
  const picked = new Date(2031, 5, 8, 23, 45);
  show(<DateField label="Starts" time value="2031-06-05T09:00" onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: /^Starts: .*2031/ }));
  if (Platform.OS === 'ios') fireEvent(screen.UNSAFE_getByProps({ mode: 'datetime' }), 'valueChange', {}, picked);
  else
    for (const mode of ['date', 'time']) {
      const [dialog] = open.mock.lastCall;
      expect(dialog.mode).toBe(mode);
      dialog.onValueChange({}, picked);
    }

  expect(onChange.mock.calls).toEqual([['2031-06-08T23:45']]);
});

test('a screen that throws shows an error, and can be tried again', () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  const Fragile = () => {
    if (broken) throw new Error('Broken');

    return <Text>Mended</Text>;
  };
  show(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );

  expect(screen.getByText('Something went wrong')).toBeVisible();
  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Mended')).toBeVisible();
  log.mockRestore();
});
