// Reads the replies of Hanwha's SUNAPI into plain data. Its channels count
// from 0 and ours from 1.
import {RecorderError} from '../../core/RecorderError.js';
import {asList, parseXml} from '../../net/xml.js';
import {measureClock, unknownClock} from '../../core/recorderClock.js';
import {
  fixedZone,
  fromLocalTime,
  parsePosixZone,
  parseLocalTime,
} from '../../core/zone.js';
import {markedDates} from '../shared/calendar.js';
import {isTrue, readRows} from '../shared/keyValues.js';
import {placeLocalSpans} from '../shared/localSpans.js';

const UTC = fixedZone(0);
const ACCOUNT_BLOCKED = 490;
const NOT_AUTHORISED = 609;
const CHANNEL_KEY = /^Channel\.(\d+)\.(.+)/;
const HTTP_FAILURES = {
  401: ['authFailed', 'The login was refused.'],
  403: ['forbidden', 'This user may not do that.'],
  404: ['unsupported', 'The recorder does not know the call.'],
  [ACCOUNT_BLOCKED]: ['lockedOut', 'The account is blocked.'],
  503: ['busy', 'The recorder is busy.'],
};

/** The failure that a reply stands for, or null. Refusals come under HTTP 200, as `NG`. */
export const readFailure = (status, text) => {
  if (status !== 200) {
    return new RecorderError(
      ...(HTTP_FAILURES[status] ?? [
        'badReply',
        `The recorder answered HTTP ${status}.`,
      ]),
    );
  }
  if (!/^\s*NG\b/.test(text)) {
    return null;
  }
  const deviceCode = Number(/Error Code\s*:\s*(\d+)/.exec(text)?.[1] ?? 0);
  const reason = /Error Details\s*:\s*(.{1,80})/.exec(text)?.[1].trim();
  return new RecorderError(
    deviceCode === NOT_AUTHORISED ? 'forbidden' : 'unsupported',
    `The recorder refused the call: ${reason ?? 'no reason given'}.`,
    {deviceCode},
  );
};

export const readIdentity = values => ({
  model: values.get('Model'),
  serialNumber: values.get('SerialNumber') || null,
  isRecorder: /NVR|DVR|Hybrid/i.test(values.get('DeviceType')),
});

/** From the video sources or the camera register. Its `Status` stays wrong on working cameras. */
export const readChannels = values =>
  readRows(values, CHANNEL_KEY)
    .filter(([, fields]) => fields.get('State') !== 'Off')
    .map(([index, fields]) => ({
      number: index + 1,
      name: fields.get('Name') || fields.get('Title') || null,
      ptz: false,
    }));

export const readClock = (values, nowMs) => {
  const localTime = parseLocalTime(values.get('LocalTime'));
  const utc = parseLocalTime(values.get('UTCTime'));
  if (!localTime) {
    return unknownClock();
  }
  // The zone lists a summer rule even while it is switched off.
  const zone = isTrue(values.get('DSTEnable'))
    ? parsePosixZone(values.get('POSIXTimeZone'))
    : null;
  return measureClock({
    localTime,
    zone,
    utcMs: utc ? fromLocalTime(UTC, utc) : undefined,
    nowMs,
  });
};

export const readAlarmStates = values => {
  const outputs = readRows(values, /^AlarmOutput\.(\d+)()$/);
  return outputs.map(([, fields]) => isTrue(fields.get('')));
};

/** Profile numbers are not fixed: main is the largest picture and sub the smallest. */
export const chooseProfiles = (profiles, policy) => {
  const playable = readRows(profiles, /^Channel\.\d+\.Profile\.(\d+)\.(.+)/)
    .filter(([, fields]) => /^H26[45]$/.test(fields.get('EncodingType')))
    .map(([number, fields]) => {
      const [width, height] = (fields.get('Resolution') ?? '').split('x');
      return {number, pixels: width * height || 0};
    })
    .sort((a, b) => b.pixels - a.pixels);
  // A recorder serves only the profiles that its policy names.
  const named = [...policy]
    .filter(([key]) => key.endsWith('Profile'))
    .map(([, value]) => Number(value));
  const served = playable.filter(({number}) => named.includes(number));
  const choice = served.length > 0 ? served : playable;
  return {main: choice[0]?.number, sub: choice[choice.length - 1]?.number};
};

export const readDays = (values, channel, month) => {
  const marks = values.get(`Channel.${channel - 1}.Result`) ?? '';
  return markedDates(month, day => marks[day - 1] === '1');
};

export const readOverlapIds = values =>
  (values.get('OverlappedIDList')?.match(/-?\d+/g) ?? [])
    .map(Number)
    .sort((a, b) => a - b);

/** The zone that a time's suffix fixes, or null for a bare local time. */
const zoneBySuffix = (zone, text) => {
  if (text.endsWith('Z')) {
    return UTC;
  }
  return text.endsWith('DST') && zone.summer
    ? fixedZone(zone.summer.offsetMinutes)
    : null;
};

export const readSegments = (values, zone) => {
  const items = readRows(values, /^Channel\.\d+\.Result\.(\d+)\.(.+)/).map(
    ([, fields]) => ({
      texts: [fields.get('StartTime') ?? '', fields.get('EndTime') ?? ''],
      kind: /Normal|Manual|Continuous/.test(fields.get('Type') ?? 'Normal')
        ? 'normal'
        : 'event',
    }),
  );
  const hasSuffixes = items.some(({texts}) =>
    texts.some(text => zoneBySuffix(zone, text)),
  );
  if (!hasSuffixes) {
    return placeLocalSpans(
      zone,
      items.map(({texts: [start, end], kind}) => ({
        start: parseLocalTime(start),
        end: parseLocalTime(end),
        kind,
      })),
    );
  }
  // Where summer time is marked, an unmarked time in the repeated hour is the second.
  const instant = text => {
    const localTime = parseLocalTime(text);
    const own = zoneBySuffix(zone, text) ?? zone;
    return localTime
      ? fromLocalTime(own, localTime, fromLocalTime(own, localTime) + 1)
      : NaN;
  };
  return items
    .map(({texts: [start, end], kind}) => ({
      startMs: instant(start),
      endMs: instant(end),
      kind,
    }))
    .filter(({startMs, endMs}) => endMs > startMs);
};

/** The channels whose attributes name a continuous move. */
export const readPtzChannels = xml =>
  asList(parseXml(xml).attributes?.group)
    .filter(group => group['@name'] === 'PTZSupport')
    .flatMap(group => asList(group.category))
    // A camera lists its one channel's attributes with no channel around them.
    .flatMap(category => asList(category.channel ?? category))
    .filter(channel =>
      asList(channel.attribute).some(
        attribute =>
          /^Continuous\.(Pan|Tilt|Zoom)$/.test(attribute['@name']) &&
          isTrue(attribute['@value']),
      ),
    )
    .map(channel => Number(channel['@number'] ?? 0) + 1);
