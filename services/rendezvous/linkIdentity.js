// How a site link proves to the rendezvous that it is the same one as before.
import {createPrivateKey, createPublicKey, sign, verify} from 'node:crypto';

// What DER puts before the 32 bytes of an Ed25519 key.
const PKCS8_START = '302e020100300506032b657004220420';
const SPKI_START = '302a300506032b6570032100';

const fromHex = text => Buffer.from(text, 'hex');
const asDer = (type, hex) => ({type, format: 'der', key: fromHex(hex)});
const statement = challenge => Buffer.from(`dvr-viewer register ${challenge}`);

export const signChallenge = (secretKey, challenge) => {
  const key = createPrivateKey(asDer('pkcs8', PKCS8_START + secretKey));
  const spki = createPublicKey(key).export({type: 'spki', format: 'der'});
  return {
    publicKey: spki.toString('hex').slice(SPKI_START.length),
    signature: sign(null, statement(challenge), key).toString('hex'),
  };
};

export const isSigned = (challenge, {publicKey, signature}) =>
  typeof publicKey === 'string' &&
  /^[0-9a-f]{64}$/.test(publicKey) &&
  verify(
    null,
    statement(challenge),
    asDer('spki', SPKI_START + publicKey),
    fromHex(String(signature)),
  );
