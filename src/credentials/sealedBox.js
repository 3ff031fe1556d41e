// Data that only the holder of one X25519 key can open. The sender's key is made
// for one box, so its cipher key is used once and needs no nonce.
import {chacha20poly1305} from '@noble/ciphers/chacha.js';
import {x25519} from '@noble/curves/ed25519.js';
import {hkdf} from '@noble/hashes/hkdf.js';
import {sha256} from '@noble/hashes/sha2.js';
import {deflateSync, inflateSync} from 'fflate';
import {concatBytes, toBytes, toText} from '../net/bytes.js';

const PROTOCOL = toBytes('dvr-viewer handover 1');
const KEY_BYTES = 32;
const NO_NONCE = new Uint8Array(12);
const MAX_OPENED_BYTES = 8 * 1024 * 1024;

const cipherFor = (sharedSecret, senderKey, receiverKey) => {
  const bothKeys = concatBytes([senderKey, receiverKey]);
  const key = hkdf(sha256, sharedSecret, bothKeys, PROTOCOL, KEY_BYTES);
  return chacha20poly1305(key, NO_NONCE);
};

/** `{secretKey, publicKey}` */
export const createKeyPair = () => x25519.keygen();

export const seal = (value, receiverKey) => {
  const {secretKey, publicKey} = createKeyPair();
  const shared = x25519.getSharedSecret(secretKey, receiverKey);
  const packed = deflateSync(toBytes(JSON.stringify(value)));
  const cipher = cipherFor(shared, publicKey, receiverKey);
  return concatBytes([publicKey, cipher.encrypt(packed)]);
};

/** Throws if the box was sealed to another key, or has been changed. */
export const open = (box, {secretKey, publicKey}) => {
  const senderKey = box.slice(0, KEY_BYTES);
  const shared = x25519.getSharedSecret(secretKey, senderKey);
  const cipher = cipherFor(shared, senderKey, publicKey);
  const packed = cipher.decrypt(box.slice(KEY_BYTES));
  const out = new Uint8Array(MAX_OPENED_BYTES);
  return JSON.parse(toText(inflateSync(packed, {out})));
};
