// Which failures may be tried again unasked, and how soon.

const NEEDS_USER = [
  'authFailed',
  'lockedOut',
  'passwordNeeded',
  'consentNeeded',
  'confirmNeeded',
  'identityChanged',
];
const OFFLINE = [
  'unreachable',
  'wrongType',
  'notFoundLocally',
  'rendezvousUnreachable',
  'linkOffline',
];
const FIRST_DELAY_MS = 400;
const LONGEST_DELAY_MS = 8000;

/** Trying again could lock the account, or send the password to a stranger. */
export const needsUser = error => NEEDS_USER.includes(error.code);

/** The way to the recorder is down, which says nothing of any one channel. */
export const isOffline = error => OFFLINE.includes(error.code);

/** Spread out, so that sixteen tiles do not hit a restarting recorder together. */
export const retryDelayMs = failuresInARow =>
  Math.min(FIRST_DELAY_MS * 2 ** failuresInARow, LONGEST_DELAY_MS) *
  (0.5 + Math.random() / 2);
