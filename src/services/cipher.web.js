import { inWorker } from './worker';
import { toText } from '../../protocol/bytes';

const cipher = {
  randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
  sha256: inWorker('sha256'),
  importKey: inWorker('importKey'),
  seal: inWorker('seal'),
  open: inWorker('open'),
  openAscii: async (...values) => toText(await cipher.open(...values)),
};

export { cipher };
