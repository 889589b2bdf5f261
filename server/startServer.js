import { createApp } from './http/createApp.js';
import { openContext } from './openContext.js';

const startServer = async (settings) => {
  const context = await openContext(settings);
  await context.database.listen(context.wakeups);

  const app = await createApp(context);
  const url = await app.listen({ host: settings.host, port: settings.port });

  const close = async () => {
    await app.close();
    await context.database.close();
  };

  return { close, context, url };
};

export { startServer };
