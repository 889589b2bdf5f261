import { useEffect, useRef } from 'react';

// A browser drops the focus when a screen goes behind another. The one in front takes it, where it last was.
const useKeptFocus = (inFront) => {
  const ref = useRef();
  const last = useRef();

  useEffect(() => {
    const { activeElement, body } = document;
    const dropped = activeElement === body || activeElement.closest('[inert]');
    if (inFront && dropped) (last.current?.isConnected ? last.current : ref.current).focus({ preventScroll: true });
  }, [inFront]);

  const handleFocus = ({ target }) => {
    last.current = target;
  };

  return { ref, tabIndex: -1, onFocus: handleFocus };
};

export { useKeptFocus };
