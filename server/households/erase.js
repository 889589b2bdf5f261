import { memberCount } from './access.js';
import { changeAsMember, EMPTY } from './change.js';
import { STATEMENT, verify } from '../../protocol/signing.js';
import { freeBlobs } from '../blobs/litter.js';
import { insist } from '../Refusal.js';

const CONTENT = ['commits', 'entries', 'grants', 'invites', 'joins', 'purchases', 'records'];

const clearHousehold = async (change) => {
  const { db, household } = change;

  for (const table of CONTENT) await db.deleteFrom(table).where('household', '=', household.id).execute();
  await db.updateTable('accounts').set({ household: null }).where('household', '=', household.id).execute();
  await freeBlobs(change);

  Object.assign(household, EMPTY, { premiumUntil: household.grantedUntil });
  change.nextSeq();
};

// The ids of former members stay, since only they are shown the marker.
const eraseWithMarker = async (change, member, marker) => {
  const { head, household } = change;

  insist(memberCount(head) === 1, 'not-alone');
  insist(
    marker.by === member &&
      verify(head.members[member].signKey, STATEMENT.erase(household.id, marker.at), marker.signature),
    'bad-signature',
  );

  await clearHousehold(change);
  household.marker = JSON.stringify(marker);
};

const eraseHousehold = (context, call) =>
  changeAsMember(context, call, (change) => eraseWithMarker(change, call.member, call.input.marker));

export { clearHousehold, eraseHousehold, eraseWithMarker };
