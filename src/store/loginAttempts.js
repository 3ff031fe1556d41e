// The user's tries at logging in with one client, and the questions between
// them. A typed password waits here, outside React and Redux, until the
// recorder accepts it.
import {toFailure} from '../net/RecorderError';

const REFUSALS = ['authFailed', 'badInput'];
const CONSENTS = ['consentNeeded', 'identityChanged', 'confirmNeeded'];

export const IDLE = {
  connecting: false,
  info: null,
  failure: null,
  prompt: null,
};

/**
 * `onChange` gets the changed fields of IDLE. `onOutcome` gets `{info,
 * password?}` or `{failure}` after each try. A prompt is `{device, failure,
 * asksPassword, answer(password?), cancel()}`.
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
  // Set while the client holds a password from the prompt that was refused.
  let refusedPrompt = null;
  let latestTry = 0;

  const promptFor = (failure, asksPassword) => ({
    device,
    failure,
    asksPassword,
    answer: password => {
      wasPrompted ||= asksPassword;
      return connect(asksPassword ? {password} : {accept: failure.code});
    },
    cancel: onCancel,
  });

  const fail = failure => {
    const asksAgain = wasPrompted && REFUSALS.includes(failure.code);
    const asksPassword = asksAgain || failure.code === 'passwordNeeded';
    const prompt =
      asksPassword || CONSENTS.includes(failure.code)
        ? promptFor(failure, asksPassword)
        : null;
    refusedPrompt = asksAgain ? prompt : null;
    onChange({connecting: false, failure, prompt});
    onOutcome({failure});
  };

  const connect = async ({password, accept} = {}) => {
    if (refusedPrompt && password === undefined) {
      // Sending it again would only count towards a lock-out.
      onChange({prompt: refusedPrompt});
      return;
    }
    const thisTry = ++latestTry;
    refusedPrompt = null;
    typedPassword = password ?? typedPassword;
    onChange({connecting: true, failure: null, prompt: null});
    const outcome = await client
      .connect({password: typedPassword, accept})
      .then(
        info => ({info, password: typedPassword}),
        error => ({failure: toFailure(error)}),
      );
    if (thisTry !== latestTry) {
      return;
    }
    if (outcome.failure) {
      fail(outcome.failure);
    } else {
      typedPassword = undefined;
      wasPrompted = false;
      onChange({connecting: false, info: outcome.info});
      onOutcome(outcome);
    }
  };

  return {
    connect,
    /** For a failure that the client reports later, by itself. */
    fail,
    /** Whatever is still on its way is then dropped. */
    abandon: () => {
      latestTry++;
      typedPassword = undefined;
    },
  };
};
