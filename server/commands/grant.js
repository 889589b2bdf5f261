import { DAY_MS } from '../../protocol/limits.js';
import { email as emailSchema } from '../../protocol/schemas.js';
import { grantPremium } from '../billing/premium.js';
import { withContext } from '../openContext.js';

const grant = async (settings, address, days = '365') => {
  const { data: email } = emailSchema.safeParse(address);
  if (!email) throw new Error(`${address} is not an email address.`);
  if (!/^\d{1,5}$/.test(days)) throw new Error('DAYS must be a whole number, up to 99999.');

  return withContext(settings, async (context) => {
    const until = Number(days) ? context.now() + days * DAY_MS : null;
    const accounts = await context.db
      .selectFrom('accounts')
      .select('household')
      .distinct()
      .where('email', '=', email)
      .where('household', 'is not', null)
      .execute();
    if (!accounts.length) throw new Error(`${email} has no household on this server. Turn on sync in the app first.`);

    for (const { household } of accounts) await grantPremium(context, household, until);

    return until
      ? `The household of ${email} has Premium until ${new Date(until).toISOString().slice(0, 10)}.`
      : `The household of ${email} no longer has a grant of Premium.`;
  });
};

export { grant };
