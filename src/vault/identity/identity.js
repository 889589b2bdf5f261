import nacl from 'tweetnacl';

import { digest, fromBase64, toBase64 } from '../../../protocol/bytes.js';
import { memberIdOf } from '../../../protocol/roster.js';
import { sign } from '../../../protocol/signing.js';

// The derived keys are stored with the seed, so that start-up needs no public-key operation.
const deriveIdentity = (seedBytes) => {
  const seed = toBase64(seedBytes);
  const signing = nacl.sign.keyPair.fromSeed(digest('signing-key', seed));
  const box = nacl.box.keyPair.fromSecretKey(digest('box-key', seed));
  const signKey = toBase64(signing.publicKey);

  return {
    boxKey: toBase64(box.publicKey),
    boxSecret: toBase64(box.secretKey),
    member: memberIdOf(signKey),
    personalKey: toBase64(digest('personal-key', seed)),
    seed,
    signKey,
    signSecret: toBase64(signing.secretKey),
  };
};

const randomIdentity = ({ cipher }) => deriveIdentity(cipher.randomBytes(32));

const signAs = (identity, statement) => sign(fromBase64(identity.signSecret), statement);

const personalKeyOf = ({ cipher }, identity) => cipher.importKey(fromBase64(identity.personalKey));

const readIdentity = async ({ keystore }, slot) => JSON.parse(await keystore.read(slot));

const writeIdentity = ({ keystore }, slot, identity) => keystore.write(slot, JSON.stringify(identity));

export { deriveIdentity, personalKeyOf, randomIdentity, readIdentity, signAs, writeIdentity };
