import { format } from 'date-fns/format';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { failure } from '../../modules/failure';
import { TEXT } from '../../modules/strings';

const PICTURES = { mediaTypes: ['images'] };

const PICKERS = {
  camera: async () => {
    if (!(await requestCameraPermissionsAsync()).granted) throw failure('camera');

    return launchCameraAsync(PICTURES);
  },
  // No filter by type: it would grey out a PDF whose name has no extension.
  files: () => getDocumentAsync({ base64: false, copyToCacheDirectory: true, multiple: true }),
  // The system's picker hands over only what is chosen, so it needs no permission.
  library: () => launchImageLibraryAsync({ ...PICTURES, allowsMultipleSelection: true }),
};

// A camera's own file names are random, so its photos are named by their time.
const pickAssets = async (from) => {
  const { assets } = await PICKERS[from]();

  return (assets ?? []).map(({ file, fileName, name, uri }) => ({
    file,
    name: (from !== 'camera' && (name ?? fileName)) || TEXT.files.photoName(format(Date.now(), 'yyyy-MM-dd HH.mm')),
    photo: from !== 'files',
    uri,
  }));
};

export { pickAssets };
