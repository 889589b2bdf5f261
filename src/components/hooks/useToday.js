import { useEffect, useState } from 'react';

import { useReturns } from './useReturns';
import { today } from '../../modules/days';

const MINUTE_MS = 60 * 1000;

const useToday = () => {
  const [day, setDay] = useState(today);
  const returns = useReturns();

  useEffect(() => {
    setDay(today());
    const timer = setInterval(() => setDay(today()), MINUTE_MS);

    return () => clearInterval(timer);
  }, [returns]);

  return day;
};

export { useToday };
