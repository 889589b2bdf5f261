import { useEffect, useRef } from 'react';

// Takes the keyboard's focus into the sheet, and closes it on Escape.
const useSheetKeys = (onClose) => {
  const ref = useRef();

  useEffect(() => {
    if (!ref.current.contains(document.activeElement)) ref.current.focus({ preventScroll: true });
  }, []);

  return { ref, tabIndex: -1, onKeyDownCapture: ({ key }) => key === 'Escape' && onClose() };
};

export { useSheetKeys };
