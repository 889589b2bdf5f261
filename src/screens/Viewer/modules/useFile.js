import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { loadPdfView } from './loadPdfView';
import { fileType } from '../../../modules/attachments/fileType';
import { failure } from '../../../modules/failure';
import { wipeTemporary } from '../../../services/temporary';
import { vault } from '../../../store';
import { selectTransfer } from '../../../store/files';

// pdf.js is large, and a photo should not wait for it.
const VIEWS = { pdf: loadPdfView, picture: async () => (await import('../dom/PictureView')).default };

// The type comes from the bytes here too, since another device wrote the record.
const load = async (file) => {
  const bytes = await vault.readFile(file);
  const type = fileType(bytes);
  if (!type) throw failure('unknown');

  return { bytes, Content: await VIEWS[type.kind](), type };
};

// Decrypts a file for as long as the caller is mounted. One that was missing opens by itself when it arrives.
const useFile = (id, file) => {
  const transfer = useSelector((state) => selectTransfer(state, id));
  const [result, setResult] = useState({});
  const [tries, setTries] = useState(0);
  const arrived = Boolean(result.error && result.wasMissing && !transfer);

  useEffect(() => {
    let open = true;

    setResult({});
    load(file)
      .catch((error) => ({ error, wasMissing: id in vault.getState().transfers }))
      .then((loaded) => open && setResult(loaded));

    return () => {
      open = false;
      wipeTemporary();
    };
  }, [file, id, tries]);

  useEffect(() => {
    if (arrived) setTries((count) => count + 1);
  }, [arrived]);

  return { ...result, retry: () => setTries(tries + 1), transfer };
};

export { useFile };
