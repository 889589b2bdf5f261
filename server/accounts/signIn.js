import { describeAccount, householdsOf } from './account.js';
import { startSession } from './sessions.js';
import { memberIdOf } from '../../protocol/roster.js';
import { STATEMENT, verify } from '../../protocol/signing.js';
import { insist } from '../Refusal.js';

const requestCode = (context, { input }) => context.codes.send(context, input.email);

const verifyCode = async (context, { input: { code, email } }) => {
  insist(await context.codes.redeem(context, email, code), 'wrong-code');

  const known = await context.db
    .selectFrom('accounts')
    .select('member')
    .where('email', '=', email)
    .where('household', 'is not', null)
    .executeTakeFirst();

  return { token: await startSession(context, email), known: Boolean(known) };
};

// In local mode the server has no fixed address, so it is whatever the request was sent to.
const isThisServer = ({ publicUrl }, { host }, origin) =>
  publicUrl ? origin === publicUrl : [`http://${host}`, `https://${host}`].includes(origin);

const proveKey = async (context, { input, request, session, token }) => {
  const { boxKey, device, name, origin, signature, signKey } = input;
  const { email, tokenHash } = session;
  const member = memberIdOf(signKey);

  insist(isThisServer(context.settings, request, origin), 'bad-signature');
  insist(verify(signKey, STATEMENT.session(token, origin), signature), 'bad-signature');

  await context.database.transact(async (db) => {
    if (name) {
      // After a restore, the roster can be back before the account is.
      const [household = null] = await householdsOf(db, member);
      await db
        .insertInto('accounts')
        .values({ boxKey, email, household, member, name, signKey })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }

    const account = await db.selectFrom('accounts').select('email').where('member', '=', member).executeTakeFirst();
    insist(account, 'unknown-key');
    insist(account.email === email, 'other-email');

    await db
      .updateTable('sessions')
      .set({ device: device.id, deviceName: device.name, member })
      .where('tokenHash', '=', tokenHash)
      .execute();
  });

  return describeAccount(context, { member });
};

export { proveKey, requestCode, verifyCode };
