import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { dropBlobs, removeLitter } from './litter.js';
import { verified } from './verified.js';
import { DAY_MS, LIMITS } from '../../protocol/limits.js';
import { canSee } from '../../protocol/roster.js';
import { readAsMember } from '../households/access.js';
import { changeAsMember, changeHousehold } from '../households/change.js';
import { insist, Refusal } from '../Refusal.js';
import { randomHex } from '../secrets.js';

const findAttachment = async (db, head, { household, id, member }) => {
  const row = await db
    .selectFrom('records')
    .leftJoin('blobs', (join) => join.onRef('blobs.household', '=', 'records.household').onRef('hash', '=', 'blobHash'))
    .select(['category', 'blobHash', 'blobSize', 'name'])
    .where('records.household', '=', household)
    .where('id', '=', id)
    .where('state', 'in', ['live', 'trashed'])
    .executeTakeFirst();
  insist(row?.blobHash && canSee(head, member, row.category), 'not-found');

  return row;
};

const readAttachment = async (context, call) =>
  findAttachment(context.db, (await readAsMember(context, call)).head, call);

const discard = (context, { household }, name) =>
  changeHousehold(context, household, async (change) => {
    if (await dropBlobs(change, (where) => where('name', '=', name))) change.nextSeq();
  });

const adopt = (context, call, { blobHash }, name) =>
  changeAsMember(context, call, async ({ db, head, household, nextSeq }) => {
    const row = await findAttachment(db, head, call);
    insist(row.blobHash === blobHash, 'bad-blob');
    if (row.name) return false;

    await db.insertInto('blobs').values({ hash: blobHash, household: household.id, name }).execute();
    await db.deleteFrom('litter').where('name', '=', name).execute();
    nextSeq();

    return true;
  });

// Each upload gets a name of its own, which is litter until the whole file is stored and its row commits.
const putBlob = async (context, call) => {
  const { body, headers } = call.request;
  const row = await readAttachment(context, call);
  const declared = Number(headers['content-length'] ?? row.blobSize);

  insist(declared <= LIMITS.blobBytes, 'too-large');
  insist(body?.iterator, 'invalid', { message: 'Send the blob as application/octet-stream.' });
  insist(declared === row.blobSize, 'bad-blob');

  const name = randomHex(16);
  await context.db
    .insertInto('litter')
    .values({ dueAt: context.now() + DAY_MS, name })
    .execute();

  try {
    await context.blobs.put(name, verified(body.iterator({ destroyOnReturn: false }), row), row.blobSize);
  } catch (error) {
    // What is left of the body would otherwise block the connection's next request.
    body.resume();
    await removeLitter(context, [name]);
    throw error;
  }

  // If this fails, its commit may still have happened, so the file is left for the sweep to judge.
  if (!(await adopt(context, call, row, name))) await removeLitter(context, [name]);
};

const openBlob = async (context, call, { name }) => {
  const blob = name && (await context.blobs.open(name));
  if (name && !blob) await discard(context, call, name);

  return blob;
};

const getBlob = async (context, call) => {
  const blob = await openBlob(context, call, await readAttachment(context, call));
  insist(blob, 'not-found');

  call.reply.type('application/octet-stream').header('content-length', blob.size);

  return blob.body;
};

const checkBlob = async (context, call) => {
  const row = await readAttachment(context, call);
  const blob = await openBlob(context, call, row);
  if (!blob) return;

  try {
    await pipeline(verified(blob.body, row), new Writable({ write: (_chunk, _encoding, done) => done() }));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await discard(context, call, row.name);
  }
};

export { checkBlob, getBlob, putBlob };
