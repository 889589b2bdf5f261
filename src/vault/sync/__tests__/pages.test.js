import { LIMITS } from '../../../../protocol/limits.js';
import { startServer } from '../../__tests__/support.js';
import { addDevice, addMember, categoryId, createAdmin } from '../../testing/index.js';

const COUNT = 2 * LIMITS.pullRecords + 100;

const countOf = (device) => device.getRecords().length;

// Calls `onPull(since)` before each pull is sent.
const watchPulls = (device, onPull) => {
  device.intercept = async (url, options, send) => {
    const since = new URL(url).searchParams.get('since');
    if (since) await onPull(Number(since));

    return send(url, options);
  };
};

test('the next page is asked for early and once, and is set aside if it fails or access has changed', async () => {
  const admin = await createAdmin(await startServer());
  const [second, third, teen] = [await addDevice(admin), await addDevice(admin), await addMember(admin, 'teen')];
  const [open, closed] = [categoryId(admin), categoryId(admin, 'mortgage')];
  await admin.apply(
    Array.from({ length: COUNT }, (_, index) => ({
      category: index < 10 ? closed : open,
      data: { title: `Item ${index}` },
      exempt: true,
      id: admin.newId(),
      kind: 'item',
      type: 'create',
    })),
  );
  await admin.syncNow();

  const heldWhenAsking = [];
  watchPulls(second, () => heldWhenAsking.push(countOf(second)));
  await second.syncNow();
  expect(heldWhenAsking).toEqual([0, 0, LIMITS.pullRecords]);
  expect(countOf(second)).toBe(COUNT);

  let pulls = 0;
  watchPulls(third, () => (pulls += 1) === 2 && Promise.reject(new TypeError('Network request failed')));
  await expect(third.syncNow()).rejects.toMatchObject({ reason: 'offline' });
  expect(countOf(third)).toBe(LIMITS.pullRecords);
  await third.syncNow();
  expect(countOf(third)).toBe(COUNT);

  pulls = 0;
  watchPulls(teen, () => (pulls += 1) === 2 && admin.setAccess({ access: { [closed]: { teen: 'view' } } }));
  await teen.syncNow();
  expect(countOf(teen)).toBe(COUNT);
}, 60000);
