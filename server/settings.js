import * as z from 'zod/mini';

import { resolve } from 'node:path';

import { MB } from '../protocol/limits.js';

const whole = (min, max) =>
  z.pipe(z.pipe(z.string().check(z.regex(/^\d+$/)), z.transform(Number)), z.int().check(z.gte(min), z.lte(max)));
const commaList = (schema) =>
  z.pipe(
    z.transform((text) => text.split(',').map((part) => part.trim())),
    z.array(schema),
  );
const address = (protocol, isRight = () => true) =>
  z.pipe(z.url({ protocol }), z.string().check(z.refine((text) => isRight(new URL(text)))));

const isSecureOrigin = ({ hostname, href, origin, protocol }) =>
  href === `${origin}/` && (protocol === 'https:' || ['localhost', '127.0.0.1', '[::1]'].includes(hostname));
const namesBucket = ({ password, pathname, username }) => password && username && /^\/[a-z0-9.-]+$/.test(pathname);

// Each variable, its shape, and what to say when it has another. Values are never quoted back: some hold passwords.
const VARIABLES = {
  PORT: [whole(0, 65535), 'a port number'],
  PUBLIC_URL: [address(/^https?$/, isSecureOrigin), 'an https address with no path, such as https://vault.example.org'],
  TRUST_PROXY: [
    commaList(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])),
    'IP addresses or ranges, with commas between',
  ],
  SMTP_URL: [address(/^smtps?$/), 'an address such as smtps://user:password@mail.example.org'],
  MAIL_FROM: [z.string().check(z.includes('@')), 'an email address'],
  DATABASE_URL: [
    z.string().check(z.regex(/^postgres(ql)?:\/\//)),
    'an address such as postgres://user:password@host/name',
  ],
  S3_URL: [address(/^https?$/, namesBucket), 'an address such as https://key:secret@host/bucket'],
  STORAGE_MB: [whole(1, 2 ** 30), 'a whole number of megabytes'],
  APPLE_APP_ID: [whole(1, Number.MAX_SAFE_INTEGER), "the app's numeric Apple ID"],
  APPLE_ENVIRONMENT: [z.enum(['Production', 'Sandbox']), 'Production or Sandbox'],
};

// Each of these is set together with the rest of its group, or not at all.
const GROUPS = [
  ['APPLE_APP_ID', 'APPLE_BUNDLE_ID', 'APPLE_ISSUER_ID', 'APPLE_KEY_FILE', 'APPLE_KEY_ID', 'APPLE_ROOT_FILES'],
  ['GOOGLE_KEY_FILE', 'GOOGLE_PACKAGE_NAME'],
];

const check = (env) => {
  const values = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const problems = [];

  for (const [name, [schema, expected]] of Object.entries(VARIABLES).filter(([name]) => env[name])) {
    const { data, success } = schema.safeParse(env[name]);
    if (!success) problems.push(`${name} must be ${expected}.`);
    values[name] = data;
  }
  for (const group of GROUPS) {
    const given = group.find((name) => env[name]);
    const missing = group.filter((name) => !env[name]);
    if (given && missing.length) problems.push(`${given} needs ${missing.join(', ')}.`);
  }
  if (env.PUBLIC_URL && !env.SMTP_URL)
    problems.push('PUBLIC_URL needs SMTP_URL, since a public server prints no codes.');
  if (problems.length) throw new Error(problems.join('\n'));

  return values;
};

const readSettings = (env) => {
  const values = check(env);
  const { hostname = 'localhost', origin: publicUrl } = values.PUBLIC_URL ? new URL(values.PUBLIC_URL) : {};

  return {
    apple: values.APPLE_KEY_FILE && {
      appId: values.APPLE_APP_ID,
      bundleId: values.APPLE_BUNDLE_ID,
      environment: values.APPLE_ENVIRONMENT ?? 'Production',
      issuerId: values.APPLE_ISSUER_ID,
      keyFile: values.APPLE_KEY_FILE,
      keyId: values.APPLE_KEY_ID,
      rootFiles: values.APPLE_ROOT_FILES.split(','),
    },
    dataDir: resolve(values.DATA_DIR ?? 'data'),
    databaseUrl: values.DATABASE_URL,
    google: values.GOOGLE_KEY_FILE && { keyFile: values.GOOGLE_KEY_FILE, packageName: values.GOOGLE_PACKAGE_NAME },
    host: values.HOST ?? '127.0.0.1',
    mailFrom: values.MAIL_FROM ?? `no-reply@${hostname}`,
    // Raised when the server stops serving an API version.
    oldestApp: 1,
    port: values.PORT ?? 8080,
    publicUrl,
    rateLimits: true,
    s3Region: values.S3_REGION ?? 'us-east-1',
    s3Url: values.S3_URL,
    smtpUrl: values.SMTP_URL,
    storageBytes: (values.STORAGE_MB ?? 6144) * MB,
    // A public server has a proxy in front of it for HTTPS, usually on the same machine.
    trustProxy: values.TRUST_PROXY ?? (publicUrl ? 'loopback' : false),
  };
};

export { readSettings };
