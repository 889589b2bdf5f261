import { File } from 'expo-file-system';

import { pdfAsset } from './modules/pdfAsset';

const pdfAssetUrl = async (name) => {
  const { localUri } = await pdfAsset(name).downloadAsync();

  return `data:application/octet-stream;base64,${await new File(localUri).base64()}`;
};

export { pdfAssetUrl };
