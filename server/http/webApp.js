import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';

const SELF = "'self'";

// SQLite and pdf.js's image decoders are WebAssembly in workers, and react-native-web writes its styles into the page.
const CONTENT_POLICY = {
  defaultSrc: ["'none'"],
  baseUri: ["'none'"],
  connectSrc: [SELF, 'blob:', 'data:'],
  fontSrc: [SELF, 'blob:', 'data:'],
  formAction: ["'none'"],
  frameAncestors: [SELF],
  frameSrc: [SELF, 'blob:'],
  imgSrc: [SELF, 'blob:', 'data:'],
  manifestSrc: [SELF],
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  styleSrc: [SELF, "'unsafe-inline'"],
  workerSrc: [SELF, 'blob:'],
};

// Expo puts a hash of its content in the name of each bundle and asset.
const HASHED = /[.-][0-9a-f]{32}[.@]/;

const serveWebApp = async (scope, { settings: { publicUrl, webDir } }) => {
  await scope.register(helmet, {
    contentSecurityPolicy: { directives: CONTENT_POLICY, useDefaults: false },
    strictTransportSecurity: Boolean(publicUrl) && { includeSubDomains: false },
  });
  await scope.register(serveStatic, {
    cacheControl: false,
    preCompressed: true,
    root: webDir,
    setHeaders: (response, path) =>
      response.setHeader('cache-control', HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });

  // A link into the app names a screen, not a file.
  scope.get('/:screen(^[a-z]+$)', (_request, reply) => reply.sendFile('index.html'));
};

export { serveWebApp };
