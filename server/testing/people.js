import nacl from 'tweetnacl';

import { randomBytes } from 'node:crypto';

import { API_VERSION, HEADER } from '../../protocol/api.js';
import { toBase64 } from '../../protocol/bytes.js';
import { memberIdOf } from '../../protocol/roster.js';
import { sign, STATEMENT } from '../../protocol/signing.js';
import { randomHex } from '../secrets.js';

const newId = () => randomHex(16);
const randomBase64 = (bytes) => randomBytes(bytes).toString('base64');

// Someone who calls the API directly, with no engine. `server` is `{ url, fetch, codeFor }`.
const createPerson = (server, name = 'Sam') => {
  const { publicKey, secretKey } = nacl.sign.keyPair();
  const keys = { signKey: toBase64(publicKey), boxKey: randomBase64(32) };

  const person = {
    device: { id: newId(), name: 'Phone' },
    email: `${newId()}@example.org`,
    id: memberIdOf(keys.signKey),
    keys,
    name,
    server,
    sign: (statement) => sign(secretKey, statement),

    // Gives the answer's fields, with `status`; a blob comes as `bytes`.
    async call(route, body, { headers, ...options } = {}) {
      const [method, path] = route.split(' ');
      const isBlob = ArrayBuffer.isView(body);
      const response = await (this.server.fetch ?? fetch)(this.server.url + path, {
        method,
        headers: {
          [HEADER.version]: String(API_VERSION),
          ...(this.token && { authorization: `Bearer ${this.token}` }),
          ...(this.household && { [HEADER.household]: this.household }),
          ...(body !== undefined && { 'content-type': isBlob ? 'application/octet-stream' : 'application/json' }),
          ...headers,
        },
        body: isBlob ? body : JSON.stringify(body),
        ...options,
      });
      const bytes = Buffer.from(await response.arrayBuffer());
      const isJson = response.headers.get('content-type').includes('json');

      return { ...(isJson ? JSON.parse(bytes) : { bytes }), status: response.status };
    },

    async must(route, ...rest) {
      const { status, ...answer } = await this.call(route, ...rest);
      if (status !== 200) throw new Error(`${route} answered ${status} ${JSON.stringify(answer)}`);

      return answer;
    },

    async verifyEmail() {
      await this.must('POST /auth/code', { email: this.email });

      const code = (await this.server.codeFor?.(this.email)) ?? '000000';
      const answer = await this.must('POST /auth/verify', { email: this.email, code });
      this.token = answer.token;

      return answer;
    },

    keyProof(origin = this.server.url) {
      const signature = this.sign(STATEMENT.session(this.token, origin));

      return { ...keys, device: this.device, name, origin, signature };
    },

    async signIn() {
      await this.verifyEmail();
      await this.must('POST /auth/key', this.keyProof());

      return this;
    },

    pull(query) {
      return this.call(`GET /sync?${new URLSearchParams({ since: 0, ...query })}`);
    },

    async pullAll() {
      const records = [];
      let page = { cursor: 0, more: true };

      while (page.more) {
        page = await this.must(`GET /sync?since=${page.cursor}`);
        records.push(...page.records);
      }

      return { ...page, records };
    },

    // Sends one operation that is exempt from the plan.
    async force(...writes) {
      return (await this.must('POST /sync', { operations: [{ exempt: true, writes }] })).results[0];
    },

    // Sends one operation and gives its result.
    async write(...writes) {
      return (await this.must('POST /sync', { operations: [{ writes }] })).results[0];
    },
  };

  return person;
};

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

export { createPerson, newId, randomBase64, times };
