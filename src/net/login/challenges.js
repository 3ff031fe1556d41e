// Reads WWW-Authenticate and writes Authorization (RFC 2617, 7616 and 7617).
import {md5} from '@noble/hashes/legacy.js';
import {sha256, sha512_256} from '@noble/hashes/sha2.js';
import {bytesToHex, randomBytes} from '@noble/hashes/utils.js';
import {toBytes, toText} from '../bytes.js';

const HASHES = new Map([
  ['MD5', md5],
  ['SHA-256', sha256],
  ['SHA-512-256', sha512_256],
]);
const WORD_OR_PARAMETER =
  /([\w-]+)(?:\s*=\s*(?:"((?:[^"\\]|\\.)*)"|([^\s,]*)))?/g;

const parseChallenges = header => {
  const challenges = [];
  for (const [, word, quoted, bare] of header.matchAll(WORD_OR_PARAMETER)) {
    const value = quoted?.replace(/\\(.)/g, '$1') ?? bare;
    if (value === undefined) {
      challenges.push({scheme: word.toLowerCase(), params: {}});
    } else if (challenges.length > 0) {
      challenges[challenges.length - 1].params[word.toLowerCase()] = value;
    }
  }
  return challenges;
};

const toDigest = ({realm = '', nonce, opaque, algorithm, qop, stale}) => {
  const name = (algorithm || 'MD5').toUpperCase();
  const hash = HASHES.get(name.replace(/-SESS$/, ''));
  const usable = hash && nonce && (!qop || /(^|,)\s*auth\s*(,|$)/i.test(qop));
  return (
    usable && {
      scheme: 'digest',
      realm,
      nonce,
      opaque,
      algorithm: algorithm || undefined,
      hash,
      perSession: name.endsWith('-SESS'),
      qop: qop ? 'auth' : undefined,
      stale: /^true$/i.test(stale),
      count: 0,
    }
  );
};

/** The first Digest challenge that can be answered, else a Basic one, else null. */
export const chooseChallenge = (header = '') => {
  const challenges = parseChallenges(header);
  return (
    challenges
      .filter(({scheme}) => scheme === 'digest')
      .map(({params}) => toDigest(params))
      .find(Boolean) ??
    challenges.find(({scheme}) => scheme === 'basic') ??
    null
  );
};

const quote = value =>
  value === undefined ? undefined : `"${value.replace(/["\\]/g, '\\$&')}"`;

/** Each call counts as one use of the challenge's nonce. */
export const answerChallenge = (
  challenge,
  {userId, password},
  {method, uri, cnonce = bytesToHex(randomBytes(8))},
) => {
  if (challenge.scheme === 'basic') {
    return `Basic ${toText(toBytes(`${userId}:${password}`), 'base64')}`;
  }
  const {realm, nonce, opaque, algorithm, hash, perSession, qop} = challenge;
  const digest = (...parts) => bytesToHex(hash(toBytes(parts.join(':'))));
  const nc = (++challenge.count).toString(16).padStart(8, '0');
  const secret = digest(userId, realm, password);
  const response = digest(
    perSession ? digest(secret, nonce, cnonce) : secret,
    nonce,
    ...(qop ? [nc, cnonce, qop] : []),
    digest(method, uri),
  );
  // LIVE555 cameras read the first five fields in exactly this order.
  const fields = {
    username: quote(userId),
    realm: quote(realm),
    nonce: quote(nonce),
    uri: quote(uri),
    response: quote(response),
    algorithm,
    opaque: quote(opaque),
    qop,
    nc: qop && nc,
    cnonce: qop || perSession ? quote(cnonce) : undefined,
  };
  return `Digest ${Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${value}`)
    .join(', ')}`;
};
