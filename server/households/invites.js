import { randomInt } from 'node:crypto';

import { memberCount, readAsMember, requireAdmin } from './access.js';
import { changeAsMember } from './change.js';
import { requireSeats } from './roster.js';
import { INVITE_ALPHABET, INVITE_LENGTH } from '../../protocol/api.js';
import { LIMITS } from '../../protocol/limits.js';
import { fingerprint } from '../secrets.js';

const createInvite = (context, call) =>
  changeAsMember(context, call, async ({ db, head, household }) => {
    requireAdmin(head, call.member);
    requireSeats(context, household, memberCount(head) + 1);

    const code = Array.from({ length: INVITE_LENGTH }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join(
      '',
    );
    const expiresAt = context.now() + LIMITS.inviteMs;
    await db
      .insertInto('invites')
      .values({ codeHash: fingerprint(code), expiresAt, household: household.id })
      .execute();

    return { code, expiresAt };
  });

const listMembers = async (context, call) => {
  const { db } = context;
  const { head } = await readAsMember(context, call);
  requireAdmin(head, call.member);

  const accounts = await db
    .selectFrom('accounts')
    .select(['member', 'email'])
    .where('member', 'in', Object.keys(head.members))
    .execute();
  const pending = await db
    .selectFrom('joins')
    .innerJoin('accounts', 'accounts.member', 'joins.member')
    .select(['joins.member as id', 'name', 'email', 'signKey', 'boxKey', 'proof'])
    .where('joins.household', '=', call.household)
    .orderBy('seq')
    .execute();

  return { emails: Object.fromEntries(accounts.map(({ email, member }) => [member, email])), pending };
};

export { createInvite, listMembers };
