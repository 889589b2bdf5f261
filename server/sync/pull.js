import { requireSeen } from './commits.js';
import { readPage } from './page.js';
import { authenticate } from '../accounts/sessions.js';
import { readAsMember } from '../households/access.js';
import { insist } from '../Refusal.js';

const pull = async (context, call) => {
  const { roster, seen, since, wait } = call.input;
  call.reply.type('application/json');

  const watcher = wait ? context.wakeups.watch(call.household, wait * 1000) : undefined;
  if (watcher) call.reply.raw.once('close', watcher.end);

  try {
    for (;;) {
      const view = await readAsMember(context, call);
      const { rosterLength, seq } = view.household;

      await requireSeen(context.db, view.household, seen);
      insist(since <= seq, 'reset');

      const hasNews = since < seq || (roster ?? rosterLength) !== rosterLength;
      if (hasNews || !watcher || watcher.ended) return await readPage(context, view, call.member, call.input);

      await watcher.sleep();
      if (call.reply.raw.destroyed) return '{}';
      // The device may have been signed out while it waited.
      await authenticate(context, call.token);
    }
  } finally {
    watcher?.release();
  }
};

export { pull };
