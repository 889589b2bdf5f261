import { proxy } from 'comlink';

const openPicture = async (uri) => {
  const picture = await createImageBitmap(await (await fetch(uri)).blob());

  const toJpeg = async ({ area, height, quality, width }) => {
    const canvas = new OffscreenCanvas(width, height);
    const context = Object.assign(canvas.getContext('2d'), { fillStyle: 'white', imageSmoothingQuality: 'high' });

    // JPEG has no transparency, and would make it black.
    context.fillRect(0, 0, width, height);
    context.drawImage(picture, area.originX, area.originY, area.width, area.height, 0, 0, width, height);

    return new Uint8Array(await (await canvas.convertToBlob({ quality, type: 'image/jpeg' })).arrayBuffer());
  };

  return proxy({ close: () => picture.close(), height: picture.height, toJpeg, width: picture.width });
};

export { openPicture };
