import nacl from 'tweetnacl';

import { digest, fromBase64, labelled, toBase64, toHex } from './bytes.js';

const sign = (secretKey, [purpose, ...parts]) => toBase64(nacl.sign.detached(labelled(purpose, parts), secretKey));

const verify = (signKey, [purpose, ...parts], signature) =>
  nacl.sign.detached.verify(labelled(purpose, parts), fromBase64(signature), fromBase64(signKey));

// Everything that an identity ever signs.
const STATEMENT = {
  entry: (body) => ['entry', body],
  erase: (household, at) => ['erase', household, at],
  join: (genesis, { boxKey, signKey }) => ['join', genesis, signKey, boxKey],
  session: (token, origin) => ['session', toHex(digest('token', token)), origin],
};

export { sign, STATEMENT, verify };
