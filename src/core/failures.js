// What each failure means, from driver to tile to command line. A row is named
// by the code, or by `code_reason` where one reason differs from its code; the
// line that the user reads has the same name in `src/locales/*/failures.json`.

/**
 * @typedef {object} FailurePolicy
 * @property {keyof KINDS} kind
 * @property {boolean} isRetried Whether the engine tries again unasked.
 * @property {number} [longestDelayMs] Where retries stay closer together than usual.
 * @property {'noSignal' | 'authFailed' | 'offline'} tileState
 * @property {('retry' | 'edit' | 'skip')[]} buttons
 */

const KINDS = {
  // Trying again could lock the account, or send the password to a stranger.
  needsUser: {isRetried: false, tileState: 'authFailed'},
  // The same, before any login was sent: none has failed.
  question: {kind: 'needsUser', isRetried: false, tileState: 'offline'},
  // The way to the recorder is down, which says nothing of any one channel.
  offline: {isRetried: true, tileState: 'offline'},
  // The recorder answered, and will answer this one call the same way again.
  declined: {isRetried: false, tileState: 'noSignal'},
  // The recorder is there, and may do better next time.
  passing: {isRetried: true, tileState: 'noSignal'},
  // Video arrives that this phone cannot show.
  unplayable: {isRetried: false, tileState: 'noSignal'},
  // The cause is on this phone.
  local: {isRetried: false, tileState: 'offline'},
};

const row = (kind, ...buttons) => ({kind, ...KINDS[kind], buttons});

/** @type {Record<string, FailurePolicy>} */
export const FAILURES = {
  authFailed: row('needsUser', 'edit'),
  authFailed_pairing: row('needsUser', 'retry'),
  lockedOut: row('needsUser', 'retry', 'edit'),
  passwordNeeded: row('question', 'retry'),
  passwordNeeded_refused: row('needsUser', 'retry', 'edit'),
  consentNeeded: row('question', 'retry'),
  confirmNeeded: row('question', 'retry'),
  identityChanged: row('question', 'retry'),

  unreachable: row('offline', 'retry'),
  unreachable_viewerStopped: row('local'),
  wrongType: row('offline', 'edit'),
  notFoundLocally: row('offline', 'retry'),
  rendezvousUnreachable: row('offline', 'retry', 'edit'),
  // Asking costs the recorder nothing, and the server does not count it.
  linkOffline: {...row('offline', 'retry'), longestDelayMs: 1500},
  linkOffline_unknown: row('offline', 'retry', 'edit'),
  linkOffline_unpaired: row('question', 'retry'),

  forbidden: row('declined', 'retry'),
  forbidden_video: row('declined', 'retry', 'edit'),
  unsupported: row('declined', 'retry'),

  busy: row('passing', 'retry'),
  badReply: row('passing', 'retry'),
  noSignal: row('passing', 'retry'),
  noSignal_path: row('passing', 'retry', 'edit'),
  noRecording: row('passing'),
  unreadable: row('passing', 'retry', 'skip'),
  streamPortClosed: row('passing', 'edit'),

  unsupportedCodec: row('unplayable'),
  noDecoder: row('unplayable'),
  scrambled: row('unplayable', 'retry'),

  badInput: row('local', 'edit'),
  keystoreLocked: row('local', 'retry'),
  unlockFailed: row('local', 'retry'),
  saveFailed: row('local', 'retry'),
  listUnreadable: row('local', 'retry'),
  listDamaged: row('local', 'retry'),
  listTooNew: row('local'),
  listFull: row('local'),
  // Whatever was cut short by a dropped connection goes on over the next one.
  cancelled: row('passing', 'retry'),
  // A bug of ours. One odd frame or reply may be all that set it off.
  internal: row('passing', 'retry'),
};

/**
 * For a `RecorderError`, a failure as plain data, or any other error.
 * @returns {FailurePolicy}
 */
export const policyOf = ({code, details, reason = details?.reason}) =>
  FAILURES[`${code}_${reason}`] ?? FAILURES[code] ?? FAILURES.internal;

const isKind = kind => failure => policyOf(failure).kind === kind;

export const needsUser = isKind('needsUser');
export const isOffline = isKind('offline');
export const isDeclined = isKind('declined');
export const isUnplayable = isKind('unplayable');

/** The recorder was reached and had a slot free, but the video asked for did not come. */
export const gaveNoVideo = ({code}) =>
  ['noSignal', 'noRecording', 'badReply'].includes(code);

/** The recorder turned the login down, and each repeat counts towards a lock-out. */
export const isRefusal = failure =>
  [FAILURES.authFailed, FAILURES.lockedOut].includes(policyOf(failure));
