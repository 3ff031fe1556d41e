// Reolink's results, and its spelling of times.

export const ERRORS = {
  parameter: [-4, 'param error'],
  maxSession: [-5, 'max session'],
  notLoggedIn: [-6, 'please login first'],
  timeout: [-8, 'timeout'],
  unsupported: [-9, 'not support'],
  ability: [-26, 'ability error'],
  channel: [-49, 'invalid channel'],
  offline: [-99, 'device offline'],
  wrongPassword: [-502, 'password wrong'],
};

export const refusal = ([rspCode, detail], more) => ({
  code: 1,
  error: {...more, detail, rspCode},
});
export const success = value => ({code: 0, value});

/** Errors too come under HTTP 200, and all of it is labelled HTML. */
export const resultsReply = results => ({
  type: 'text/html',
  body: JSON.stringify(results, null, 3),
});

export const isCamera = ({quirks}) => quirks.form === 'camera';

export const spellTime = ({year, month, day, hour, minute, second}) => ({
  year,
  mon: month,
  day,
  hour,
  min: minute,
  sec: second,
});

export const readTime = (wall, {year, mon, day, hour, min, sec}) =>
  wall.fromParts({year, month: mon, day, hour, minute: min, second: sec});
