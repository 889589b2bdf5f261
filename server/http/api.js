import * as z from 'zod/mini';

import { ROUTES } from './routes.js';
import { API_VERSION, HEADER } from '../../protocol/api.js';
import { LIMITS } from '../../protocol/limits.js';
import { id } from '../../protocol/schemas.js';
import { authenticate } from '../accounts/sessions.js';
import { insist, Refusal } from '../Refusal.js';

const API_HEADERS = {
  [HEADER.version]: String(API_VERSION),
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

const parse = (schema, value, label) => {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;

  const [{ code, message, path }] = error.issues;
  const field = [label, ...path].join('.');

  throw new Refusal('invalid', { message: code === 'custom' ? `${field}: ${message}` : `${field} is not valid.` });
};

// Runs before the body is read, so that a stranger cannot make the server take in a large one.
const identify = async (context, needs, { headers }) => {
  const version = headers[HEADER.version];
  insist(version === undefined || Number(version) >= context.settings.oldestApp, 'outdated');
  if (needs === 'nothing') return {};

  const token = /^Bearer (\S+)$/i.exec(headers.authorization)?.[1];
  const session = await authenticate(context, token);
  insist(needs === 'token' || session.member, 'signed-out');

  const household = needs === 'household' ? parse(id, headers[HEADER.household], HEADER.household) : undefined;

  return { household, member: session.member, session, token };
};

const registerApi = (app, context) => {
  app.decorateRequest('caller', null);

  for (const [name, { handle, hourly, large, needs = 'household', schema }] of Object.entries(ROUTES)) {
    const [method, url] = name.split(' ');
    const source = method === 'GET' ? 'query' : 'body';
    const compiled = schema && z.compile(schema);

    app.route({
      method,
      url,
      bodyLimit: large ? LIMITS.requestBytes : undefined,
      config: { api: true, rateLimit: hourly && { max: hourly } },
      exposeHeadRoute: url === '/health',
      onRequest: async (request, reply) => {
        reply.headers(API_HEADERS);
        request.caller = await identify(context, needs, request);
      },
      handler: async (request, reply) => {
        const call = Object.assign(request.caller, { reply, request });
        if (url.includes(':id')) call.id = parse(id, request.params.id, 'id');
        if (schema) call.input = parse(compiled, request[source] ?? {}, source);

        return (await handle(context, call)) ?? {};
      },
    });
  }
};

export { API_HEADERS, registerApi };
