import { useEffect, useState } from 'react';

import { pickSource } from '../../services/fileIn';

// The file that the user picked. A phone works on a copy of it, which goes when it is replaced or the screen closes.
const useSource = () => {
  const [source, setSource] = useState(null);

  useEffect(() => () => source?.close(), [source]);

  const pick = async () => {
    const picked = await pickSource();
    if (picked) setSource(picked);

    return picked;
  };

  return { drop: () => setSource(null), pick, source };
};

export { useSource };
