// Baichuan's hashes and its three ciphers. Each starts afresh for every document.
import {cfb} from '@noble/ciphers/aes.js';
import {md5} from '@noble/hashes/legacy.js';
import {toBytes, toText} from '../../../net/bytes.js';

const MASK_KEY = [0x1f, 0x2d, 0x3c, 0x4b, 0x5a, 0x69, 0x78, 0xff];
const AES_IV = '0123456789abcdef';
const HASH_DIGITS = 31;
const KEY_DIGITS = 16;

/**
 * @typedef {object} Cipher
 * @property {(bytes: Uint8Array, tag: number) => Uint8Array} encrypt
 * @property {(bytes: Uint8Array, tag: number) => Uint8Array} decrypt
 */

export const loginHash = text =>
  toText(md5(toBytes(text)), 'hex')
    .toUpperCase()
    .slice(0, HASH_DIGITS);

const unchanged = bytes => bytes;
const mask = (bytes, tag) =>
  bytes.map((byte, index) => byte ^ tag ^ MASK_KEY[(index + tag) % 8]);

const CLEAR = {encrypt: unchanged, decrypt: unchanged};
export const MASK = {encrypt: mask, decrypt: mask};

const aes = secret => {
  const key = toBytes(loginHash(secret).slice(0, KEY_DIGITS));
  const iv = toBytes(AES_IV);
  return {
    encrypt: bytes => cfb(key, iv).encrypt(bytes),
    decrypt: bytes => cfb(key, iv).decrypt(bytes),
  };
};

/** The low byte of the greeting's status is the device's choice. A login is never in AES. */
export const loginCipher = status => (status & 0xff ? MASK : CLEAR);

export const sessionCipher = (status, nonce, password) =>
  [CLEAR, MASK][status & 0xff] ?? aes(`${nonce}-${password}`);
