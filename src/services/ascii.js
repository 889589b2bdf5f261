import { strFromU8 } from 'fflate';

// Expo's TextDecoder is JavaScript that looks at every byte. Read as Latin-1, ASCII takes a fifth of the time.
const readAscii = (bytes) => strFromU8(bytes, true);

export { readAscii };
