import { aesDecryptAsync } from 'expo-crypto';

import { toText } from '../../protocol/bytes';

const decryptAscii = async (sealed, key, options) => toText(await aesDecryptAsync(sealed, key, options));

export { decryptAscii };
