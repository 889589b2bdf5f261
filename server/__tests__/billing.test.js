import { generateKeyPairSync } from 'node:crypto';

import { DAY_MS } from '../../protocol/limits.js';
import { createAppleStore } from '../billing/apple.js';
import { createGoogleStore } from '../billing/google.js';
import { sweep } from '../sweep.js';
import { onEachDatabase } from '../testing/databases.js';
import { createFamily, draftFamily } from '../testing/family.js';
import { createAppleSigner, startMockStores } from '../testing/mockStores.js';

const productId = 'premium_monthly';
const MONTH_MS = 30 * DAY_MS;

let mock;
beforeAll(async () => {
  mock = await startMockStores();
});
afterAll(() => mock.close());
afterEach(() => {
  mock.state.down = false;
});

const onGoogle = (token, state, until, extra) =>
  mock.state.google.set(token, {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    lineItems: [{ expiryTime: new Date(until).toISOString(), productId }],
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    ...extra,
  });
const onApple = (fields) => mock.state.apple.set('1000', { productId, ...fields });

const STORES = {
  apple: {
    token: (fields) => mock.signJws({ originalTransactionId: '1000', productId, transactionId: '1001', ...fields }),
    paid: (until) => onApple({ expiresDate: until, status: 1 }),
    inGrace: (until, now) => onApple({ expiresDate: now, gracePeriodExpiresDate: until, status: 4 }),
    refunded: (until, now) => onApple({ expiresDate: until, revocationDate: now, status: 5 }),
  },
  google: {
    token: () => 'play.token-1',
    paid: (until) => onGoogle('play.token-1', 'ACTIVE', until),
    inGrace: (until) => onGoogle('play.token-1', 'IN_GRACE_PERIOD', until),
    refunded: (until) => onGoogle('play.token-1', 'EXPIRED', until),
  },
};

onEachDatabase((open) => {
  const prepare = async (google) => {
    const stores = {
      apple: createAppleStore(mock.apple, mock.send),
      google: createGoogleStore({ ...mock.google, ...google }, mock.send),
    };
    const server = await open({ stores });
    const buy = ({ admin }, store, token) => admin.call('POST /subscription/verify', { productId, store, token });

    return { buy, family: await createFamily(server), server };
  };

  test.each(Object.keys(STORES))('a purchase from %s follows its renewal, grace period and refund', async (name) => {
    const { buy, family, server } = await prepare();
    const { clock } = server;
    const store = STORES[name];
    const premiumAt = async (now) => {
      clock.now = now;
      await sweep(server.context);

      return (await family.admin.pull()).premiumUntil;
    };

    const first = clock.now + MONTH_MS;
    store.paid(first);
    expect(await buy(family, name, store.token())).toEqual({ premiumUntil: first, status: 200 });

    mock.state.down = true;
    expect(await premiumAt(clock.now + DAY_MS)).toBe(first);
    expect((await buy(family, name, store.token())).reason).toBe('unavailable');
    expect(server.errors.splice(0)).toHaveLength(2);
    mock.state.down = false;

    store.inGrace(first + 3 * DAY_MS, first);
    expect(await premiumAt(first)).toBe(first + 3 * DAY_MS);
    store.paid(first + MONTH_MS);
    expect(await premiumAt(first + DAY_MS)).toBe(first + MONTH_MS);

    store.refunded(first + MONTH_MS, clock.now);
    expect((await premiumAt(first + 2 * DAY_MS)) ?? 0).toBeLessThanOrEqual(clock.now);
    expect((await buy(family, name, store.token())).premiumUntil ?? 0).toBeLessThanOrEqual(clock.now);
  });

  test.each(Object.keys(STORES))('a purchase from %s belongs to one household until that is erased', async (name) => {
    const { buy, family, server } = await prepare();
    const families = [family, await createFamily(server)];
    STORES[name].paid(server.clock.now + MONTH_MS);

    const answers = await Promise.all(families.map((each) => buy(each, name, STORES[name].token())));
    const [owner, other] = answers[0].reason ? families.reverse() : families;
    expect(answers.map(({ reason }) => reason).sort()).toEqual(['receipt-used', undefined]);
    expect((await other.admin.pull()).premiumUntil).toBeNull();

    await owner.admin.must('DELETE /household', { marker: owner.marker(owner.admin) });
    expect((await buy(other, name, STORES[name].token())).status).toBe(200);
  });

  test('a purchase moves with its holder to a new household, and the one they left cannot take it back', async () => {
    const { buy, family, server } = await prepare();
    const until = server.clock.now + MONTH_MS;
    const [token, staying] = [STORES.google.token(), await family.add('adult')];
    STORES.google.paid(until);
    await buy(family, 'google', token);

    const fresh = draftFamily({ ...family.admin });
    await fresh.admin.must('POST /households', fresh.upload({ replace: true }));
    fresh.admin.household = fresh.id;
    expect((await buy(fresh, 'google', token)).premiumUntil).toBe(until);
    expect((await staying.pull()).premiumUntil).toBeNull();

    for (const admin of [family.admin, staying])
      expect((await buy({ admin }, 'google', token)).reason).toBe('receipt-used');
    expect((await fresh.admin.pull()).premiumUntil).toBe(until);
  });

  test('receipts that are forged, unpaid or for something else buy nothing', async () => {
    const { buy, family, server } = await prepare();
    const until = server.clock.now + MONTH_MS;
    const { token } = STORES.apple;
    STORES.apple.paid(until);
    onGoogle('pending', 'PENDING', until);
    onGoogle('other', 'ACTIVE', until, { lineItems: [{ expiryTime: new Date(until).toISOString(), productId: 'x' }] });

    for (const [store, receipt] of [
      ['apple', 'not a JWS'],
      ['apple', createAppleSigner().signJws({ originalTransactionId: '1000', productId })],
      ['apple', token({ environment: 'Xcode' })],
      ['apple', token({ bundleId: 'org.example.other' })],
      ['apple', token({ productId: 'stickers' })],
      ['google', 'unknown'],
      ['google', '..'],
      ['google', 'pending'],
      ['google', 'other'],
    ]) {
      expect((await buy(family, store, receipt)).reason).toBe('bad-receipt');
    }
    expect((await family.admin.pull()).premiumUntil).toBeNull();

    STORES.google.paid(until);
    onGoogle('upgraded', 'ACTIVE', until, { linkedPurchaseToken: STORES.google.token() });
    await buy(family, 'google', STORES.google.token());
    expect((await buy(await createFamily(server), 'google', 'upgraded')).reason).toBe('receipt-used');
  });

  test('the server’s own bad credentials are not blamed on the receipt', async () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const { buy, family, server } = await prepare({ key: privateKey.export({ format: 'pem', type: 'pkcs8' }) });

    expect((await buy(family, 'google', STORES.google.token())).reason).toBe('unavailable');
    expect(server.errors.splice(0)).toHaveLength(1);
  });

  test('a test receipt buys its period in local mode, and never shortens the owner’s grant', async () => {
    const server = await open();
    const { admin, id } = await createFamily(server);
    const buy = (fields) =>
      admin.call('POST /subscription/verify', { productId, store: 'test', token: 'x', ...fields });

    expect((await buy({ productId: 'constructor' })).reason).toBe('bad-receipt');
    expect((await buy({ store: 'apple' })).reason).toBe('bad-receipt');
    expect((await buy()).premiumUntil).toBe(server.clock.now + 31 * DAY_MS);
    await server.grantPremium(id, server.clock.now + 100 * DAY_MS);
    expect((await buy()).premiumUntil).toBe(server.clock.now + 100 * DAY_MS);
  });
});
