import { prepared } from '../database/prepared.js';
import { insist } from '../Refusal.js';

const markOf = ({ seq, tag }) => `${seq}.${tag}`;

const findCommit = prepared((db, { household, seq }) =>
  db.selectFrom('commits').select(['seq', 'tag']).where('household', '=', household).where('seq', '=', seq),
);

// A restored server hands out the same numbers again, but never with the same tags.
const requireSeen = async (db, household, seen) => {
  for (const mark of seen?.split(',') ?? []) {
    if (mark === markOf(household)) continue;

    const [commit] = await findCommit(db, { household: household.id, seq: parseInt(mark, 10) });
    insist(commit && markOf(commit) === mark, 'reset');
  }
};

export { markOf, requireSeen };
