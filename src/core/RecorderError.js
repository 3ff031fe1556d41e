// The one vocabulary of failures, from driver to tile to command line.

export const FAILURE_CODES = [
  'unreachable',
  'wrongType',
  'authFailed',
  'lockedOut',
  'forbidden',
  'busy',
  'unsupported',
  'streamPortClosed',
  'identityChanged',
  'badReply',
  'badInput',
  'noSignal',
  'noRecording',
  'noDecoder',
  'unsupportedCodec',
  'passwordNeeded',
  'consentNeeded',
  'confirmNeeded',
  'notFoundLocally',
  'rendezvousUnreachable',
  'linkOffline',
  'keystoreLocked',
  'saveFailed',
  'listUnreadable',
  'listDamaged',
  'listTooNew',
  'listFull',
  'cancelled',
];

export class RecorderError extends Error {
  /** `details` is plain data for the screens, such as `{port}` or `{secondsLeft}`. */
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'RecorderError';
    this.code = code;
    this.details = details;
  }
}

/** Any error as plain data. One that has no name yet came from reading a reply. */
export const toFailure = error =>
  error instanceof RecorderError
    ? {...error.details, code: error.code, message: error.message}
    : {code: 'badReply', message: error.message};
