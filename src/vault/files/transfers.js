import { dropIfDamaged, forgetIfLost, openFile, sweepFiles } from './sealedFiles.js';
import { attachmentsOf, isUrgent, transfersOf } from './states.js';
import { publish } from '../state.js';
import { abortable, addressOf, request } from '../sync/request.js';
import { isConnected } from '../sync/rounds.js';
import { VaultError } from '../VaultError.js';

const STALL_MS = 60000;
const PROGRESS_STEPS = 50;
// Every other file would fail in the same way.
const STOPPING = ['disk-full', 'offline'];

const transfer = async (vault, { blob, id }, direction) => {
  const { full, moving } = vault.status.traffic;
  const address = addressOf(vault, `/attachments/${id}`);
  if (direction === 'upload') address.headers['content-type'] = 'application/octet-stream';

  const report = (fraction) => {
    const progress = Math.floor(fraction * PROGRESS_STEPS) / PROGRESS_STEPS;
    if (moving.get(id)?.progress === progress) return;

    moving.set(id, { progress, state: `${direction}ing` });
    publish(vault);
  };

  full.delete(id);
  report(0);
  try {
    const { status } = await abortable(vault, STALL_MS, ({ signal }, alive) =>
      vault.ports.files[direction](blob.sha256, {
        ...address,
        onProgress: (fraction) => {
          // A phone can report progress after the end.
          if (!moving.has(id)) return;
          alive();
          report(fraction);
        },
        signal,
      }),
    );

    return status;
  } catch (error) {
    if (error.reason === 'disk-full') full.add(id);
    if (direction === 'upload' && (await forgetIfLost(vault, blob.sha256))) throw new VaultError('damaged');

    throw new VaultError(full.has(id) ? 'disk-full' : 'offline');
  }
};

const finish = (vault, { id }) => {
  vault.status.traffic.moving.delete(id);
  publish(vault);
};

const fetchFile = async (vault, attachment) => {
  const { blob, id } = attachment;
  const status = await transfer(vault, attachment, 'download');
  if (status !== 200) throw new VaultError(status === 404 ? 'not-found' : 'unavailable');

  if (await dropIfDamaged(vault, blob.sha256)) {
    // The server discards its copy if that is the bad one, and a device that holds the file supplies it again.
    await request(vault, 'POST', `/attachments/${id}/check`);
    throw new VaultError('damaged');
  }
  vault.files.add(blob.sha256);
  // Its record may have been purged while it was on its way.
  if (!vault.shown.has(id)) vault.status.sweepDue = true;
};

// Someone who opens a file joins the download that is already running.
const download = (vault, attachment) => {
  const name = attachment.blob.sha256;
  if (!vault.downloads.has(name))
    vault.downloads.set(
      name,
      fetchFile(vault, attachment).finally(() => {
        vault.downloads.delete(name);
        finish(vault, attachment);
      }),
    );

  return vault.downloads.get(name);
};

const upload = async (vault, attachment) => {
  try {
    const status = await transfer(vault, attachment, 'upload');
    if (status === 400 && (await dropIfDamaged(vault, attachment.blob.sha256))) throw new VaultError('damaged');
    if (status !== 200) throw new VaultError('unavailable');

    vault.status.traffic.uploaded.set(attachment.id, vault.meta.sync.missingBlobs);
  } finally {
    finish(vault, attachment);
  }
};

// Uploads go before downloads, and urgent files before others. A file that keeps failing goes to the back.
const nextTransfer = (vault, tried, downloads) => {
  const { failures } = vault.status.traffic;
  const transfers = transfersOf(vault);
  const isUpload = ({ id }) => transfers[id].state === 'unsent';
  const order = (attachment) =>
    4 * (failures.get(attachment.id) ?? 0) + (isUpload(attachment) ? 0 : 2) + (isUrgent(vault, attachment) ? 0 : 1);
  const [next] = attachmentsOf(vault)
    .filter(({ id }) => ['disk-full', 'downloading', 'queued', 'unsent'].includes(transfers[id]?.state))
    .filter(({ id }) => vault.held.has(id) && !tried.has(id) && (downloads || isUpload({ id })))
    .sort((a, b) => order(a) - order(b));

  return next && { id: next.id, run: () => (isUpload(next) ? upload : download)(vault, next) };
};

// `everything` lifts the Wi-Fi rule for this run, and `asked` for that one attachment.
const transferAll = (vault, { asked, downloads = true, everything = false } = {}) => {
  if (asked) vault.status.traffic.asked.add(asked);

  return vault.transferring(async () => {
    const tried = new Set();
    let failure;

    for (;;) {
      // Asked before each file, since the phone can leave Wi-Fi half way through.
      vault.status.traffic.metered = !everything && vault.attachments.size > 0 && (await vault.ports.isMetered());
      await sweepFiles(vault);
      publish(vault);

      const next = nextTransfer(vault, tried, downloads);
      if (!next || !isConnected(vault) || STOPPING.includes(failure?.reason)) break;

      tried.add(next.id);
      await next.run().catch((error) => {
        const { failures } = vault.status.traffic;
        failures.set(next.id, (failures.get(next.id) ?? 0) + 1);
        failure = error;
      });
    }
    if (failure) throw failure;
  });
};

// `file` is an attachment's id, or a staged file.
const readFile = async (vault, file) => {
  const attachment = typeof file === 'string' ? vault.shown.get(file) : file;
  if (!attachment?.fileKey) throw new VaultError('not-found');

  const name = attachment.blob.sha256;
  const wasHere = vault.files.has(name);
  if (wasHere) {
    const bytes = await openFile(vault, attachment).catch(() => undefined);
    if (bytes) return bytes;

    const gone = (await forgetIfLost(vault, name)) || (await dropIfDamaged(vault, name));
    if (!gone) throw new VaultError('damaged');
    publish(vault);
    vault.onChange?.();
  }

  if (!attachment.id || !isConnected(vault)) throw new VaultError(wasHere ? 'damaged' : 'not-found');
  await download(vault, attachment).catch((error) => {
    throw wasHere ? new VaultError('damaged') : error;
  });

  return openFile(vault, attachment).catch(() => Promise.reject(new VaultError('damaged')));
};

export { readFile, transferAll };
