const BATCH = 200;

const chunks = (list, size) =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, index) => list.slice(index * size, (index + 1) * size));

// Bounds how much native work is in flight, and lets the screen draw between batches.
const mapInBatches = async (list, task) => {
  const results = [];
  for (const batch of chunks(list, BATCH)) results.push(...(await Promise.all(batch.map(task))));

  return results;
};

// Returns a function that runs tasks one at a time, in order. It is not re-entrant.
const createLock = () => {
  let tail = Promise.resolve();

  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => {});

    return result;
  };
};

export { BATCH, chunks, createLock, mapInBatches };
