// The user's tries at logging in with one client, and the questions between
// them. A typed password waits here, outside React and Redux, until the
// recorder accepts it.
import {toFailure} from '../core/RecorderError';
import {NOT_REACHED} from '../store/devicesSlice';

const REFUSALS = ['authFailed', 'badInput'];
const QUESTIONS = [
  'consentNeeded',
  'identityChanged',
  'confirmNeeded',
  'notFoundLocally',
];

export const IDLE = {
  connecting: false,
  info: null,
  failure: null,
  prompt: null,
};

/**
 * `onChange` gets the changed fields of IDLE. `onOutcome` gets `{info,
 * password?}` or `{failure}` after each try. A prompt is `{device, failure,
 * asksPassword, answer(typed?), cancel()}`; what is typed is a password, or
 * `{host, port?}` for a serial number that was not found.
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

  const promptFor = (failure, asksPassword) => ({
    device,
    failure,
    asksPassword,
    answer: typed => {
      wasPrompted ||= asksPassword;
      if (failure.code === 'notFoundLocally') {
        return connect({localAddress: typed});
      }
      return connect(asksPassword ? {password: typed} : {accept: failure.code});
    },
    cancel: onCancel,
  });

  const succeed = info => {
    const password = typedPassword;
    typedPassword = undefined;
    wasPrompted = false;
    // After a change of network the client may find a lost recorder by itself.
    if (NOT_REACHED.includes(lastFailure?.code)) {
      lastFailure = null;
      onChange({prompt: null});
    }
    onChange({connecting: false, info, failure: lastFailure});
    onOutcome({info, password});
  };

  const fail = failure => {
    lastFailure = failure;
    const asksPassword =
      failure.code === 'passwordNeeded' ||
      (wasPrompted && REFUSALS.includes(failure.code));
    const prompt =
      asksPassword || QUESTIONS.includes(failure.code)
        ? promptFor(failure, asksPassword)
        : null;
    onChange({connecting: false, failure, prompt});
    onOutcome({failure});
  };

  const connect = async ({password, ...answer} = {}) => {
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
