import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

// Counts the app's returns to the foreground, when the day, the zone or a permission may have changed.
const useReturns = () => {
  const [returns, setReturns] = useState(0);

  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') setReturns((count) => count + 1);
    });

    return () => listener.remove();
  }, []);

  return returns;
};

export { useReturns };
