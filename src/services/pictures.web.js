import { inWorker } from './worker';

// Not expo-image-manipulator, whose web side encodes every step as a PNG and never frees it.
const openPicture = async (uri) => {
  const picture = await inWorker('openPicture')(uri);

  return {
    close: () => picture.close(),
    height: await picture.height,
    toJpeg: (options) => picture.toJpeg(options),
    width: await picture.width,
  };
};

export { openPicture };
