// It decodes any file with a JPEG inside, and tracks sizes but not pixels. `phone.pictures` counts what is unreleased.
jest.mock('expo-image-manipulator', () => {
  const { File, Paths } = require('expo-file-system');

  const { nodeRequire } = require('../outsideJest');
  const { phone } = require('../phone');

  const jpeg = nodeRequire('jpeg-js');

  const shared = (object) => {
    phone.pictures = (phone.pictures ?? 0) + 1;

    return Object.assign(object, { release: () => (phone.pictures -= 1) });
  };

  const decode = async (uri) => {
    const bytes = Buffer.from(await new File(uri).bytes());

    return jpeg.decode(bytes.subarray(bytes.indexOf('ffd8ff', 'hex')));
  };

  const imageOf = ({ height, width }) =>
    shared({
      height,
      saveAsync: async ({ compress }) => {
        const file = new File(Paths.cache, 'ImageManipulator', `${require('node:crypto').randomUUID()}.jpg`);
        const { data } = jpeg.encode({ data: Buffer.alloc(width * height * 4), height, width }, compress * 100);
        file.create({ intermediates: true });
        file.write(new Uint8Array(data));

        return { height, uri: file.uri, width };
      },
      width,
    });

  const manipulate = (source) => {
    let size = typeof source === 'string' ? decode(source) : Promise.resolve(source);
    const step = (change) => {
      size = size.then(change);

      return context;
    };
    const context = shared({
      crop: (area) =>
        step(({ height, width }) => {
          if (area.originX + area.width > width || area.originY + area.height > height) throw new Error('Invalid crop');

          return area;
        }),
      renderAsync: async () => imageOf(await size),
      resize: (target) => step(() => target),
    });

    return context;
  };

  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});
