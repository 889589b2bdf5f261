import { useCallback, useEffect, useState } from 'react';

const AGAIN_MS = 2000;

// Calls `load`, which must be stable, and keeps its last answer. It asks again when `version` changes, and every few
// seconds while offline or with `watch`.
const useFetched = (load, { version, watch = false } = {}) => {
  const [outcome, setOutcome] = useState({});
  const [round, setRound] = useState(0);

  const reload = useCallback(() => setRound((count) => count + 1), []);

  useEffect(() => {
    let [current, timer] = [true, undefined];

    const settle = (next) => {
      if (!current) return;
      setOutcome(({ value }) => ({ value, ...next }));
      if (next.error ? next.error.reason === 'offline' : watch) timer = setTimeout(reload, AGAIN_MS);
    };
    load?.().then(
      (value) => settle({ value }),
      (error) => settle({ error }),
    );

    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [load, reload, round, version, watch]);

  return { ...outcome, reload };
};

export { useFetched };
