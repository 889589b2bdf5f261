const NAME_CHARS = 200;
// File systems allow 255 bytes, and a character takes up to four.
const STEM_CHARS = 60;
const EXTENSION = /\.(avif|bmp|gif|hei[cf]|jpe?g|pdf|png|tiff?|webp)$/i;

// A converted picture's name should not promise the old format.
const convertedName = (name) => (EXTENSION.test(name) ? name.replace(EXTENSION, '.jpg') : name);

// Other apps go by the extension, and a name that a person typed may be no legal file name.
const fileNameOf = (name, { extension }) => {
  const stem = [...name.replace(EXTENSION, '').replace(/^\.|[\p{Cc}\p{Cs}<>:"/\\|?*]/gu, '_')].slice(0, STEM_CHARS);

  return `${stem.join('').trim() || '_'}.${extension}`;
};

export { convertedName, fileNameOf, NAME_CHARS };
