import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { append } from './modules/append';
import { rethrowDiskFull } from './modules/diskFull';
import { apiAnswer, uploadHeaders } from './modules/uploads';

// iOS's background session waits for a server without ever failing, and the engine does its own retries.
const SESSION = { sessionType: 'foreground' };

// Not the cache, which the system may empty: an attachment that has not been uploaded exists only here.
const folder = () => {
  const directory = new Directory(Paths.document, 'attachments');
  directory.create({ idempotent: true });

  return directory;
};

const fileNamed = (name) => new File(folder(), name);

const discard = (file) => {
  if (file.exists) file.delete();
};

// A file is filled in the cache and then moved, so a crash or a full disk never leaves half of one under its name.
const fillThenMove = async (name, fill) => {
  const { uri } = new File(Paths.cache, `${randomUUID()}.part`);

  try {
    await fill(new File(uri));
    await new File(uri).move(fileNamed(name), { overwrite: true });
  } catch (error) {
    discard(new File(uri));
    rethrowDiskFull(error);
  }
};

// On Android, a download that is cancelled between two reads never settles.
const untilAborted = (signal, transfer) =>
  new Promise((resolve, reject) => {
    const abort = () => reject(new DOMException('The download was cancelled', 'AbortError'));

    signal?.addEventListener('abort', abort);
    transfer.then(resolve, reject).finally(() => signal?.removeEventListener('abort', abort));
  });

const upload = async (name, { url, headers, signal, onProgress }) => {
  const answer = await fileNamed(name).upload(url, {
    ...SESSION,
    headers: uploadHeaders(headers),
    httpMethod: 'PUT',
    onProgress: ({ bytesSent, totalBytes }) => totalBytes > 0 && onProgress?.(bytesSent / totalBytes),
    signal,
  });

  return apiAnswer(answer.status, Object.keys(answer.headers));
};

const download = async (name, { url, headers, signal, onProgress }) => {
  const options = {
    ...SESSION,
    headers,
    onProgress: ({ bytesWritten, totalBytes }) => totalBytes > 0 && onProgress?.(bytesWritten / totalBytes),
    signal,
  };

  try {
    await fillThenMove(name, (file) =>
      untilAborted(signal, File.createDownloadTask(url, file, options).downloadAsync()),
    );

    return { status: 200 };
  } catch (error) {
    // Both platforms give a refusal's status only in the message.
    const [, status] = /HTTP (\d{3})/.exec(error.message) ?? [];
    if (!status) throw error;

    return { status: Number(status) };
  }
};

const write = (name, bytes) =>
  fillThenMove(name, (file) => {
    file.create();
    append(file, bytes);
  });

const files = {
  write,
  read: async (name) => fileNamed(name).bytes(),
  remove: async (name) => discard(fileNamed(name)),
  list: async () =>
    folder()
      .list()
      .map(({ name }) => name),
  upload,
  download,
};

export { files };
