import { FRAME, readFrames, readHeader, unwrapKey } from './frames.js';
import { toText } from '../../../protocol/bytes.js';
import { VaultError } from '../VaultError.js';

const WITHOUT_IDENTITY = ['needs-phrase', 'new'];

// Reads the header alone, so a file of another kind is refused at once and before a phrase is typed.
const inspectBackup = async (vault, source) => {
  const header = await readHeader(vault.cipher, source);
  const isOwn =
    !WITHOUT_IDENTITY.includes(vault.getState().stage) &&
    (await unwrapKey(vault.cipher, await vault.backupKey(), header));

  return { needsPhrase: !isOwn };
};

// `source` is `{ size, read(offset, length) }`. It is read twice: nothing is stored until all of it has proved whole.
const restoreBackup = async (vault, source, { onProgress, phrase } = {}) => {
  if (phrase?.trim() === '') throw new VaultError('bad-phrase', { count: 0 });

  const { cipher } = vault;
  const header = await readHeader(cipher, source);
  const key = await unwrapKey(cipher, await vault.backupKey(phrase), header);
  if (!key) throw new VaultError('other-phrase');

  const backup = { cipher, header, key, source };
  const copy = {};

  await readFrames(backup, (type, bytes, fraction) => {
    for (const [name, value] of type === FRAME.copy ? Object.entries(JSON.parse(toText(bytes))) : []) {
      copy[name] = copy[name]?.concat(value) ?? value;
    }
    onProgress?.(fraction / 2);
  });

  // Files go first, so that no record is ever without its file. The engine sweeps away those that nothing claims.
  await readFrames(backup, async (type, bytes, fraction) => {
    if (type === FRAME.file) await vault.keepSealedFile(bytes);
    onProgress?.((1 + fraction) / 2);
  });
  await vault.importCopy(copy, phrase);
};

export { inspectBackup, restoreBackup };
