// The library's own in-memory file system, with a disk that can fill and tasks that really use the network.
jest.mock('../../node_modules/expo-file-system/src/ExpoFileSystem', () => {
  const { Platform } = require('react-native');

  const { phone, present } = require('../phone');
  const { phoneFetch } = require('../phoneFetch');

  phone.fileSystem ??= jest.requireActual('../../node_modules/expo-file-system/mocks/FileSystem');

  const NO_SPACE = Platform.select({
    android: "Unable to write to a file handle: 'No space left on device'",
    ios: 'You can’t save the file because the volume “User” is out of space.',
  });

  const fitting = (content) => (phone.diskFull ? content.slice(0, 1) : content);

  class FileSystemFile extends phone.fileSystem.FileSystemFile {
    constructor(uri) {
      // Android reads the address with java.net.URI.
      if (Platform.OS === 'android' && /[ "<>[\\\]^`{|}]/.test(uri)) throw new Error('Illegal character in path');
      super(uri);
    }

    // Android makes one system call, and does not look at how much it wrote.
    write(content, options) {
      super.write(fitting(content), options);
      if (phone.diskFull && Platform.OS === 'ios') throw new Error(NO_SPACE);
    }

    open(mode) {
      const handle = super.open(mode);
      const writeBytes = handle.writeBytes.bind(handle);

      handle.writeBytes = (bytes) => {
        writeBytes(fitting(bytes));
        if (phone.diskFull) throw new Error(NO_SPACE);
      };

      return handle;
    }
  }

  class Task extends globalThis.expo.SharedObject {
    cancellation = new AbortController();

    cancel() {
      this.cancellation.abort();
    }
  }

  class FileSystemUploadTask extends Task {
    async start(url, file, { headers, httpMethod }) {
      const { signal } = this.cancellation;
      const response = await phoneFetch(url, { body: await file.bytes(), headers, method: httpMethod, signal });

      return { body: await response.text(), headers: Object.fromEntries(response.headers), status: response.status };
    }
  }

  class FileSystemDownloadTask extends Task {
    async start(url, file, { headers }) {
      const response = await phoneFetch(url, { headers, signal: this.cancellation.signal });
      if (!response.ok) throw new Error(`Unable to download a file: server returned HTTP ${response.status}`);

      // Android writes as it reads, so a download that is cut leaves a file behind.
      file.create();
      file.open().writeBytes(new Uint8Array(await response.arrayBuffer()));

      return file.uri;
    }
  }

  const pickDirectoryAsync = async () => {
    present();

    return phone.fileSystem.pickDirectoryAsync();
  };

  return { ...phone.fileSystem, pickDirectoryAsync, FileSystemDownloadTask, FileSystemFile, FileSystemUploadTask };
});
