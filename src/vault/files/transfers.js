import { dropIfDamaged, openFile, sweepFiles } from './sealedFiles.js';
import { MB, SEAL_OVERHEAD } from '../../../protocol/limits.js';
import { headOf } from '../context.js';
import { publish } from '../state.js';
import { abortable, addressOf, request } from '../sync/request.js';
import { isConnected } from '../sync/rounds.js';
import { VaultError } from '../VaultError.js';

const METERED_BYTES = 5 * MB + SEAL_OVERHEAD;
const STALL_MS = 60000;

// Attachments are listed again only when one of them has changed.
const attachmentsOf = (vault) => {
  vault.attachments ??= Object.values(vault.records).filter(({ blob, locked }) => blob && !locked);

  return vault.attachments;
};

const isUrgent = (vault, { category, parent }) =>
  vault.records[parent]?.pinned || headOf(vault).categories[category]?.kind === 'emergency_medical';

// What an attachment is waiting for, or undefined if it is everywhere that it should be.
const stateOf = (vault, attachment, metered) => {
  const { blob, id } = attachment;
  const { enabled, missingBlobs } = vault.meta.sync;
  const here = vault.files.has(blob.sha256);
  const there = enabled && vault.held.has(id) && !missingBlobs.includes(id);

  if (here && (there || !enabled)) return undefined;
  if (!here && !there) return 'waiting';
  if (metered && blob.size > METERED_BYTES && !isUrgent(vault, attachment)) return 'wifi';

  return here ? 'unsent' : 'queued';
};

const show = (vault, id, transfer) => {
  const { [id]: shown, ...others } = vault.status.transfers;
  vault.status.transfers = transfer ? { ...others, [id]: transfer } : others;
  publish(vault);
};

const transfer = async (vault, { blob, id }, direction) => {
  const state = `${direction}ing`;
  const address = addressOf(vault, `/attachments/${id}`);
  if (direction === 'upload') address.headers['content-type'] = 'application/octet-stream';

  show(vault, id, { progress: 0, state });
  try {
    const { status } = await abortable(vault, STALL_MS, ({ signal }, alive) =>
      vault.ports.files[direction](blob.sha256, {
        ...address,
        onProgress: (progress) => {
          alive();
          show(vault, id, { progress: Math.floor(progress * 50) / 50, state });
        },
        signal,
      }),
    );
    show(vault, id, status === 200 ? undefined : { progress: 0, state: direction === 'upload' ? 'unsent' : 'queued' });

    return status;
  } catch (error) {
    const full = error.reason === 'disk-full';
    show(vault, id, { progress: 0, state: full ? 'disk-full' : direction === 'upload' ? 'unsent' : 'queued' });
    throw new VaultError(full ? 'disk-full' : 'offline');
  }
};

const fetchFile = async (vault, attachment) => {
  const { blob, id } = attachment;
  const status = await transfer(vault, attachment, 'download');
  if (status !== 200) throw new VaultError(status === 404 ? 'not-found' : 'offline');

  if (await dropIfDamaged(vault, blob.sha256)) {
    show(vault, id, { progress: 0, state: 'queued' });
    // The server discards its copy if that is the bad one, and a device that holds the file supplies it again.
    await request(vault, 'POST', `/attachments/${id}/check`);
    throw new VaultError('damaged');
  }
  vault.files.add(blob.sha256);
};

// Someone who opens a file joins the download that is already running.
const download = (vault, attachment) => {
  const name = attachment.blob.sha256;
  if (!vault.downloads.has(name))
    vault.downloads.set(
      name,
      fetchFile(vault, attachment).finally(() => vault.downloads.delete(name)),
    );

  return vault.downloads.get(name);
};

// Only a pull clears `missingBlobs`: a status alone could be a proxy's.
const upload = async (vault, attachment) => {
  const status = await transfer(vault, attachment, 'upload');
  if (status === 400) await dropIfDamaged(vault, attachment.blob.sha256);
  if (status !== 200) throw new VaultError(status === 413 ? 'storage' : 'offline');

  vault.status.uploaded = { ...vault.status.uploaded, [attachment.id]: vault.meta.sync.missingBlobs };
};

const showStates = (vault, metered) => {
  const { transfers, uploaded = {} } = vault.status;
  const states = attachmentsOf(vault)
    .filter(({ id }) => uploaded[id] !== vault.meta.sync.missingBlobs)
    .map((attachment) => [attachment, stateOf(vault, attachment, metered)])
    .filter(([, state]) => state);
  const isBusy = ({ blob, id }, state) =>
    state === 'queued' && (vault.downloads.has(blob.sha256) || transfers[id]?.state === 'disk-full');

  vault.status.transfers = Object.fromEntries(
    states.map(([attachment, state]) => [
      attachment.id,
      (isBusy(attachment, state) && transfers[attachment.id]) || { progress: 0, state },
    ]),
  );
  publish(vault);

  return states;
};

// Uploads, then downloads, urgent files first. One file that fails does not stop the others.
const transferAll = (vault, { everything = false } = {}) =>
  vault.transferring(async () => {
    const metered = !everything && attachmentsOf(vault).length > 0 && (await vault.ports.isMetered());
    const order = ([attachment, state]) => (state === 'unsent' ? 0 : 2) + (isUrgent(vault, attachment) ? 0 : 1);
    const tried = new Set();
    let failure;

    for (;;) {
      const [next] = showStates(vault, metered)
        .filter(([{ id }, state]) => (state === 'unsent' || state === 'queued') && vault.held.has(id) && !tried.has(id))
        .sort((a, b) => order(a) - order(b));
      await sweepFiles(vault);
      if (!next || !isConnected(vault) || failure?.reason === 'offline') break;

      tried.add(next[0].id);
      await (next[1] === 'unsent' ? upload : download)(vault, next[0]).catch((error) => (failure = error));
    }
    if (failure) throw failure;
  });

// `file` is an attachment's id, or a staged file.
const readFile = async (vault, file) => {
  const attachment = typeof file === 'string' ? vault.records[file] : file;
  if (!attachment?.fileKey) throw new VaultError('not-found');

  const name = attachment.blob.sha256;
  let damaged = false;
  if (vault.files.has(name)) {
    const bytes = await openFile(vault, attachment).catch(() => undefined);
    if (bytes) return bytes;

    damaged = await dropIfDamaged(vault, name);
    if (!damaged) throw new VaultError('damaged');
    vault.onChange?.();
  }

  if (!attachment.id || !isConnected(vault)) throw new VaultError(damaged ? 'damaged' : 'not-found');
  await download(vault, attachment).catch((error) => {
    throw damaged ? new VaultError('damaged') : error;
  });

  return openFile(vault, attachment).catch(() => Promise.reject(new VaultError('damaged')));
};

export { attachmentsOf, readFile, transferAll };
