import { FileMode } from 'expo-file-system';

// File's own `write` mistakes a full disk: Android stores what fits and reports success, and iOS raises an exception
// that the library does not expect when appending. A handle reports it, but Android may close a provider's handle early.
const append = (file, bytes) => {
  if (file.uri.startsWith('content:')) return file.write(bytes, { append: true });

  const handle = file.open(FileMode.Append);
  try {
    return handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
};

export { append };
