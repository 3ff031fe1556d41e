// An error named from the failure table, and the same as plain data.

/**
 * @typedef {object} Failure A `RecorderError`'s `details`, with these:
 * @property {string} code A row of `failures.js`.
 * @property {string} message In English, for the command line and reports.
 * @property {string} [reason] Picks a more exact line, such as `timeout`.
 * @property {string} [asked] The request that failed, without any secret.
 * @property {string} [got] What came instead, such as `HTTP 503`.
 */

export class RecorderError extends Error {
  /** `details` is plain data for the screens, such as `{port}` or `{secondsLeft}`. */
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'RecorderError';
    this.code = code;
    this.details = details;
  }
}

/**
 * Any error as plain data. One that nothing has named is a bug of ours.
 * @returns {Failure}
 */
export const toFailure = error =>
  error instanceof RecorderError
    ? {...error.details, code: error.code, message: error.message}
    : {code: 'internal', message: error.message, cause: error.stack};

/** @param {Failure} failure */
export const fromFailure = ({code, message, ...details}) =>
  new RecorderError(code, message, details);
