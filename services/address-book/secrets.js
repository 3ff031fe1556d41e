// How account passwords and tokens are made and stored.
import {randomBytes, scrypt, timingSafeEqual} from 'node:crypto';
import {promisify} from 'node:util';
import pLimit from 'p-limit';

// 32 MB and three passes. A hash carries its own cost, so this can be raised.
const COST = {N: 2 ** 15, r: 8, p: 3};
const SALT_BYTES = 16;
const KEY_BYTES = 32;
const TOKEN_BYTES = 32;

// Half of Node's thread pool, so that a rush of sign-ins stalls nothing else.
const inTurn = pLimit(2);

const derive = (password, salt, {N, r, p}) =>
  inTurn(promisify(scrypt), password, salt, KEY_BYTES, {
    N,
    r,
    p,
    maxmem: 256 * N * r,
  });

const format = (salt, key) =>
  [
    'scrypt',
    COST.N,
    COST.r,
    COST.p,
    salt.toString('hex'),
    key.toString('hex'),
  ].join('$');

const NOBODY = format(randomBytes(SALT_BYTES), randomBytes(KEY_BYTES));

export const hashPassword = async password => {
  const salt = randomBytes(SALT_BYTES);
  return format(salt, await derive(password, salt, COST));
};

/** Without a hash it takes just as long, which hides who has an account. */
export const matchesHash = async (password, hash = NOBODY) => {
  const [, N, r, p, salt, key] = hash.split('$');
  const cost = {N: Number(N), r: Number(r), p: Number(p)};
  return timingSafeEqual(
    await derive(password, Buffer.from(salt, 'hex'), cost),
    Buffer.from(key, 'hex'),
  );
};

export const createToken = () => randomBytes(TOKEN_BYTES).toString('base64url');
