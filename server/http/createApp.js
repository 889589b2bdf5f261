import Fastify from 'fastify';

import { registerApi } from './api.js';
import { registerRateLimits } from './rateLimits.js';
import { createRefuser } from './refuse.js';
import { serveWebApp } from './webApp.js';
import { Refusal } from '../Refusal.js';

const SMALL_BODY = 64 * 1024;
// Long enough for a 10 MB upload on a poor connection.
const REQUEST_MS = 15 * 60 * 1000;

const createApp = async (context) => {
  const { rateLimits, trustProxy, webDir } = context.settings;
  const refuse = createRefuser(context);
  const app = Fastify({ bodyLimit: SMALL_BODY, frameworkErrors: refuse, requestTimeout: REQUEST_MS, trustProxy });

  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parseJson(request, text, done) : done(null),
  );
  app.addContentTypeParser('application/octet-stream', (_request, stream, done) => done(null, stream));

  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, reply) => refuse(new Refusal('not-found'), request, reply));
  app.addHook('preClose', async () => context.wakeups.close());

  if (rateLimits) await registerRateLimits(app, context);
  registerApi(app, context);
  if (webDir) app.register(serveWebApp, context);

  return app;
};

export { createApp };
