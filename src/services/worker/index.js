import { wrap } from 'comlink';

let starting;

const start = () =>
  new Promise((resolve, reject) => {
    const worker = new Worker(new URL('./heavyWork', window.location.href));

    worker.addEventListener('message', () => resolve(wrap(worker)), { once: true });
    worker.onerror = () => {
      starting = undefined;
      reject(new Error('The worker did not load.'));
    };
  });

// A browser encrypts and draws on the thread that asks, where a large file or a page of records would freeze the screen.
const inWorker =
  (name) =>
  async (...values) =>
    (await (starting ??= start()))[name](...values);

export { inWorker };
