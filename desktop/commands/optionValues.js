// Readers for option values, each with the message for a wrong one.
import {InvalidArgumentError} from 'commander';
import {
  parseAddress,
  parseCount,
  parseHost,
  parsePort,
  parseSerial,
} from '../../src/devices/address.js';
import {parseName} from '../../src/devices/names.js';
import {
  fixedZone,
  formatLocalTime,
  fromLocalTime,
  parseLocalTime,
} from '../../src/core/zone.js';

const UTC = fixedZone(0);

const reader = (parse, expected) => text => {
  const value = parse(text);
  if (value === null) {
    throw new InvalidArgumentError(`Expected ${expected}.`);
  }
  return value;
};

export const countUpTo = max =>
  reader(text => parseCount(text, max), `a whole number from 1 to ${max}`);

export const listenPort = reader(
  text => (text === '0' ? 0 : parsePort(text)),
  'a port from 1 to 65535, or 0 for any free one',
);

export const listenAddress = reader(
  parseHost,
  'an address with no port, such as 0.0.0.0',
);

/** `2026-03-01T00:30:00` if the text names a real time, with nothing after it. */
const realTime = text => {
  const localTime = /^[\d/.:T -]+$/.test(text) && parseLocalTime(text);
  if (!localTime) {
    return null;
  }
  const spelt = formatLocalTime(UTC, fromLocalTime(UTC, localTime));
  return JSON.stringify(parseLocalTime(spelt)) === JSON.stringify(localTime)
    ? spelt
    : null;
};

const typed = text => text.normalize('NFKC').trim();
const datePart = (text, length) =>
  /^\d{4}(\D\d\d?){2}$/.test(text)
    ? (realTime(text)?.slice(0, length) ?? null)
    : null;

export const month = reader(
  text => datePart(`${typed(text)}-01`, 7),
  'a month such as 2026-03',
);

export const date = reader(
  text => datePart(typed(text), 10),
  'a date such as 2026-03-01',
);

// No `Z`: Hikvision recorders put one on their local time.
const MOMENT =
  /^(\d{4}(?:\D\d\d?){2}[T ]\d\d?(?::\d\d){1,2})([+-][01]\d:[0-5]\d)?$/;

/** Gives a function from the recorder's zone to the instant. */
export const moment = reader(text => {
  const [, digits = '', offset] = MOMENT.exec(typed(text)) ?? [];
  const time = realTime(digits);
  const instantIn = zone =>
    offset
      ? Date.parse(time + offset)
      : fromLocalTime(zone, parseLocalTime(time));
  return time && instantIn;
}, "the recorder's local time, such as 2026-03-01T00:30:00 or 2026-03-01T00:30:00+09:00");

export const serialNumber = reader(parseSerial, '8 to 32 letters and digits');

export const siteName = reader(parseName, 'a name of 1 to 40 characters');

export const hostMaybeWithPort = reader(parseAddress, 'HOST or HOST:PORT');

export const hostAndPort = reader(text => {
  const address = parseAddress(text);
  return address?.port ? address : null;
}, 'HOST:PORT');

export const turnUrl = reader(text => {
  const [, address = ''] =
    /^turns?:([^/?]+)(\?transport=(udp|tcp))?$/.exec(text) ?? [];
  return parseAddress(address) && text;
}, 'a URL such as turn:example.com:3478');
