// What a Xiongmai device says about itself, its channels and its clock.
import {RecorderError} from '../../../net/RecorderError.js';
import {measureClock, unknownClock} from '../../clock.js';
import {fixedZone, offsetMinutesAt, parseWall} from '../../zone.js';
import {MESSAGE} from './packets.js';

// A name that the firmware does not know can get no answer at all.
const OPTIONAL_TIMEOUT_MS = 2500;
const MOST_CHANNELS = 256;
const SUMMER_SHIFT_MINUTES = 60;
const LAST_WEEK = 5;
const WELL_SET_MS = 29 * 60000;
const NOT_GIVEN = ['unsupported', 'forbidden', 'noRecording', 'badReply'];

const count = value => Math.min(Math.max(Number(value) || 0, 0), MOST_CHANNELS);
const textOf = value => (typeof value === 'string' && value.trim()) || null;

export const readSystemInfo = info => ({
  model: textOf(info.HardWare) ?? textOf(info.DeviceModel) ?? 'Xiongmai',
  serialNumber: textOf(info.SerialNo)?.toUpperCase() ?? null,
  analogueCount: count(info.VideoInChannel),
  digitalCount: count(info.DigChannel),
  alarmOutputCount: count(info.AlarmOutChannel),
});

/** `titles` and `statuses` can be missing, or longer than the device has channels. */
export const readChannels = (slotCount, titles, statuses) => {
  const slots = Array.from({length: slotCount}, (_, index) => ({
    number: index + 1,
    name: textOf(titles?.[index]),
    // A recorder does not say which of its cameras can move.
    ptz: slotCount > 1,
  }));
  const used = slots.filter(
    (_, index) => statuses?.[index]?.Status !== 'NoConfig',
  );
  return used.length > 0 ? used : slots;
};

export const readCameraPtz = abilities =>
  abilities?.OtherFunction?.SupportPTZDirectionControl !== false;

/**
 * `Week` 0 makes `Day` a date. A Sunday entered for this year stands for that
 * week's Sunday, which keeps last year's footage right too.
 */
const readDay = ({Year, Month, Week, Day}, thisYear) => {
  if (Week) {
    return {week: Week < 0 ? LAST_WEEK : Week, weekday: Day % 7};
  }
  const dateIn = days => new Date(Date.UTC(Year, Month - 1, Day + days));
  if (!(Year >= thisYear) || dateIn(0).getUTCDay() !== 0) {
    return {day: Day};
  }
  const isLast = dateIn(7).getUTCMonth() !== Month - 1;
  return {week: isLast ? LAST_WEEK : Math.ceil(Day / 7), weekday: 0};
};

const readChange = (change, thisYear) => ({
  month: change.Month,
  ...readDay(change, thisYear),
  minutes: (change.Hour ?? 0) * 60 + (change.Minute ?? 0),
});

const isChange = change =>
  change?.Month >= 1 && change.Month <= 12 && Number.isInteger(change.Day);

export const readZone = (offsetMinutes, location, thisYear) =>
  location?.DSTRule === 'On' &&
  isChange(location.DSTStart) &&
  isChange(location.DSTEnd)
    ? {
        offsetMinutes,
        summer: {
          offsetMinutes: offsetMinutes + SUMMER_SHIFT_MINUTES,
          start: readChange(location.DSTStart, thisYear),
          end: readChange(location.DSTEnd, thisYear),
        },
      }
    : fixedZone(offsetMinutes);

export const readClock = ({time, timeZone, location, nowMs}) => {
  const wall = parseWall(time);
  if (!wall) {
    return unknownClock();
  }
  const isStated = Number.isFinite(timeZone?.timeMin);
  const offsetMinutes = isStated
    ? 0 - timeZone.timeMin
    : measureClock({wall, nowMs}).zone.offsetMinutes;
  // The offset may or may not include summer time: the clock tells which.
  const [asWinter, asSummer] = [0, SUMMER_SHIFT_MINUTES].map(shift =>
    measureClock({
      wall,
      zone: readZone(offsetMinutes - shift, location, wall.year),
      nowMs,
    }),
  );
  const includesSummer =
    offsetMinutesAt(asSummer.zone, nowMs) === offsetMinutes &&
    Math.abs(asSummer.skewMs) < WELL_SET_MS;
  return includesSummer ? asSummer : asWinter;
};

/** The value under `name`, or undefined if the device will not give it. */
export const askIfSupported = (session, id, name, signal) =>
  session
    .ask({id, name, signal, timeoutMs: OPTIONAL_TIMEOUT_MS, isOptional: true})
    .catch(error => {
      if (!NOT_GIVEN.includes(error.code)) {
        throw error;
      }
    });

export const identify = async (session, now, signal) => {
  const optional = (id, name) => askIfSupported(session, id, name, signal);
  const {channelCount} = await session.current();
  const info = await session.ask({
    id: MESSAGE.systemInfo,
    name: 'SystemInfo',
    signal,
  });
  const {analogueCount, digitalCount, ...facts} = readSystemInfo(info ?? {});
  const slotCount = analogueCount + digitalCount || count(channelCount);
  if (slotCount === 0) {
    throw new RecorderError('badReply', 'The device lists no channels.');
  }
  const time = await optional(MESSAGE.time, 'OPTimeQuery');
  const nowMs = now();
  const timeZone = await optional(MESSAGE.readConfig, 'System.TimeZone');
  const location = await optional(MESSAGE.readConfig, 'General.Location');
  const titles = await optional(MESSAGE.channelTitles, 'ChannelTitle');
  // How a hybrid numbers this list is not known, so all its slots are shown.
  const statuses =
    digitalCount === slotCount
      ? await optional(MESSAGE.readConfig, 'NetWork.ChnStatus')
      : undefined;
  return {
    ...facts,
    channels: readChannels(slotCount, titles, statuses),
    clock: readClock({time, timeZone, location, nowMs}),
    supportsReverse: false,
  };
};
