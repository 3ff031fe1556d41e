// CPace over ristretto255 with SHA-512 (draft-irtf-cfrg-cpace): two sides that
// share a password get one key, and an impostor gets one guess.
import {ristretto255, ristretto255_hasher} from '@noble/curves/ed25519.js';
import {bytesToNumberLE} from '@noble/curves/utils.js';
import {sha512} from '@noble/hashes/sha2.js';
import {randomBytes} from '@noble/hashes/utils.js';
import {concatBytes, toBytes} from '../net/bytes.js';

const DOMAIN = 'CPaceRistretto255';
const HASH_BLOCK_BYTES = 128;
const NOTHING = new Uint8Array(0);

const leb128 = number =>
  number < 0x80 ? [number] : [(number & 0x7f) | 0x80, ...leb128(number >> 7)];

/** Each part after its length, so that no two lists join to the same bytes. */
export const joinWithLengths = (...parts) =>
  concatBytes(parts.flatMap(part => [leb128(part.length), part]));

const generatorOf = ({secret, channel, sid}) => {
  const domain = toBytes(DOMAIN);
  const used = joinWithLengths(domain, secret).length + 1;
  const padding = new Uint8Array(Math.max(0, HASH_BLOCK_BYTES - used));
  return ristretto255_hasher.deriveToCurve(
    sha512(joinWithLengths(domain, secret, padding, channel, sid)),
  );
};

const randomScalar = () => {
  const bytes = randomBytes(32);
  // 252 bits, which is below the order of the group.
  bytes[31] &= 0x0f;
  return bytes;
};

/**
 * Gives this side's `share`, and `finish(peerShare)`, which gives the 64-byte
 * key, or throws if that is not a valid share.
 */
export const startCpace = ({
  isInitiator,
  scalar = randomScalar(),
  ownData = NOTHING,
  peerData = NOTHING,
  ...inputs
}) => {
  const factor = bytesToNumberLE(scalar);
  const share = generatorOf(inputs).multiply(factor).toBytes();

  const finish = peerShare => {
    const point = ristretto255.Point.fromBytes(peerShare).multiply(factor);
    if (point.is0()) {
      throw new Error('The share is the neutral element');
    }
    const own = joinWithLengths(share, ownData);
    const peer = joinWithLengths(peerShare, peerData);
    return sha512(
      concatBytes([
        joinWithLengths(toBytes(`${DOMAIN}_ISK`), inputs.sid, point.toBytes()),
        ...(isInitiator ? [own, peer] : [peer, own]),
      ]),
    );
  };

  return {share, finish};
};
