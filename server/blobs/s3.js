import { AwsV4Signer } from 'aws4fetch';

import http from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

const IDLE_MS = 60000;

// Node's own client is used because it streams a body with backpressure, and so holds little of it.
const send = (url, options, chunks) =>
  new Promise((resolve, reject) => {
    const request = (url.protocol === 'https:' ? https : http).request(url, { ...options, timeout: IDLE_MS }, resolve);

    request.on('error', reject).on('timeout', () => request.destroy(new Error('The S3 store did not answer.')));
    pipeline(chunks, request).catch(reject);
  });

const errorCodeOf = async (response) => /<Code>(\w+)<\/Code>/.exec(await text(response))?.[1];
const failure = ({ statusCode }, code = '') => new Error(`The S3 store answered ${statusCode} ${code}`.trim());

const finish = async (response) => {
  const code = await errorCodeOf(response);
  if (response.statusCode >= 300) throw failure(response, code);
};

// `s3Url` is `https://KEY:SECRET@host/bucket`. The bucket is created if it is not there.
const openS3Store = async ({ s3Region, s3Url }) => {
  const { origin, password, pathname, username } = new URL(s3Url);
  const credentials = { accessKeyId: decodeURIComponent(username), secretAccessKey: decodeURIComponent(password) };

  const call = async (method, path, chunks = [], size = 0) => {
    const address = origin + pathname + path;
    const signer = new AwsV4Signer({ ...credentials, method, region: s3Region, service: 's3', url: address });
    const { headers, url } = await signer.sign();

    return send(url, { headers: { ...Object.fromEntries(headers), 'content-length': size }, method }, chunks);
  };

  const bucket = await call('HEAD', '');
  await finish(bucket.statusCode === 404 ? bucket.resume() && (await call('PUT', '')) : bucket);

  return {
    put: async (name, chunks, size) => finish(await call('PUT', `/${name}`, chunks, size)),
    open: async (name) => {
      const response = await call('GET', `/${name}`);
      if (response.statusCode === 200) return { body: response, size: Number(response.headers['content-length']) };

      const code = await errorCodeOf(response);
      if (code !== 'NoSuchKey') throw failure(response, code);

      return undefined;
    },
    remove: async (name) => finish(await call('DELETE', `/${name}`)),
  };
};

export { openS3Store };
