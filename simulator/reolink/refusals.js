// The errors of Reolink's API, which all come under HTTP 200.
const refusal = (rspCode, detail) => ({error: {detail, rspCode}});

export const BAD_PARAMETER = refusal(-4, 'param error');
export const MAX_SESSION = refusal(-5, 'max session');
export const LOGIN_FIRST = refusal(-6, 'please login first');
export const TIMEOUT = refusal(-8, 'timeout');
export const NOT_SUPPORTED = refusal(-9, 'not support');
export const NO_ABILITY = refusal(-26, 'ability error');
export const BAD_CHANNEL = refusal(-49, 'channel error');
export const OFFLINE = refusal(-99, 'device offline');

export const wrongPassword = (triesLeft, secondsLeft) => ({
  error: {
    ...refusal(-502, 'password wrong').error,
    auth_warning_info: {remain_times: triesLeft, unlock_time: secondsLeft},
  },
});

/** `results` are `[command name, {value} or {error}]`. The JSON is labelled as HTML. */
export const jsonReply = results => ({
  type: 'text/html',
  body: JSON.stringify(
    results.map(([cmd, result]) => ({
      cmd,
      code: result.error ? 1 : 0,
      ...result,
    })),
  ),
});
