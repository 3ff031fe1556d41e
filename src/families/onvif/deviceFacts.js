// What the device service says: the clock, and where the other services are.
import {splitUrl} from '../../net/messages.js';
import {asList, textOf} from '../../net/xml.js';
import {measureClock, unknownClock} from '../../core/recorderClock.js';
import {
  fixedZone,
  fromLocalTime,
  offsetMinutesAt,
  parsePosixZone,
} from '../../core/zone.js';
import {isTrue} from '../shared/keyValues.js';
import {SERVICE_NAMESPACES} from './envelope.js';

const readLocalTime = dateTime => {
  const {Date: date, Time: time} = dateTime ?? {};
  const [year, month, day, hour, minute, second] = [
    date?.Year,
    date?.Month,
    date?.Day,
    time?.Hour,
    time?.Minute,
    time?.Second,
  ].map(Number);
  const localTime = {year, month, day, hour, minute, second};
  return year >= 1970 &&
    year < 3000 &&
    fromLocalTime(fixedZone(0), localTime) >= 0
    ? localTime
    : null;
};

/** Searches, replay and tokens all speak the device's UTC, so the skew is that clock's. */
export const readClock = ({SystemDateAndTime: stated = {}}, nowMs) => {
  const rule = parsePosixZone(textOf(stated.TimeZone?.TZ));
  const localTime = readLocalTime(stated.LocalDateTime);
  const utc = readLocalTime(stated.UTCDateTime);
  const utcMs = utc ? fromLocalTime(fixedZone(0), utc) : undefined;
  const clock = localTime
    ? measureClock({localTime, zone: rule, utcMs, nowMs})
    : {...unknownClock(), ...(rule && {zone: rule})};
  // False may mean "not now" or "never"; only in summer can the two be told apart.
  const summerIsOff =
    !localTime &&
    rule &&
    stated.DaylightSavings === 'false' &&
    offsetMinutesAt(rule, utcMs ?? nowMs) !== rule.offsetMinutes;
  return {
    zone: summerIsOff ? fixedZone(rule.offsetMinutes) : clock.zone,
    skewMs: utc ? utcMs - nowMs : clock.skewMs,
  };
};

const pathsOf = addresses =>
  Object.fromEntries(
    Object.entries(addresses)
      .map(([prefix, address]) => [prefix, textOf(address)?.split(/\s/)[0]])
      .filter(([, address]) => address)
      .map(([prefix, address]) => [prefix, splitUrl(address).path]),
  );

/** `{paths, relayCount, supportsReverse}`; of each address only the path is kept. */
export const readServices = ({Service}) => {
  const find = prefix =>
    asList(Service).find(
      ({Namespace}) =>
        textOf(Namespace)?.toLowerCase() ===
        SERVICE_NAMESPACES[prefix].toLowerCase(),
    );
  const abilities = prefix => find(prefix)?.Capabilities?.Capabilities;
  return {
    paths: pathsOf(
      Object.fromEntries(
        Object.keys(SERVICE_NAMESPACES).map(key => [key, find(key)?.XAddr]),
      ),
    ),
    relayCount: Number(abilities('tmd')?.['@RelayOutputs']) || 0,
    supportsReverse: isTrue(abilities('trp')?.['@ReversePlayback']),
  };
};

/** The same from the older call, which says nothing of reverse play. */
export const readCapabilities = ({Capabilities: all = {}}) => {
  const {DeviceIO, Recording, Search, Replay} = all.Extension ?? {};
  return {
    paths: pathsOf({
      trt: all.Media?.XAddr,
      tptz: all.PTZ?.XAddr,
      tev: all.Events?.XAddr,
      tmd: DeviceIO?.XAddr,
      trc: Recording?.XAddr,
      tse: Search?.XAddr,
      trp: Replay?.XAddr,
    }),
    relayCount:
      Number(DeviceIO?.RelayOutputs ?? all.Device?.IO?.RelayOutputs) || 0,
    supportsReverse: false,
  };
};

export const readIdentity = ({Model, Manufacturer, SerialNumber}) => ({
  model: textOf(Model) || textOf(Manufacturer) || null,
  serialNumber: textOf(SerialNumber) || null,
});
