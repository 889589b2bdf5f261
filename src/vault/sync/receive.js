import { canSee } from '../../../protocol/roster.js';
import { headOf } from '../context.js';
import { rescue, strandedSteps, withRestores } from '../outbox/rescue.js';
import { descends } from '../records/ancestry.js';
import { currentRow, rowIn, supersedes, withRow } from '../records/rows.js';

// Answers can overtake each other, so a row is news only if its category is still open to this member, and the server
// numbered it after the one that is held.
const isNews = (vault, { category, id, seq }) =>
  canSee(headOf(vault), vault.identity.member, category) && !(rowIn(vault.held.get(id), category)?.seq >= seq);

/**
 * What to commit for rows from the server. Call it inside `exclusive`.
 *
 * A held copy gives way only to a readable descendant. Otherwise it moves to the outbox first, so it stays in view
 * and goes back to the server.
 */
const receive = async (vault, incoming) => {
  const next = new Map();
  const put = incoming.filter(({ row }) => {
    const rows = next.get(row.id) ?? vault.held.get(row.id);
    const held = rowIn(rows, row.category);
    if (!isNews(vault, row) || (held && held !== currentRow(rows) && supersedes(held, row))) return false;

    return next.set(row.id, withRow(rows, row));
  });

  const endangered = [...next.keys()].filter((id) => {
    const before = currentRow(vault.held.get(id));
    if (!before || before.locked) return false;

    const after = currentRow(next.get(id));

    return after.locked || !descends(after, before);
  });

  const stranded = strandedSteps(vault, ({ id }) => currentRow(next.get(id))?.state === 'moved');
  const rescued = endangered.length > 0 ? await rescue(vault, endangered) : [];

  return { put, queues: withRestores(vault.queues, [...rescued, ...stranded]) };
};

export { isNews, receive };
