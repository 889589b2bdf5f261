import { changeHousehold } from './change.js';
import { dropJoin, sharesHousehold } from './newcomers.js';
import { STATEMENT, verify } from '../../protocol/signing.js';
import { describeAccount, findAccount, findJoin } from '../accounts/account.js';
import { insist } from '../Refusal.js';
import { fingerprint } from '../secrets.js';

const join = async (context, { input, member }) => {
  const codeHash = fingerprint(input.code);
  const invite = await context.db.selectFrom('invites').selectAll().where('codeHash', '=', codeHash).executeTakeFirst();
  insist(invite, 'not-found');

  const earlier = await findJoin(context.db, member);
  const isRetry = invite.usedBy === member && earlier?.household === invite.household;
  if (isRetry) return describeAccount(context, { member });

  await changeHousehold(context, invite.household, async ({ db, head, nextSeq }) => {
    const { numUpdatedRows } = await db
      .updateTable('invites')
      .set({ usedBy: member })
      .where('codeHash', '=', codeHash)
      .where('usedBy', 'is', null)
      .where('expiresAt', '>', context.now())
      .executeTakeFirst();
    insist(numUpdatedRows, 'expired');
    insist(!head.members[member] && !(await sharesHousehold(db, member)), 'other-household');

    const request = { household: invite.household, proof: null, seq: nextSeq() };
    await db
      .insertInto('joins')
      .values({ ...request, member })
      .onConflict((conflict) => conflict.column('member').doUpdateSet(request))
      .execute();
  });
  // The admins whom this person asked before have one fewer waiting.
  if (earlier) await changeHousehold(context, earlier.household, ({ nextSeq }) => nextSeq());

  return describeAccount(context, { member });
};

const confirmJoin = async (context, { input: { proof }, member }) => {
  const request = await findJoin(context.db, member);
  insist(request, 'not-found');

  await changeHousehold(context, request.household, async ({ db, household, nextSeq }) => {
    const account = await findAccount(db, member);
    insist(verify(account.signKey, STATEMENT.join(household.genesis, account), proof), 'bad-signature');

    const { numUpdatedRows } = await db
      .updateTable('joins')
      .set({ proof })
      .where((where) => where.and({ household: household.id, member }))
      .executeTakeFirst();
    insist(numUpdatedRows, 'not-found');
    nextSeq();
  });
};

const withdraw = async (context, { member }) => {
  const request = await findJoin(context.db, member);
  if (!request) return;

  await changeHousehold(context, request.household, async ({ db, household, nextSeq }) => {
    if (await dropJoin(db, household.id, member)) nextSeq();
  });
};

export { confirmJoin, join, withdraw };
