const REVOKE_MS = 60000;

// A Blob's bytes leave the script's memory, and the browser pages them to disk.
const saveFile = async ({ mime, name }, write) => {
  const parts = [];
  const result = await write(async (bytes) => parts.push(new Blob([bytes])));

  const href = URL.createObjectURL(new Blob(parts, { type: mime }));
  Object.assign(document.createElement('a'), { download: name, href }).click();
  setTimeout(() => URL.revokeObjectURL(href), REVOKE_MS);

  return result;
};

const shareFile = undefined;

export { saveFile, shareFile };
