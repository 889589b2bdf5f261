import { REQUEST } from '../../protocol/schemas.js';
import { describeAccount } from '../accounts/account.js';
import { deleteAccount } from '../accounts/deleteAccount.js';
import { listDevices, signOut, signOutDevice, startSuccessor } from '../accounts/sessions.js';
import { proveKey, requestCode, verifyCode } from '../accounts/signIn.js';
import { verifyPurchase } from '../billing/purchases.js';
import { checkBlob, getBlob, putBlob } from '../blobs/attachments.js';
import { eraseHousehold } from '../households/erase.js';
import { rejectGrants, supplyGrants } from '../households/grants.js';
import { createInvite, listMembers } from '../households/invites.js';
import { confirmJoin, join, withdraw } from '../households/joining.js';
import {
  approveMember,
  changeAccess,
  changeMember,
  changeRoster,
  declineMember,
  getRoster,
} from '../households/roster.js';
import { uploadHousehold } from '../households/upload.js';
import { pull } from '../sync/pull.js';
import { push } from '../sync/push.js';

const health = async ({ db, settings, stores }) => {
  await db.selectFrom('households').select('id').limit(1).execute();

  return {
    ok: true,
    local: !settings.publicUrl,
    printsCodes: !settings.smtpUrl,
    stores: Object.keys(stores).filter((name) => stores[name]),
  };
};

// `needs` is nothing, a token, an account (a proved token) or, by default, an account and a household's id.
// `hourly` is the number of calls that one network address may make, and `large` allows a body of more than 64 KB.
const ROUTES = {
  'GET /health': { handle: health, needs: 'nothing' },
  'POST /auth/code': { handle: requestCode, hourly: 30, needs: 'nothing', schema: REQUEST.code },
  'POST /auth/verify': { handle: verifyCode, hourly: 60, needs: 'nothing', schema: REQUEST.verify },
  'POST /auth/key': { handle: proveKey, hourly: 60, needs: 'token', schema: REQUEST.key },
  'POST /auth/successor': { handle: startSuccessor, hourly: 30, needs: 'account' },
  'POST /auth/out': { handle: signOut, needs: 'account' },
  'GET /account': { handle: describeAccount, needs: 'account' },
  'DELETE /account': { handle: deleteAccount, large: true, needs: 'account', schema: REQUEST.deleteAccount },
  'GET /devices': { handle: listDevices, needs: 'account' },
  'DELETE /devices/:id': { handle: signOutDevice, needs: 'account' },

  'POST /households': {
    handle: uploadHousehold,
    hourly: 120,
    large: true,
    needs: 'account',
    schema: REQUEST.household,
  },
  'DELETE /household': { handle: eraseHousehold, schema: REQUEST.erase },
  'GET /roster': { handle: getRoster, schema: REQUEST.roster },
  'POST /roster': { handle: changeRoster, hourly: 600, large: true, schema: REQUEST.rosterChange },
  'POST /members/:id/approve': { handle: approveMember, hourly: 600, large: true, schema: REQUEST.rosterChange },
  'PATCH /members/:id': { handle: changeMember, hourly: 600, large: true, schema: REQUEST.rosterChange },
  'PUT /role-access': { handle: changeAccess, hourly: 600, large: true, schema: REQUEST.rosterChange },
  'GET /members': { handle: listMembers },
  'DELETE /members/:id': { handle: declineMember },
  'POST /invites': { handle: createInvite, hourly: 60 },
  'POST /join': { handle: join, hourly: 20, needs: 'account', schema: REQUEST.join },
  'POST /join/confirm': { handle: confirmJoin, hourly: 60, needs: 'account', schema: REQUEST.confirmJoin },
  'DELETE /join': { handle: withdraw, needs: 'account' },
  'POST /grants': { handle: supplyGrants, large: true, schema: REQUEST.grants },
  'POST /grants/reject': { handle: rejectGrants, large: true, schema: REQUEST.rejectGrants },
  'POST /subscription/verify': { handle: verifyPurchase, hourly: 60, schema: REQUEST.receipt },

  'GET /sync': { handle: pull, schema: REQUEST.pull },
  'POST /sync': { handle: push, large: true, schema: REQUEST.push },

  'PUT /attachments/:id': { handle: putBlob },
  'GET /attachments/:id': { handle: getBlob },
  'POST /attachments/:id/check': { handle: checkBlob, hourly: 600 },
};

export { ROUTES };
