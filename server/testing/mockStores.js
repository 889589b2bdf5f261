import Fastify from 'fastify';

import { execFileSync } from 'node:child_process';
import { generateKeyPairSync, sign, verify, X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const APP = 'org.example.household';
const PEM = {
  privateKeyEncoding: { format: 'pem', type: 'pkcs8' },
  publicKeyEncoding: { format: 'pem', type: 'spki' },
};
const JWS_SIGNATURE = { dsaEncoding: 'ieee-p1363' };

// Root, intermediate and leaf, with the two extensions that Apple's verifier looks for.
const createAppleSigner = () => {
  const cwd = mkdtempSync(join(tmpdir(), 'household-ca-'));
  writeFileSync(join(cwd, 'empty.cnf'), '[req]\ndistinguished_name=name\n[name]\n');

  const issue = (name, issuer, ...extensions) => {
    const command = `req -x509 -config empty.cnf -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2 -subj /CN=${name} -keyout ${name}.key -out ${name}.pem`;
    const parent = issuer ? ['-CA', `${issuer}.pem`, '-CAkey', `${issuer}.key`] : [];
    execFileSync('openssl', [...command.split(' '), ...parent, ...extensions.flatMap((text) => ['-addext', text])], {
      cwd,
      stdio: 'pipe',
    });

    return new X509Certificate(readFileSync(join(cwd, `${name}.pem`))).raw;
  };

  const root = issue('root', undefined, 'basicConstraints=CA:TRUE');
  const middle = issue('middle', 'root', 'basicConstraints=CA:TRUE', '1.2.840.113635.100.6.2.1=ASN1:NULL');
  const leaf = issue('leaf', 'middle', '1.2.840.113635.100.6.11.1=ASN1:NULL');
  const key = readFileSync(join(cwd, 'leaf.key'));
  rmSync(cwd, { recursive: true });

  const signJws = (fields) => {
    const header = { alg: 'ES256', x5c: [leaf, middle, root].map((der) => der.toString('base64')) };
    const payload = { bundleId: APP, environment: 'Sandbox', signedDate: Date.now(), ...fields };
    const text = [header, payload].map((part) => Buffer.from(JSON.stringify(part)).toString('base64url')).join('.');

    return `${text}.${sign('sha256', Buffer.from(text), { ...JWS_SIGNATURE, key }).toString('base64url')}`;
  };

  return { root, signJws };
};

const claimsOf = (jwt, key) => {
  const [header, payload, signature] = jwt.split('.');
  const isSigned = verify(
    'sha256',
    Buffer.from(`${header}.${payload}`),
    { ...JWS_SIGNATURE, key },
    Buffer.from(signature, 'base64url'),
  );

  return isSigned ? JSON.parse(Buffer.from(payload, 'base64url')) : {};
};

// The App Store Server API's Get All Subscription Statuses, and Google's token exchange and purchases.subscriptionsv2.get,
// on loopback. `send` takes a request for a store's real address to this mock.
const startMockStores = async () => {
  const { root, signJws } = createAppleSigner();
  const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256', ...PEM });
  const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048, ...PEM });
  const state = { apple: new Map(), down: false, google: new Map() };
  const app = Fastify({ forceCloseConnections: true });

  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_, text) => new URLSearchParams(text),
  );
  app.addHook('onRequest', async (_, reply) => state.down && reply.code(503).send({}));

  app.get('/api.storekit-sandbox.apple.com/inApps/v1/subscriptions/:id', async ({ headers, params: { id } }, reply) => {
    const { aud, bid } = claimsOf(headers.authorization.slice('Bearer '.length), appleKeys.publicKey);
    if (aud !== 'appstoreconnect-v1' || bid !== APP) return reply.code(401).send();
    if (!state.apple.has(id))
      return reply.code(404).send({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });

    const { gracePeriodExpiresDate, status, ...transaction } = state.apple.get(id);
    const latest = {
      originalTransactionId: id,
      signedRenewalInfo: signJws({ gracePeriodExpiresDate, originalTransactionId: id }),
      signedTransactionInfo: signJws({ ...transaction, originalTransactionId: id }),
      status,
    };

    return {
      bundleId: APP,
      data: [{ lastTransactions: [latest], subscriptionGroupIdentifier: '1' }],
      environment: 'Sandbox',
    };
  });

  app.post('/oauth2.googleapis.com/token', async ({ body }, reply) =>
    claimsOf(body.get('assertion'), googleKeys.publicKey).scope === 'https://www.googleapis.com/auth/androidpublisher'
      ? { access_token: 'granted', expires_in: 3600, token_type: 'Bearer' }
      : reply.code(400).send({ error: 'invalid_grant' }),
  );

  const purchases = `/androidpublisher.googleapis.com/androidpublisher/v3/applications/${APP}/purchases`;
  app.get(`${purchases}/subscriptionsv2/tokens/:token`, async ({ headers, params: { token } }, reply) => {
    if (headers.authorization !== 'Bearer granted') return reply.code(401).send({ error: { code: 401 } });

    return state.google.get(token) ?? reply.code(400).send({ error: { code: 400, message: 'Invalid Value' } });
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    apple: {
      bundleId: APP,
      environment: 'Sandbox',
      issuerId: 'issuer',
      key: appleKeys.privateKey,
      keyId: 'key',
      onlineChecks: false,
      roots: [root],
    },
    close: () => app.close(),
    google: { email: 'billing@example.org', key: googleKeys.privateKey, packageName: APP },
    send: (address, options) => fetch(`${url}/${String(address).slice('https://'.length)}`, options),
    signJws,
    state,
  };
};

export { createAppleSigner, startMockStores };
