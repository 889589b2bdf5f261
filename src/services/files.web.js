import { browserStore } from './modules/browserStore';
import { rethrowDiskFull } from './modules/diskFull';
import { failure } from '../modules/failure';
import { apiAnswer, uploadHeaders } from './modules/uploads';

const stored = browserStore('attachments');

const write = (name, bytes) => stored.put(name, bytes).catch(rethrowDiskFull);

const read = async (name) => {
  const bytes = await stored.get(name);
  if (!bytes) throw failure('not-found');

  return bytes;
};

// XMLHttpRequest, because fetch cannot report an upload's progress.
const transfer = (method, { url, headers, signal, onProgress }, body) =>
  new Promise((resolve, reject) => {
    signal?.throwIfAborted();

    const request = new XMLHttpRequest();
    const abort = () => request.abort();

    request.open(method, url);
    request.responseType = 'arraybuffer';
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));

    (body ? request.upload : request).onprogress = ({ loaded, total }) => total > 0 && onProgress?.(loaded / total);
    request.onload = () => resolve(request);
    request.onerror = () => reject(failure('offline'));
    request.onabort = () => reject(signal?.reason ?? failure('offline'));
    request.onloadend = () => signal?.removeEventListener('abort', abort);
    signal?.addEventListener('abort', abort);

    // Plain bytes would be copied on the main thread.
    request.send(body && new Blob([body]));
  });

const answerOf = (request) => apiAnswer(request.status, request.getAllResponseHeaders().match(/^[^:\s]+/gm) ?? []);

const upload = async (name, request) =>
  answerOf(await transfer('PUT', { ...request, headers: uploadHeaders(request.headers) }, await read(name)));

const download = async (name, request) => {
  const finished = await transfer('GET', request);
  const answer = answerOf(finished);
  if (answer.status === 200) await write(name, new Uint8Array(finished.response));

  return answer;
};

const files = { write, read, remove: stored.remove, list: stored.keys, upload, download };

export { files };
