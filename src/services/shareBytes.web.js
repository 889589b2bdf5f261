import { saveFile } from './fileOut';

// Most desktop browsers have no share sheet, and save the file instead.
const shareBytes = async (bytes, { mime, name }) => {
  const files = [new File([bytes], name, { type: mime })];
  if (!navigator.canShare?.({ files })) return saveFile({ mime, name }, (sink) => sink(bytes));

  return navigator.share({ files }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });
};

export { shareBytes };
