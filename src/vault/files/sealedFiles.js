import { fromBase64, toBase64, toBytes, toHex } from '../../../protocol/bytes.js';
import { LIMITS } from '../../../protocol/limits.js';
import { commitMeta } from '../storage/commit.js';
import { VaultError } from '../VaultError.js';

// A file is stored encrypted, under the hash of those encrypted bytes. Its record holds the hash and the file's key.
const ASSOCIATED = toBytes('household/v1/file');

const hashFile = async ({ cipher }, sealed) => toHex(await cipher.sha256(sealed));

// Stores encrypted bytes, safe from the sweep for as long as the app runs or until a record names them.
const keepSealedFile = async (vault, sealed) => {
  const name = await hashFile(vault.ports, sealed);

  vault.keptFiles.add(name);
  await vault.ports.files.write(name, sealed);
  vault.files.add(name);

  return name;
};

const removeFile = async (vault, name) => {
  vault.files.delete(name);
  await vault.ports.files.remove(name);
};

const stageFile = async (vault, bytes) => {
  if (bytes.length === 0) throw new VaultError('invalid');
  if (bytes.length > LIMITS.fileBytes) throw new VaultError('too-large');

  const { cipher } = vault.ports;
  const key = cipher.randomBytes(32);
  const sealed = await cipher.seal(await cipher.importKey(key), bytes, ASSOCIATED);
  const sha256 = await keepSealedFile(vault, sealed);

  await commitMeta(vault, ({ staged }) => ({ staged: [...staged, sha256] }));
  vault.keptFiles.delete(sha256);

  return { blob: { sha256, size: sealed.length }, fileKey: toBase64(key) };
};

const unstageFile = async (vault, { blob }) => {
  await commitMeta(vault, ({ staged }) => {
    vault.status.sweepDue = true;

    return { staged: staged.filter((name) => name !== blob.sha256) };
  });
};

const openFile = async ({ ports: { cipher, files } }, { blob, fileKey }) =>
  cipher.open(await cipher.importKey(fromBase64(fileKey)), await files.read(blob.sha256), ASSOCIATED);

// Removes a stored file whose bytes are not the ones that its name promises, and gives true if it did.
const dropIfDamaged = async (vault, name) => {
  const damaged = (await hashFile(vault.ports, await vault.ports.files.read(name))) !== name;
  if (damaged) await removeFile(vault, name);

  return damaged;
};

// Forgets a file that has vanished from the disk, so that it is fetched again, and gives true if it did.
const forgetIfLost = async (vault, name) => {
  const lost = !(await vault.ports.files.list()).includes(name);
  if (lost) vault.files.delete(name);

  return lost;
};

// Every file that a row, a waiting step or a draft names.
const namedFiles = (vault) => {
  const names = new Set(vault.meta.staged);
  vault.held.forEach((rows) => rows.forEach(({ blob }) => blob && names.add(blob.sha256)));
  vault.queues.forEach((steps) =>
    steps.forEach(({ copy, file }) => (copy ?? file)?.blob && names.add((copy ?? file).blob.sha256)),
  );

  return names;
};

// Absence proves nothing while a pull is unfinished, so nothing is swept then.
const sweepFiles = (vault) =>
  vault.exclusive(async () => {
    if (!vault.identity || !vault.status.sweepDue || vault.meta.sync.behind) return;

    const named = namedFiles(vault);
    for (const name of [...vault.files]) {
      if (named.has(name)) vault.keptFiles.delete(name);
      else if (!vault.keptFiles.has(name)) await removeFile(vault, name);
    }
    vault.status.sweepDue = false;
  });

export { dropIfDamaged, forgetIfLost, keepSealedFile, namedFiles, openFile, stageFile, sweepFiles, unstageFile };
