import { useRef, useState } from 'react';

// Runs a handler once at a time, and says while its promise is pending.
const useBusy = (handler) => {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  const run = async (...values) => {
    if (running.current) return;
    const result = handler?.(...values);
    if (!result?.then) return;

    running.current = true;
    setBusy(true);
    try {
      await result;
    } finally {
      running.current = false;
      setBusy(false);
    }
  };

  return [run, busy];
};

export { useBusy };
