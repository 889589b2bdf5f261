import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { rethrowDiskFull } from './modules/diskFull';

// A decoded photo takes tens of megabytes, so nothing waits for the garbage collector.
const render = (context) => context.renderAsync().finally(() => context.release());

// Decodes a picture, upright. Rejects if this device cannot.
const openPicture = async (uri) => {
  const picture = await render(ImageManipulator.manipulate(uri));

  const toJpeg = async ({ area, height, quality, width }) => {
    const drawn = await render(ImageManipulator.manipulate(picture).crop(area).resize({ height, width }));
    const saved = await drawn
      .saveAsync({ compress: quality, format: SaveFormat.JPEG })
      .catch(rethrowDiskFull)
      .finally(() => drawn.release());
    const file = new File(saved.uri);

    return file.bytes().finally(() => file.delete());
  };

  return { close: () => picture.release(), height: picture.height, toJpeg, width: picture.width };
};

export { openPicture };
