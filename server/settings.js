import * as z from 'zod/mini';

import { resolve } from 'node:path';

import { MB } from '../protocol/limits.js';

const whole = (min, max) =>
  z.pipe(z.pipe(z.string().check(z.regex(/^\d+$/)), z.transform(Number)), z.int().check(z.gte(min), z.lte(max)));
const address = (protocol) => z.url({ protocol });

const isSecureOrigin = (text) => {
  const { hostname, href, origin, protocol } = new URL(text);

  return href === `${origin}/` && (protocol === 'https:' || ['localhost', '127.0.0.1', '[::1]'].includes(hostname));
};
const origin = z.pipe(
  z.pipe(address(/^https?$/), z.string().check(z.refine(isSecureOrigin))),
  z.transform((text) => new URL(text).origin),
);

// Each variable, its shape, and what to say when it has another. Values are never quoted back: some hold passwords.
const VARIABLES = {
  PORT: [whole(0, 65535), 'a port number'],
  HOST: [z.string()],
  DATA_DIR: [z.string()],
  PUBLIC_URL: [origin, 'an https address with no path, such as https://vault.example.org'],
  TRUST_PROXY: [z.string()],
  SMTP_URL: [address(/^smtps?$/), 'an address such as smtps://user:password@mail.example.org'],
  MAIL_FROM: [z.string().check(z.includes('@')), 'an email address'],
  DATABASE_URL: [
    z.string().check(z.regex(/^postgres(ql)?:\/\//)),
    'an address such as postgres://user:password@host/database',
  ],
  STORAGE_MB: [whole(1, 2 ** 30), 'a whole number of megabytes'],
};

const readSettings = (env) => {
  const values = {};
  const problems = [];

  for (const [name, [schema, expected]] of Object.entries(VARIABLES)) {
    if (!env[name]) continue;

    const { data, success } = schema.safeParse(env[name]);
    if (success) values[name] = data;
    else problems.push(`${name} must be ${expected}.`);
  }
  if (env.PUBLIC_URL && !env.SMTP_URL)
    problems.push('PUBLIC_URL needs SMTP_URL, since a public server prints no codes.');
  if (problems.length) throw new Error(problems.join('\n'));

  return {
    dataDir: resolve(values.DATA_DIR ?? 'data'),
    databaseUrl: values.DATABASE_URL,
    host: values.HOST ?? '127.0.0.1',
    mailFrom: values.MAIL_FROM ?? `no-reply@${new URL(values.PUBLIC_URL ?? 'http://localhost').hostname}`,
    oldestApp: 1,
    port: values.PORT ?? 8080,
    publicUrl: values.PUBLIC_URL,
    rateLimits: true,
    smtpUrl: values.SMTP_URL,
    storageBytes: (values.STORAGE_MB ?? 6144) * MB,
    trustProxy: values.TRUST_PROXY ?? false,
  };
};

export { readSettings };
