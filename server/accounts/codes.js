import { randomInt } from 'node:crypto';

import { DAY_MS } from '../../protocol/limits.js';
import { tally } from '../counters.js';
import { insist } from '../Refusal.js';
import { fingerprint } from '../secrets.js';

const CODE = { daily: 10, minutes: 10, tries: 5 };

// `deliver(email, code)` mails or prints it.
const createCodes = (deliver) => ({
  send: async (context, email) => {
    const { count } = await tally(context, fingerprint('codes', email), DAY_MS);
    insist(count <= CODE.daily, 'rate-limited', { message: 'This address has had too many codes today.' });

    const code = String(randomInt(1e6)).padStart(6, '0');
    const fresh = { codeHash: fingerprint(email, code), expiresAt: context.now() + CODE.minutes * 60000, tries: 0 };
    await context.db
      .insertInto('codes')
      .values({ ...fresh, email })
      .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
      .execute();

    await deliver(email, code);
  },

  // The try is counted before the code is compared, so that guesses sent together get no more than their five.
  redeem: async ({ db, now }, email, code) => {
    const { numUpdatedRows } = await db
      .updateTable('codes')
      .set((row) => ({ tries: row('tries', '+', 1) }))
      .where('email', '=', email)
      .where('tries', '<', CODE.tries)
      .where('expiresAt', '>', now())
      .executeTakeFirst();
    if (!numUpdatedRows) return false;

    const { numDeletedRows } = await db
      .deleteFrom('codes')
      .where('email', '=', email)
      .where('codeHash', '=', fingerprint(email, code))
      .executeTakeFirst();

    return numDeletedRows > 0;
  },
});

export { CODE, createCodes };
