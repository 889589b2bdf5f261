const SLICE_MS = 8;

// Awaiting a promise is not enough: only a timer lets the screen draw and taps through.
const breathe = () => new Promise((resolve) => setTimeout(resolve));

// Like `list.map(task)`, for work that would hold up the screen.
const mapInSlices = async (list, task, onProgress) => {
  const results = [];
  let deadline = Date.now() + SLICE_MS;

  for (let index = 0; index < list.length; index += 1) {
    if (Date.now() > deadline) {
      onProgress?.(index / list.length);
      await breathe();
      deadline = Date.now() + SLICE_MS;
    }
    results.push(task(list[index], index));
  }

  return results;
};

export { breathe, mapInSlices };
