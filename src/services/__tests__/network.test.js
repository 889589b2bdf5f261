import { setNetwork } from '../../../test/phone';
import { isMetered, onConnected } from '../network';

test('it tells mobile data from Wi-Fi, and says when a network comes back, once', async () => {
  const listener = jest.fn();
  onConnected(listener);

  expect(await isMetered()).toBe(false);

  setNetwork('NONE');
  expect(listener).not.toHaveBeenCalled();

  setNetwork('CELLULAR');
  setNetwork('CELLULAR');
  expect(listener).toHaveBeenCalledTimes(1);
  expect(await isMetered()).toBe(true);
});
