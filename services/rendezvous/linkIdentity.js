// How a site link proves to the rendezvous that it is the same one as before.
import {ed25519} from '@noble/curves/ed25519.js';

const fromHex = text => Buffer.from(text, 'hex');
const toHex = bytes => Buffer.from(bytes).toString('hex');
const statement = challenge => Buffer.from(`dvr-viewer register ${challenge}`);

export const signChallenge = (secretKey, challenge) => ({
  publicKey: toHex(ed25519.getPublicKey(fromHex(secretKey))),
  signature: toHex(ed25519.sign(statement(challenge), fromHex(secretKey))),
});

export const isSigned = (challenge, {publicKey, signature}) => {
  try {
    return ed25519.verify(
      fromHex(signature),
      statement(challenge),
      fromHex(publicKey),
      {zip215: false},
    );
  } catch {
    return false;
  }
};
