import { setImmediate } from 'node:timers/promises';

import { shortcuts } from './prepared.js';

const BATCH = 64;

// Jobs that arrive together share one transaction, and so one wait for the disk. None is answered before it commits.
const createGroupCommit = (db, { rollBack, run }) => {
  let queue = [];

  const attempt = async (connection, { job, reject, resolve }) => {
    let settle;

    run('savepoint job');
    try {
      const result = await job(connection);
      settle = () => resolve(result);
    } catch (error) {
      run('rollback to job');
      settle = () => reject(error);
    }
    run('release job');

    return settle;
  };

  const commit = async (connection, batch) => {
    const outcomes = [];

    shortcuts.set(connection, run);
    run('begin immediate');
    for (const task of batch) outcomes.push(await attempt(connection, task));
    run('commit');

    return outcomes;
  };

  const drain = async () => {
    // One more turn for as long as the last one brought more jobs.
    for (let size = 0; size < queue.length && queue.length < BATCH; await setImmediate()) size = queue.length;

    const batch = queue;
    queue = [];

    try {
      const outcomes = await db.connection().execute((connection) => commit(connection, batch).finally(rollBack));
      outcomes.forEach((settle) => settle());
    } catch (error) {
      batch.forEach(({ reject }) => reject(error));
    }
  };

  return (job) =>
    new Promise((resolve, reject) => {
      if (queue.push({ job, reject, resolve }) === 1) drain();
    });
};

export { createGroupCommit };
