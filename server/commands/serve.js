import { fileURLToPath } from 'node:url';

import { startServer } from '../startServer.js';

const serve = async (settings) => {
  const webDir = fileURLToPath(new URL('../../dist', import.meta.url));
  const { close, url } = await startServer({ ...settings, webDir }).catch((error) => {
    throw error.code === 'EADDRINUSE' ? new Error(`Port ${settings.port} is in use. Set PORT to another.`) : error;
  });

  // npm passes on the terminal's Ctrl-C, so the signal can come twice.
  let closing;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (closing ??= close()));

  return [
    `Listening on ${url}`,
    settings.publicUrl && `Phones reach it at ${settings.publicUrl}`,
    !settings.smtpUrl && 'No mail server is set, so sign-in codes appear here.',
  ]
    .filter(Boolean)
    .join('\n');
};

export { serve };
