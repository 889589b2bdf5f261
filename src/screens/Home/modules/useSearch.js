import { startTransition, useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { prepareSearch, searchForgiving, searchItems } from '../../../modules/search';
import { selectRecords, vault } from '../../../store';

// `found` is undefined while nothing is sought. It is `guessing` while a typo is looked for, and `close` after.
const useSearch = (query) => {
  const records = useSelector((state) => (query.trim() ? selectRecords(state) : undefined));
  const exact = useMemo(() => records && searchItems(records, query), [query, records]);
  const [guess, setGuess] = useState();

  useEffect(() => {
    if (exact?.total !== 0) return undefined;

    let wanted = true;
    searchForgiving(records, query)
      // Where MiniSearch cannot be fetched, the exact answer stands.
      .catch(() => exact)
      .then((result) => wanted && startTransition(() => setGuess({ ...result, close: true, exact })));

    return () => {
      wanted = false;
    };
  }, [exact, query, records]);

  const forgiven = guess?.exact === exact ? guess : { ...exact, guessing: true };

  return { found: exact?.total === 0 ? forgiven : exact, prepare: () => prepareSearch(vault.getRecords()) };
};

export { useSearch };
