import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

// Takes the keyboard's focus into the sheet, and closes it on Escape.
const useSheetKeys = (onClose) => {
  const ref = useRef();
  const inFront = useIsFocused();

  useEffect(() => {
    if (!ref.current.contains(document.activeElement)) ref.current.focus({ preventScroll: true });
  }, []);

  // The whole page listens, since focus falls out of the sheet when its control goes away. The lock makes it inert.
  useEffect(() => {
    const handleKey = ({ key }) => key === 'Escape' && inFront && !ref.current.closest('[inert]') && onClose();
    document.addEventListener('keydown', handleKey, true);

    return () => document.removeEventListener('keydown', handleKey, true);
  }, [inFront, onClose]);

  return { ref, tabIndex: -1 };
};

export { useSheetKeys };
