import { browserStore } from './modules/browserStore';
import { rethrowDiskFull } from './modules/diskFull';
import { failure } from '../modules/failure';
import { apiAnswer, uploadHeaders } from './modules/uploads';

// As blobs, which a browser stores, sends and receives without copying them on the main thread.
const stored = browserStore('attachments');

const write = (name, content) => stored.put(name, new Blob([content])).catch(rethrowDiskFull);

const find = async (name) => {
  const file = await stored.get(name);
  if (!file) throw failure('not-found');

  return file;
};

// A stored file is a blob or plain bytes.
const read = async (name) => new Uint8Array(await new Blob([await find(name)]).arrayBuffer());

// XMLHttpRequest, because fetch cannot report an upload's progress.
const transfer = (method, { url, headers, signal, onProgress }, body) =>
  new Promise((resolve, reject) => {
    signal?.throwIfAborted();

    const request = new XMLHttpRequest();
    const abort = () => request.abort();

    request.open(method, url);
    request.responseType = 'blob';
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));

    (body ? request.upload : request).onprogress = ({ loaded, total }) => total > 0 && onProgress?.(loaded / total);
    request.onload = () => resolve(request);
    request.onerror = () => reject(failure('offline'));
    request.onabort = () => reject(signal?.reason ?? failure('offline'));
    request.onloadend = () => signal?.removeEventListener('abort', abort);
    signal?.addEventListener('abort', abort);

    request.send(body);
  });

const answerOf = (request) => apiAnswer(request.status, request.getAllResponseHeaders().match(/^[^:\s]+/gm) ?? []);

const upload = async (name, request) =>
  answerOf(await transfer('PUT', { ...request, headers: uploadHeaders(request.headers) }, await find(name)));

const download = async (name, request) => {
  const finished = await transfer('GET', request);
  const answer = answerOf(finished);
  if (answer.status === 200) await write(name, finished.response);

  return answer;
};

const files = { write, read, remove: stored.remove, list: stored.keys, upload, download };

export { files };
