const urls = [];

const wipeTemporary = () => urls.splice(0).forEach((url) => URL.revokeObjectURL(url));

const temporaryUrl = (bytes, type) => {
  urls.push(URL.createObjectURL(new Blob([bytes], { type })));

  return urls.at(-1);
};

export { temporaryUrl, wipeTemporary };
