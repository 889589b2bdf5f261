import { Linking } from 'react-native';

import { watchLinks } from '../inviteLinks';

test('each launch address is handed over once, also one that opens a new window of a running app', async () => {
  const listener = jest.fn();

  for (const url of ['household://join?code=A', 'household://join?code=A', 'household://join?code=B', null]) {
    Linking.getInitialURL.mockResolvedValue(url);
    watchLinks(listener)();
    await Linking.getInitialURL();
  }

  expect(listener.mock.calls).toEqual([['household://join?code=A'], ['household://join?code=B']]);
});
