import rateLimit from '@fastify/rate-limit';

import { tally } from '../counters.js';
import { Refusal } from '../Refusal.js';
import { fingerprint } from '../secrets.js';

const LOOPBACK = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

const registerRateLimits = (app, context) => {
  class DatabaseStore {
    constructor({ routeInfo } = {}) {
      this.route = `${routeInfo?.method} ${routeInfo?.url}`;
    }

    child(options) {
      return new DatabaseStore(options);
    }

    incr(key, done, windowMs) {
      tally(context, fingerprint(this.route, key), windowMs).then(
        ({ count, expiresAt }) => done(null, { current: count, ttl: expiresAt - context.now() }),
        done,
      );
    }
  }

  return app.register(rateLimit, {
    // In local mode, whoever is at the machine can already read its codes and its data.
    allowList: ({ ip }) => !context.settings.publicUrl && LOOPBACK.includes(ip),
    errorResponseBuilder: () => new Refusal('rate-limited'),
    global: false,
    store: DatabaseStore,
    timeWindow: 60 * 60 * 1000,
  });
};

export { registerRateLimits };
