import { startServer } from './support.js';
import { DAY_MS } from '../../../protocol/limits.js';
import { addMember, admit, createAdmin, syncAll } from '../testing/index.js';

const RECEIPT = { productId: 'premium_monthly', store: 'google', token: 'play.token-1' };

// Unlike the test store, a real one names a purchase the same way whichever household asks.
const google = { verify: async ({ token }, { now }) => ({ paidUntil: now + DAY_MS, reference: token }) };

const plansOf = (...devices) => devices.map((device) => device.getState().plan.name);

test('Premium follows its buyer into a fresh household, and from there into a family', async () => {
  const server = await startServer({ stores: { google } });
  const buyer = await createAdmin(server);
  const staying = await addMember(buyer, 'admin');
  await buyer.verifyPurchase(RECEIPT);
  await staying.syncNow();
  expect(plansOf(buyer, staying)).toEqual(['premium', 'premium']);

  await buyer.startAfresh();
  await syncAll(buyer, staying);
  expect(plansOf(buyer, staying)).toEqual(['premium', 'free']);

  const host = await createAdmin(server, { name: 'Host' });
  await admit(host, buyer);
  await syncAll(buyer, host);
  expect(plansOf(buyer, host)).toEqual(['premium', 'premium']);
});
