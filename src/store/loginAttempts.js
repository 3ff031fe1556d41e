// The user's tries at logging in with one client, and the questions between
// them. A typed password waits here, outside React and Redux, until the
// recorder accepts or refuses it.
import {toFailure} from '../net/RecorderError';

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
export const createLoginAttempts = ({client, device, onChange, onOutcome}) => {
  let typedPassword;
  let latestTry = 0;

  const promptFor = (failure, asksPassword) => ({
    device,
    failure,
    asksPassword,
    answer: password =>
      asksPassword
        ? connect({password, prompted: true})
        : connect({accept: failure.code}),
    cancel: () => onChange({prompt: null}),
  });

  const fail = (failure, prompted) => {
    const refused = ['authFailed', 'badInput'].includes(failure.code);
    if (refused) {
      typedPassword = undefined;
    }
    const asksPassword =
      failure.code === 'passwordNeeded' || Boolean(refused && prompted);
    const asks = asksPassword || CONSENTS.includes(failure.code);
    onChange({
      connecting: false,
      failure,
      prompt: asks ? promptFor(failure, asksPassword) : null,
    });
    onOutcome({failure});
  };

  const connect = async ({password, accept, prompted} = {}) => {
    const thisTry = ++latestTry;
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
      fail(outcome.failure, prompted);
    } else {
      typedPassword = undefined;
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
