// Keeps a password out of the stream paths, which are stored and shared in the clear.
import {RecorderError} from '../core/RecorderError.js';
import {toBytes, toText} from '../net/bytes.js';

const PATH_FIELDS = ['mainPath', 'subPath'];
const PLACEHOLDER = '{password}';
// Short passwords turn up in innocent paths, as "1" does in /stream1 and /1.
const TELLING_ANYWHERE = 5;
const TELLING_AS_A_WORD = 3;

const eitherCase = letter => `[${letter}${letter.toUpperCase()}]`;

// Encoders disagree on what to escape, so each character may be either way.
const spellingsOf = character => {
  const escaped = toText(toBytes(character), 'hex')
    .replace(/../g, '%$&')
    .replace(/[a-f]/g, eitherCase);
  const raw = character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
  return `(?:${escaped}|${character === ' ' ? '[ +]' : raw})`;
};

const maskIn = (path, password, userId) => {
  const pattern = new RegExp(
    `(\\{(?:channel|user|password)\\})|${Array.from(password, spellingsOf).join('')}`,
    'g',
  );
  // With admin/admin, the first "admin" is the user ID, which is no secret.
  let mayBeUserId = userId.includes(password) && !path.includes('{user}');
  return path.replace(pattern, (found, placeholder, at) => {
    const after = path.charAt(at + found.length);
    const isWord = !/[a-z0-9]/i.test(path.charAt(at - 1) + after);
    const isTelling =
      password.length >= (isWord ? TELLING_AS_A_WORD : TELLING_ANYWHERE);
    // Before "=", it is a parameter's name, as with the password "password".
    if (placeholder || !isTelling || after === '=') {
      return found;
    }
    const isUserId = mayBeUserId;
    mayBeUserId = false;
    return isUserId ? found : PLACEHOLDER;
  });
};

export const hasPaths = device => PATH_FIELDS.some(field => device[field]);

/** The paths that hold the password, each with {password} in its place. */
export const maskedPaths = (device, password) =>
  Object.fromEntries(
    PATH_FIELDS.filter(field => device[field] && password)
      .map(field => [field, maskIn(device[field], password, device.userId)])
      .filter(([field, masked]) => masked !== device[field]),
  );

export const refusePasswordInPath = (device, password) => {
  const [field] = Object.keys(maskedPaths(device, password));
  if (field) {
    throw new RecorderError(
      'badInput',
      `A stream path holds the password: write ${PLACEHOLDER} in its place`,
      {reason: 'pathPassword', field},
    );
  }
};
