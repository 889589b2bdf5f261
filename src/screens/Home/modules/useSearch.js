import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { prepareSearch, searchForgiving, searchItems } from '../../../modules/search';
import { selectRecords } from '../../../store';

// `found` is undefined while nothing is sought. It is `guessing` while a typo is looked for, and `close` after.
const useSearch = (typed) => {
  const records = useSelector(selectRecords);
  const query = useDeferredValue(typed);
  const exact = useMemo(() => (query.trim() ? searchItems(records, query) : undefined), [query, records]);
  const [guess, setGuess] = useState();

  useEffect(() => {
    if (exact?.total !== 0) return undefined;

    let wanted = true;
    searchForgiving(records, query)
      // Where MiniSearch cannot be fetched, the exact answer stands.
      .catch(() => exact)
      .then((result) => wanted && setGuess({ ...result, close: true, exact }));

    return () => {
      wanted = false;
    };
  }, [exact, query, records]);

  const forgiven = guess?.exact === exact ? guess : { ...exact, guessing: true };

  return { found: exact?.total === 0 ? forgiven : exact, prepare: () => prepareSearch(records) };
};

export { useSearch };
