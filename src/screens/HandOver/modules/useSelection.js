import { useEffect, useState } from 'react';

import { useAttempt } from '../../../components';
import { vault } from '../../../store';

// What was on the sheet last time, sealed on this device. It is undefined until it has been read.
const useSelection = (name, title) => {
  const attempt = useAttempt();
  const [selection, setSelection] = useState();

  useEffect(() => {
    attempt(() => vault.readLocal(name)).then(({ value }) => setSelection({ intro: '', picks: {}, title, ...value }));
  }, [attempt, name, title]);

  const change = (part) => {
    const next = { ...selection, ...part };
    setSelection(next);
    attempt(() => vault.writeLocal(name, next));
  };

  return [selection, change];
};

export { useSelection };
