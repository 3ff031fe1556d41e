// Reads the replies of Dahua's CGI into plain data.
import {RecorderError} from '../../core/RecorderError.js';
import {parseLocalTime} from '../../core/zone.js';
import {httpFailure} from '../../net/http/httpFailures.js';
import {notPermitted} from '../../net/login/loginGuard.js';
import {isTrue, readRows} from '../shared/keyValues.js';
import {expectTimes} from '../shared/localSpans.js';

/** The failure that a reply stands for, or null. Errors also come under HTTP 200. */
export const readFailure = (status, text) => {
  const secondsLeft = Number(/"RmLock"\s*:\s*(\d+)/.exec(text)?.[1]);
  if (status !== 200 && secondsLeft > 0) {
    return new RecorderError('lockedOut', 'The account is locked.', {
      secondsLeft,
    });
  }
  if (status !== 401 && /^(Error\s+Invalid )?Authority\b/.test(text)) {
    return notPermitted();
  }
  if (
    [400, 404, 501].includes(status) ||
    (status === 200 && text.startsWith('Error'))
  ) {
    return new RecorderError('unsupported', 'The recorder refused the call.', {
      isBadRequest:
        status <= 400 && !/Not Implemented|Unavailable|Internal/i.test(text),
    });
  }
  return status === 200 ? null : httpFailure({status});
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
    ptz: null,
  }));
};

export const readStreamPort = values =>
  Number(values.get('table.RTSP.Port')) || undefined;

/** The number that `getOutSlots` and the like answer with. */
export const readResult = values => {
  if (!/^\d+$/.test(values.get('result'))) {
    throw new RecorderError('badReply', 'The reply holds no result.', {
      // Some firmware answers so to a call that it lacks.
      fault: values.size === 0 && 'empty',
    });
  }
  return Number(values.get('result'));
};

const valuesUnder = (fields, prefix) =>
  [...fields].filter(([key]) => key.startsWith(prefix)).map(([, text]) => text);

const readKind = fields =>
  valuesUnder(fields, 'Flags[').includes('Event') ||
  (!fields.has('Flags[0]') && fields.has('Events[0]')) ||
  /\[[MA]]/.test(fields.get('FilePath') ?? '')
    ? 'event'
    : 'normal';

/** One page of a search. `index` is the channel as the results count. */
export const readItems = values => {
  const rows = readRows(values, /^items\[(\d+)]\.(.+)/);
  if (rows.length === 0 && values.get('found') !== '0') {
    throw new RecorderError('badReply', 'The reply is no list of files.');
  }
  return expectTimes(
    rows.map(([, fields]) => ({
      start: parseLocalTime(fields.get('StartTime')),
      end: parseLocalTime(fields.get('EndTime')),
      index: Number(fields.get('Channel')),
      kind: readKind(fields),
      stream: /^Extra/.test(fields.get('VideoStream')) ? 'sub' : 'main',
      isStill: fields.get('Type') === 'jpg',
    })),
  );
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

/** Some firmware puts `presets.` before each key. */
export const readPresets = values =>
  readRows(values, /presets\[(\d+)]\.(.+)/)
    .filter(([, fields]) => fields.get('Enable') !== 'false')
    .map(([, fields]) => ({
      id: Number(fields.get('Index')),
      name: fields.get('Name') || null,
    }))
    .filter(({id}) => id > 0);
