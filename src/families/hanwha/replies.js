// Reads what Hanwha's SUNAPI says of the device into plain data. Its channels
// count from 0 and ours from 1.
import {RecorderError} from '../../core/RecorderError.js';
import {httpFailure} from '../../net/http/httpFailures.js';
import {asList, parseXml} from '../../net/xml.js';
import {measureClock, unreadableClock} from '../../core/recorderClock.js';
import {
  fixedZone,
  fromLocalTime,
  parsePosixZone,
  parseLocalTime,
} from '../../core/zone.js';
import {isTrue, readRows} from '../shared/keyValues.js';

const UTC = fixedZone(0);
// An unknown call, parameter or value; not implemented; not authorised; not configured.
// Any other code is a fault that may pass.
const DECLINED_CODES = {
  600: 'unsupported',
  601: 'unsupported',
  602: 'unsupported',
  603: 'unsupported',
  604: 'unsupported',
  608: 'unsupported',
  609: 'forbidden',
  612: 'unsupported',
};
const EMPTY_SLOT = /^(Off|Deactiv)/i;
const CHANNEL_KEY = /^Channel\.(\d+)\.(.+)/;

/** The failure that a reply stands for, or null. Refusals come under HTTP 200, as `NG`. */
export const readFailure = (status, text) => {
  if (status !== 200) {
    return httpFailure({status});
  }
  if (!/^\s*NG\b/.test(text)) {
    return null;
  }
  const deviceCode = Number(/Error Code\s*:\s*(\d+)/.exec(text)?.[1] ?? 0);
  const reason = /Error Details\s*:\s*(.{1,80})/.exec(text)?.[1].trim();
  return new RecorderError(
    DECLINED_CODES[deviceCode] ?? 'badReply',
    `The recorder refused the call: ${reason ?? 'no reason given'}.`,
    {deviceCode},
  );
};

export const readIdentity = values => ({
  model: values.get('Model') || 'Hanwha',
  serialNumber: values.get('SerialNumber') || null,
});

/** The maker's recorders are named as XRN-2010, SRD-1694 and HRX-1620 are. */
export const readIsRecorder = values =>
  /NVR|DVR|Hybrid/i.test(values.get('DeviceType')) ||
  /^[A-Z]R[NDX]-/.test(values.get('Model'));

/** From the video sources or the camera register. Its `Status` stays wrong on working cameras. */
export const readChannels = values =>
  readRows(values, CHANNEL_KEY)
    .filter(([, fields]) => !EMPTY_SLOT.test(fields.get('State')))
    .map(([index, fields]) => ({
      number: index + 1,
      name: fields.get('Name') || fields.get('Title') || null,
      ptz: null,
    }));

export const readClock = (values, nowMs) => {
  const localTime = parseLocalTime(values.get('LocalTime'));
  const utc = parseLocalTime(values.get('UTCTime'));
  if (!localTime) {
    throw unreadableClock();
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

/** A recorder lists its buzzer after its `relayCount` relays. */
export const readAlarmStates = (values, relayCount) =>
  readRows(values, /^AlarmOutput\.(\d+)()$/)
    .map(([, fields]) => isTrue(fields.get('')))
    .slice(0, relayCount);

export const readPresets = values =>
  readRows(values, /(?:^|\.)Preset\.(\d+)\.(.+)/).map(([id, fields]) => ({
    id,
    name: fields.get('Name') || null,
  }));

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

/** `ptzChannels` are those that name a continuous move. `relayCount` is undefined if not stated. */
export const readAbilities = xml => {
  const groups = asList(parseXml(xml).attributes?.group);
  const categoriesOf = name =>
    groups
      .filter(group => group['@name'] === name)
      .flatMap(group => asList(group.category));
  const relays = categoriesOf('IO')
    .flatMap(category => asList(category.attribute))
    .find(attribute => attribute['@name'] === 'MaxAlarmOutput');
  return {
    relayCount: /^\d+$/.test(relays?.['@value'])
      ? Number(relays['@value'])
      : undefined,
    ptzChannels: categoriesOf('PTZSupport')
      // A camera lists its one channel's attributes with no channel around them.
      .flatMap(category => asList(category.channel ?? category))
      .filter(channel =>
        asList(channel.attribute).some(
          attribute =>
            /^Continuous\.(Pan|Tilt|Zoom)$/.test(attribute['@name']) &&
            isTrue(attribute['@value']),
        ),
      )
      .map(channel => Number(channel['@number'] ?? 0) + 1),
  };
};
