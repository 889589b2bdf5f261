// Lets a pull sleep until its household commits.
const createWakeups = () => {
  const watchers = new Map();
  let closed = false;

  const signal = (household, ending) => watchers.get(household)?.forEach((notify) => notify(ending));
  const signalAll = (ending) => watchers.forEach((_, household) => signal(household, ending));

  // Watching starts before the first read, so that a commit between a read and the sleep is not missed.
  const watch = (household, ms) => {
    let woken = false;
    let resume;

    const notify = (ending) => {
      watcher.ended ||= ending;
      woken = true;
      resume?.();
    };
    const timer = setTimeout(notify, ms, true);

    const watcher = {
      ended: closed,
      sleep: async () => {
        if (!woken) await new Promise((resolve) => (resume = resolve));
        woken = false;
      },
      end: () => notify(true),
      release: () => {
        clearTimeout(timer);
        watchers.get(household).delete(notify);
        if (!watchers.get(household).size) watchers.delete(household);
      },
    };

    watchers.set(household, (watchers.get(household) ?? new Set()).add(notify));

    return watcher;
  };

  return {
    watch,
    wake: (household) => signal(household, false),
    wakeAll: () => signalAll(false),
    endAll: () => signalAll(true),
    close: () => {
      closed = true;
      signalAll(true);
    },
  };
};

export { createWakeups };
