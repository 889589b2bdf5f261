import { createApp } from './http/createApp.js';
import { openContext } from './openContext.js';
import { startSweeping } from './sweep.js';

const GRACE_MS = 20000;

// Requests under way get their answers, and each connection is closed once it has none left.
const drain = async (app) => {
  const idle = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);

  await app.close();
  clearInterval(idle);
  clearTimeout(deadline);
};

const startServer = async (settings) => {
  const context = await openContext(settings);
  await context.database.listen(context.wakeups);

  const app = await createApp(context);
  const url = await app.listen({ backlog: 4096, host: settings.host, port: settings.port });
  const stopSweeping = startSweeping(context);

  const close = async () => {
    await Promise.all([drain(app), stopSweeping()]);
    await context.database.close();
  };

  return { close, url };
};

export { startServer };
