// Reads the replies of Dahua's CGI into plain data.
import {RecorderError} from '../../core/RecorderError.js';
import {measureClock, unknownClock} from '../../core/recorderClock.js';
import {
  fixedZone,
  fromLocalTime,
  offsetMinutesAt,
  parseLocalTime,
} from '../../core/zone.js';
import {isTrue, readRows} from '../shared/keyValues.js';

const SUMMER_SHIFT_MINUTES = 60;

/** The failure that a reply stands for, or null. Errors also come under HTTP 200. */
export const readFailure = (status, text) => {
  const secondsLeft = Number(/"RmLock"\s*:\s*(\d+)/.exec(text)?.[1]);
  if (status !== 200 && secondsLeft > 0) {
    return new RecorderError('lockedOut', 'The account is locked.', {
      secondsLeft,
    });
  }
  if (status === 401) {
    return new RecorderError('authFailed', 'The login was refused.');
  }
  if (status === 403) {
    return new RecorderError('forbidden', 'This user may not do that.');
  }
  if (status === 503) {
    return new RecorderError('busy', 'The recorder is busy.');
  }
  if (
    [400, 404, 501].includes(status) ||
    (status === 200 && text.startsWith('Error'))
  ) {
    return new RecorderError('unsupported', 'The recorder refused the call.');
  }
  return status === 200
    ? null
    : new RecorderError('badReply', `The recorder answered HTTP ${status}.`);
};

/** Recorders call themselves `31` and some cameras `IP Camera`: a model has letters and digits. */
const isModelName = text => /[a-z]/i.test(text ?? '') && /\d/.test(text);

/** `updateSerial` comes last because it can name a sibling model. */
export const readIdentity = values => ({
  model:
    ['type', 'deviceType', 'updateSerial']
      .map(key => values.get(key))
      .find(isModelName) ?? 'Dahua',
  serialNumber: values.get('serialNumber') || values.get('sn') || null,
});

/** Titles list unused slots too; the encoder table lists only those with a camera. */
export const readChannels = (titles, encoders) => {
  const names = new Map(readRows(titles, /^table\.ChannelTitle\[(\d+)]\.(.+)/));
  const inUse = readRows(encoders, /^table\.Encode\[(\d+)]\.(.+)/);
  return (inUse.length > 0 ? inUse : [...names]).map(([index]) => ({
    number: index + 1,
    name: names.get(index)?.get('Name') || null,
    ptz: false,
  }));
};

export const readStreamPort = values =>
  Number(values.get('table.RTSP.Port')) || undefined;

/** `Week` is 1 to 4, or -1 for the last; with 0, `Day` is a date and not a weekday. */
const readChange = (locales, name) => {
  const field = key => Number(locales.get(`table.Locales.${name}.${key}`) ?? 0);
  const [month, week, day] = ['Month', 'Week', 'Day'].map(field);
  const minutes = field('Hour') * 60 + field('Minute');
  return week === 0
    ? {month, day, minutes}
    : {month, week: week < 0 ? 5 : week, weekday: day % 7, minutes};
};

/** The zone's index is the maker's own, so the offset is measured and only the summer rule is read. */
export const readClock = (time, locales, nowMs) => {
  const localTime = parseLocalTime(time.get('result'));
  if (!localTime) {
    return unknownClock();
  }
  const measured = measureClock({localTime, nowMs});
  const start = readChange(locales, 'DSTStart');
  const end = readChange(locales, 'DSTEnd');
  if (
    !isTrue(locales.get('table.Locales.DSTEnable')) ||
    !(start.month && end.month)
  ) {
    return measured;
  }
  const withRule = offsetMinutes => ({
    offsetMinutes,
    summer: {offsetMinutes: offsetMinutes + SUMMER_SHIFT_MINUTES, start, end},
  });
  const present = measured.zone.offsetMinutes;
  const instant = fromLocalTime(fixedZone(present), localTime);
  const zone = [present, present - SUMMER_SHIFT_MINUTES]
    .map(withRule)
    .find(candidate => offsetMinutesAt(candidate, instant) === present);
  return zone ? {zone, skewMs: measured.skewMs} : measured;
};

const valuesUnder = (fields, prefix) =>
  [...fields].filter(([key]) => key.startsWith(prefix)).map(([, text]) => text);

const readKind = fields =>
  valuesUnder(fields, 'Flags[').includes('Event') ||
  /\[[MA]]/.test(fields.get('FilePath') ?? '')
    ? 'event'
    : 'normal';

/** One page of a search. `count` includes the snapshots, which `files` leaves out. */
export const readFiles = values => {
  const items = readRows(values, /^items\[(\d+)]\.(.+)/).map(([, row]) => row);
  return {
    count: items.length,
    files: items
      .filter(fields => fields.get('Type') !== 'jpg')
      .map(fields => ({
        start: parseLocalTime(fields.get('StartTime')),
        end: parseLocalTime(fields.get('EndTime')),
        channel: Number(fields.get('Channel')) + 1,
        kind: readKind(fields),
        stream: /^Extra/.test(fields.get('VideoStream')) ? 'sub' : 'main',
      })),
  };
};

export const readPtzAbilities = values => {
  const speedRange = axis => [
    Number(values.get(`caps.${axis}SpeedMin`)) || 1,
    Number(values.get(`caps.${axis}SpeedMax`)) || 8,
  ];
  return {
    pan: isTrue(values.get('caps.Pan')),
    // The maker's spelling of tilt.
    tilt: isTrue(values.get('caps.Tile')),
    zoom: isTrue(values.get('caps.Zoom')),
    panSpeeds: speedRange('Pan'),
    tiltSpeeds: speedRange('Tile'),
    missingDirections: valuesUnder(values, 'caps.UnSupportDirections['),
  };
};

export const readAlarmStates = (values, count) => {
  const mask = Number(values.get('result') || NaN);
  return Array.from({length: count}, (_, index) =>
    Number.isNaN(mask) ? null : Math.floor(mask / 2 ** index) % 2 === 1,
  );
};
