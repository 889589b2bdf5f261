import { fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';
import { Dimensions } from 'react-native';

import { Button, ErrorBoundary, Text } from '..';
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
