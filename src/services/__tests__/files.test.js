import { Paths } from 'expo-file-system';

import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { HEADER } from '../../../protocol/api';
import { phone } from '../../../test/phone';
import { files } from '../files';

const BYTES = Uint8Array.of(1, 2, 3, 0);
const API = { [HEADER.version]: '1' };

let answer;
const server = createServer((request, response) => answer(request, response));
const request = (more) => ({ url: `http://127.0.0.1:${server.address().port}`, headers: { who: 'me' }, ...more });

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

afterEach(async () => {
  phone.diskFull = false;
  await Promise.all((await files.list()).map(files.remove));

  expect(Paths.cache.list()).toEqual([]);
});

test('files are written, listed, read and removed', async () => {
  await files.write('a', BYTES);

  expect(await files.list()).toEqual(['a']);
  expect(await files.read('a')).toEqual(BYTES);

  await files.remove('a');
  await files.remove('a');

  await expect(files.read('a')).rejects.toBeDefined();
});

test('a full disk is named, and leaves the old file whole', async () => {
  await files.write('a', BYTES);
  phone.diskFull = true;

  await expect(files.write('a', Uint8Array.of(9, 9))).rejects.toMatchObject({ reason: 'disk-full' });
  expect(await files.read('a')).toEqual(BYTES);
});

test('an upload puts the bytes, and a 200 from a proxy does not count', async () => {
  const onProgress = jest.fn();
  let received;
  answer = async (incoming, response) => {
    received = { method: incoming.method, ...incoming.headers, body: [...(await buffer(incoming))] };
    response.writeHead(200, API).end('{}');
  };
  await files.write('a', BYTES);

  expect(await files.upload('a', request({ onProgress }))).toEqual({ status: 200 });
  expect(received).toMatchObject({ method: 'PUT', who: 'me', 'content-type': 'application/octet-stream' });
  expect(received.body).toEqual([...BYTES]);
  expect(onProgress).toHaveBeenLastCalledWith(1);

  answer = (_, response) => response.end('<html>Welcome to the hotel</html>');

  await expect(files.upload('a', request())).rejects.toMatchObject({ reason: 'offline' });
});

test('a download is kept only if it is complete', async () => {
  answer = (_, response) => response.writeHead(404, API).end('{}');
  expect(await files.download('a', request())).toEqual({ status: 404 });

  answer = (_, response) => response.writeHead(200, { 'content-length': 99 }).write(BYTES, () => response.destroy());
  await expect(files.download('a', request())).rejects.toBeDefined();

  const cancellation = new AbortController();
  answer = () => cancellation.abort();
  await expect(files.download('a', request({ signal: cancellation.signal }))).rejects.toMatchObject({
    name: 'AbortError',
  });
  expect(await files.list()).toEqual([]);

  answer = (_, response) => response.writeHead(200, API).end(BYTES);
  expect(await files.download('a', request())).toEqual({ status: 200 });
  expect(await files.read('a')).toEqual(BYTES);
});
