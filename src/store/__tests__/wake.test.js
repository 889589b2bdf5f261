import { synced } from '../../../test/household';
import { listen, setAppState } from '../../../test/phone';
import { renderApp } from '../../../test/renderApp';
import { addItems } from '../../../test/seed';
import { sees } from '../../../test/taps';

test('changes keep arriving when the app comes back just as a poll is answered', async () => {
  const { admin } = await renderApp({ role: 'adult' });
  const comeBack = jest.fn(() => setAppState('active'));
  const watcher = listen('fetch:arrived', (url) => {
    if (!/wait=[1-9]/.test(url)) return;
    watcher.remove();
    comeBack();
  });

  for (const title of ['Gate code', 'Boiler', 'Spare key']) {
    await addItems(admin, [{ pinned: true, title }]);
    await synced(admin);
    await sees(title);
  }

  expect(comeBack).toHaveBeenCalledTimes(1);
});
