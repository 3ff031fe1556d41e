// What a phone and a site link both do: turn a login or a pairing key into one
// cipher a direction. Shares, session IDs and sealed boxes travel as hex or base64.
import {chacha20poly1305} from '@noble/ciphers/chacha.js';
import {expand} from '@noble/hashes/hkdf.js';
import {sha256, sha512} from '@noble/hashes/sha2.js';
import {bytesToHex, hexToBytes, randomBytes} from '@noble/hashes/utils.js';
import {toBytes, toText, viewOf} from '../net/bytes.js';
import {joinWithLengths, startCpace} from './cpace.js';

const PROTOCOL = 'dvr-viewer link 1';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
export const ID_BYTES = 16;

const joinTexts = (...texts) =>
  joinWithLengths(...[PROTOCOL, ...texts].map(text => toBytes(text)));

export const randomHex = (length = KEY_BYTES) =>
  bytesToHex(randomBytes(length));

/** Not stretched, as a phone is too slow for that: guard it like the password. */
export const loginSecret = ({serial, userId, password}) =>
  bytesToHex(sha512(joinTexts(serial, userId, password)));

/** Names a password to one who knows it. It opens no handshake. */
export const passwordTagOf = secret => bytesToHex(sha256(hexToBytes(secret)));

/** Each call gives the cipher for the next message, so none can be replayed or dropped. */
const cipherSequence = (sharedKey, direction) => {
  const key = expand(sha512, sharedKey, joinTexts(direction), KEY_BYTES);
  let count = 0;
  return () => {
    const nonce = new Uint8Array(NONCE_BYTES);
    viewOf(nonce).setUint32(NONCE_BYTES - 4, count++);
    return chacha20poly1305(key, nonce);
  };
};

/**
 * Gives `share`, and `finish(peerShare)` -> `{seal(value), open(box)}`.
 * `finish` and `open` throw on anything that the right peer would not send.
 */
export const startHandshake = ({isPhone, secret, serial, userId, sid}) => {
  const cpace = startCpace({
    isInitiator: isPhone,
    secret: hexToBytes(secret),
    channel: joinTexts(serial, userId),
    sid: hexToBytes(sid),
  });

  const finish = peerShare => {
    const key = cpace.finish(hexToBytes(peerShare));
    const sending = cipherSequence(key, isPhone ? 'to link' : 'to phone');
    const receiving = cipherSequence(key, isPhone ? 'to phone' : 'to link');
    return {
      seal: value =>
        toText(sending().encrypt(toBytes(JSON.stringify(value))), 'base64'),
      open: box =>
        JSON.parse(toText(receiving().decrypt(toBytes(String(box), 'base64')))),
    };
  };

  return {share: bytesToHex(cpace.share), finish};
};
