import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

// Holds one entry at a time. Photos and PDFs are compressed already, so only text is deflated.
const zipWriter = (sink) => {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  const flush = async () => {
    for (const chunk of chunks.splice(0)) await sink(chunk);
  };

  return {
    add: (path, bytes, { deflate = false } = {}) => {
      const entry = deflate ? new ZipDeflate(path) : new ZipPassThrough(path);
      zip.add(entry);
      entry.push(bytes, true);

      return flush();
    },
    end: () => {
      zip.end();

      return flush();
    },
  };
};

export { zipWriter };
