import { useEffect, useRef } from 'react';

// A browser drops the focus when a screen goes behind another. The one in front takes it, where it last was.
const useKeptFocus = (inFront) => {
  const ref = useRef();
  const last = useRef();

  useEffect(() => {
    if (!inFront) return undefined;

    // Focusing lays the page out, which the next frame does anyway.
    const frame = requestAnimationFrame(() => {
      const { activeElement, body } = document;
      const dropped = activeElement === body || activeElement.closest('[inert]');
      if (dropped) (last.current?.isConnected ? last.current : ref.current).focus({ preventScroll: true });
    });

    return () => cancelAnimationFrame(frame);
  }, [inFront]);

  const handleFocus = ({ target }) => {
    last.current = target;
  };

  return { ref, tabIndex: -1, onFocus: handleFocus };
};

export { useKeptFocus };
