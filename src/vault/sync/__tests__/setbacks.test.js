import { titlesOf, twoDevices } from '../../__tests__/support.js';
import { addItem, syncAll } from '../../testing/index.js';

test("a proxy's lower size limit makes pushes smaller, and refuses only what cannot fit alone", async () => {
  const { first, second } = await twoDevices();
  const titles = ['A', 'B', 'C', 'D', 'E', 'F'];
  const large = await addItem(first, { notes: 'x'.repeat(5000), title: 'Large' });
  for (const title of titles) await addItem(first, title);

  first.intercept = (url, options, send) =>
    options.body?.length > 2500 ? new Response('<h1>Too large</h1>', { status: 413 }) : send(url, options);
  await syncAll(first, second);
  expect(titlesOf(second)).toEqual(titles);
  expect(first.getState().sync.refused).toMatchObject([{ id: large, reason: 'too-large' }]);

  first.intercept = undefined;
  await syncAll(first, second);
  expect(titlesOf(second)).toEqual([...titles, 'Large']);
});

test('a record that failed to open once is tried again at the next start', async () => {
  const { first, second } = await twoDevices();
  await addItem(first, 'Valve');
  await first.syncNow();

  const { cipher } = second.ports;
  const { open } = cipher;
  cipher.open = () => Promise.reject(new Error('The cipher is busy.'));
  await second.syncNow();
  cipher.open = open;
  await second.refreshSnapshot();
  expect(titlesOf(second)).toEqual(['(locked)']);

  await second.restart();
  expect(titlesOf(second)).toEqual(['Valve']);
});
