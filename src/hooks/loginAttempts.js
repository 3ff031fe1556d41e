// The user's tries at logging in with one client, and the questions between
// them. A typed password waits here, outside React and Redux, until the
// recorder accepts it.
import {isRefusal, policyOf} from '../core/failures.js';
import {toFailure} from '../core/RecorderError.js';
import {refusalOf} from '../devices/refusal.js';

const WAS_REFUSED = {code: 'passwordNeeded', reason: 'refused'};

// What to ask, by a failure's `code_reason` or else its code.
const QUESTIONS = {
  passwordNeeded: 'password',
  passwordNeeded_refused: 'refused',
  consentNeeded: 'basic',
  consentNeeded_downgrade: 'downgrade',
  consentNeeded_replay: 'replay',
  identityChanged: 'serial',
  identityChanged_certificate: 'certificate',
  confirmNeeded: 'found',
  notFoundLocally: 'notFound',
};

export const IDLE = {
  connecting: false,
  info: null,
  failure: null,
  prompt: null,
};

/**
 * @typedef {object} Prompt
 * @property {object} device
 * @property {import('../core/RecorderError').Failure} failure
 * @property {string} question Its text is `devices.prompt.<question>`.
 * @property {boolean} asksPassword
 * @property {Function} answer Takes a password, or `{host, port?}` for a serial
 *   number that was not found. With no password, the saved one is sent.
 * @property {Function} cancel
 */

/**
 * `onChange` gets the changed fields of IDLE. `onOutcome` gets `{info?, failure?,
 * password?}` after each try; `password` is there if it was typed.
 */
export const createLoginAttempts = ({
  client,
  device,
  onChange,
  onOutcome,
  onCancel = () => onChange({prompt: null}),
}) => {
  let typedPassword;
  let wasPrompted = false;
  let lastFailure = null;
  let latestTry = 0;
  let isHeldBack = Boolean(device.passwordRef && refusalOf(device));

  const promptFor = failure => {
    const {code, reason} = failure;
    const question =
      wasPrompted && (isRefusal(failure) || code === 'badInput')
        ? 'password'
        : (QUESTIONS[`${code}_${reason}`] ?? QUESTIONS[code]);
    const asksPassword = ['password', 'refused'].includes(question);
    const answer = typed => {
      isHeldBack = false;
      wasPrompted ||= asksPassword;
      if (question === 'notFound') {
        return connect({localAddress: typed});
      }
      return connect(asksPassword ? {password: typed} : {accept: code});
    };
    return question
      ? {device, failure, question, asksPassword, answer, cancel: onCancel}
      : null;
  };

  const succeed = info => {
    const password = typedPassword;
    typedPassword = undefined;
    wasPrompted = false;
    // The client goes on trying by itself after such a failure.
    if (lastFailure && policyOf(lastFailure).isRetried) {
      lastFailure = null;
      onChange({prompt: null});
    }
    onChange({connecting: false, info, failure: lastFailure});
    onOutcome({info, failure: lastFailure, password});
  };

  const fail = failure => {
    lastFailure = failure;
    onChange({connecting: false, failure, prompt: promptFor(failure)});
    onOutcome({failure, password: typedPassword});
  };

  const connect = async ({password, ...answer} = {}) => {
    if (isHeldBack) {
      fail(WAS_REFUSED);
      return;
    }
    const thisTry = ++latestTry;
    typedPassword = password ?? typedPassword;
    onChange({connecting: true, failure: null, prompt: null});
    lastFailure = null;
    const ifLatest = handle => result =>
      thisTry === latestTry && handle(result);
    await client.connect({password: typedPassword, ...answer}).then(
      ifLatest(succeed),
      ifLatest(error => fail(toFailure(error))),
    );
  };

  return {
    connect,
    /** These two are for what the client reports by itself, as events. */
    succeed,
    fail,
    /** Whatever is still on its way is then dropped. */
    abandon: () => {
      latestTry++;
      typedPassword = undefined;
    },
  };
};
