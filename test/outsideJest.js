import { runInThisContext } from 'node:vm';

// Node's own globals and loader. Inside Jest's sandbox, Expo has replaced fetch, URL and others with the phone's.
const node = runInThisContext('globalThis');

const nodeRequire = node.process.getBuiltinModule('node:module').createRequire(import.meta.url);

export { node, nodeRequire };
