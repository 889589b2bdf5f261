// The library's own in-memory file system, with a disk that can fill and tasks that really use the network.
jest.mock('../../node_modules/expo-file-system/src/ExpoFileSystem', () => {
  const { Platform } = require('react-native');

  const { phone } = require('../phone');
  const { phoneFetch } = require('../phoneFetch');

  phone.fileSystem ??= jest.requireActual('../../node_modules/expo-file-system/mocks/FileSystem');

  const NO_SPACE = Platform.select({
    android: 'java.io.IOException: write failed: ENOSPC (No space left on device)',
    ios: 'You can’t save the file because the volume “User” is out of space.',
  });

  class FileSystemFile extends phone.fileSystem.FileSystemFile {
    write(content, options) {
      super.write(phone.diskFull ? content.slice(0, 1) : content, options);
      if (phone.diskFull) throw new Error(NO_SPACE);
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
      file.write(new Uint8Array(0));
      file.write(new Uint8Array(await response.arrayBuffer()));

      return file.uri;
    }
  }

  return { ...phone.fileSystem, FileSystemDownloadTask, FileSystemFile, FileSystemUploadTask };
});
