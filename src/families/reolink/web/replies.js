// Reolink's replies: a list of results, whose errors come under HTTP 200.
import {RecorderError} from '../../../core/RecorderError.js';

export const NOT_LOGGED_IN = -6;

const FAILURES = [
  [[-7, -27, -501, -502], 'authFailed', 'The user ID or password is wrong.'],
  [[-105], 'lockedOut', 'The device has had too many logins.'],
  [[-5], 'busy', 'The device has no session free.'],
  [[-8], 'busy', 'The device took too long over the request.'],
  [[NOT_LOGGED_IN], 'forbidden', 'The device does not honour its own login.'],
  [[-9], 'unsupported', 'The device lacks this call.'],
  [[-26], 'forbidden', 'The device denies this call to this user.'],
  [[-49, -99], 'noSignal', 'The camera on this channel is not connected.'],
];

/** The results in a reply's text, or null if it is not Reolink's. */
export const parseResults = text => {
  try {
    const results = JSON.parse(text);
    const isResult = result => result?.code !== undefined;
    return results.length > 0 && results.every(isResult) ? results : null;
  } catch {
    return null;
  }
};

/** The device's own `detail` is left out, as it can repeat the request. */
export const failureOf = ({cmd, error}) => {
  const rspCode = Number(error?.rspCode);
  const warning = error?.auth_warning_info;
  if (warning?.unlock_time > 0 || warning?.remain_times === 0) {
    return new RecorderError(
      'lockedOut',
      'The device has locked this user out.',
      {
        ...(warning.unlock_time > 0 && {
          secondsLeft: Number(warning.unlock_time),
        }),
      },
    );
  }
  const [, code, message] = FAILURES.find(([codes]) =>
    codes.includes(rspCode),
  ) ?? [[], 'badReply', `The device refused the request (${rspCode}).`];
  return new RecorderError(code, message, {
    rspCode,
    ...(/^\w{1,40}$/.test(cmd ?? '') && {asked: cmd}),
    got: `rspCode ${rspCode}`,
    ...(warning && {triesLeft: Number(warning.remain_times)}),
  });
};

export const listOf = value => (Array.isArray(value) ? value : []);

export const isRefusal = result => Number(result.code) !== 0;

export const valueOf = result => {
  if (isRefusal(result)) {
    throw failureOf(result);
  }
  return result.value ?? {};
};

export const readLocalTime = time =>
  Number.isInteger(time?.year) &&
  Number.isInteger(time.mon) &&
  Number.isInteger(time.day)
    ? {
        year: time.year,
        month: time.mon,
        day: time.day,
        hour: Number(time.hour) || 0,
        minute: Number(time.min) || 0,
        second: Number(time.sec) || 0,
      }
    : null;

export const writeLocalTime = ({year, month, day, hour, minute, second}) => ({
  year,
  mon: month,
  day,
  hour,
  min: minute,
  sec: second,
});
