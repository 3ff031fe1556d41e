// Dahua's reply readers on the replies of real devices.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {readClock} from '../../src/families/dahua/clock.js';
import * as read from '../../src/families/dahua/replies.js';
import {readKeyValues} from '../../src/families/shared/keyValues.js';
import {placeLocalSpans} from '../../src/families/shared/localSpans.js';
import {
  fixedZone,
  formatLocalTime,
  offsetMinutesAt,
} from '../../src/core/zone.js';
import {readCapture, skipWithoutCaptures as skip} from '../support/needs.js';

const UTC = fixedZone(0);
const NONE = new Map();
const text = name => String(readCapture(`dahua/${name}`));
const values = name => readKeyValues(text(name));
/** Everything that one device answered. Its keys do not clash. */
const device = model =>
  readKeyValues(
    Object.values(JSON.parse(text(`device-${model}.json`)))
      .map(({body}) => body)
      .join(''),
  );
const files = name =>
  placeLocalSpans(UTC, read.readItems(values(name))).map(
    ({index, startMs, endMs, kind, stream}) =>
      `${index + 1} ${formatLocalTime(UTC, startMs)} ${formatLocalTime(UTC, endMs)} ${kind} ${stream}`,
  );

describe('Dahua captures', {skip}, () => {
  for (const [name, model, serialNumber] of [
    ['NVR5232-EI', 'DH-NVR5232-4KS3/I', 'BD04CE2PAJ00001'],
    ['lorex-nvr', 'DHI-NVR4108HS-8P-4KS2', 'ND0219110NNNNN'],
    ['IPC-HDW5831R-ZE', 'IPC-HDW5831R-ZE', '4X7C5A1ZAG00001'],
  ]) {
    test(`identifies a ${name}`, () => {
      assert.deepEqual(read.readIdentity(values(`systeminfo-${name}.txt`)), {
        model,
        serialNumber,
      });
    });
  }

  test('an Amcrest camera: unpadded clock, no zoom and no diagonals', () => {
    const camera = device('amcrest-IP4M-1041B');
    assert.deepEqual(read.readIdentity(camera), {
      model: 'IP4M-1041B',
      serialNumber: 'AMC00123456789ABCDEF',
    });
    assert.equal(read.readStreamPort(camera), 554);
    const {zone, skewMs} = readClock({time: camera, locales: NONE, nowMs: 0});
    assert.equal(formatLocalTime(zone, skewMs), '2011-07-03T21:02:32');
    const {missingDirections, ...head} = read.readPtzAbilities(camera);
    assert.deepEqual(head, {
      pan: true,
      tilt: true,
      zoom: false,
      panSpeeds: [1, 255],
      tiltSpeeds: [1, 255],
    });
    assert.equal(missingDirections.length, 4);
  });

  test('a recorder’s summer rule counts only when it is switched on', () => {
    const recorder = device('DH-NVR608H-128-4KS3');
    const nowMs = Date.parse('2026-09-09T11:24:30Z');
    assert.deepEqual(
      readClock({time: recorder, locales: recorder, ntp: recorder, nowMs}),
      {
        zone: fixedZone(-300),
        skewMs: -4000,
      },
    );
    recorder.set('table.Locales.DSTEnable', 'true');
    const {zone} = readClock({
      time: recorder,
      locales: recorder,
      ntp: recorder,
      nowMs,
    });
    assert.deepEqual(
      [nowMs, Date.parse('2026-12-01')].map(ms => offsetMinutesAt(zone, ms)),
      [-300, -360],
    );
  });

  test('channel titles', () => {
    assert.deepEqual(
      read
        .readChannels(values('channel-titles.txt'), NONE)
        .map(({number, name}) => `${number} ${name}`),
      ['1 Garage', '2 Backyard', '3 Frontdoor', '4 Backdoor'],
    );
  });

  test('files of a camera and of a recorder', () => {
    assert.deepEqual(files('find-camera-events.txt'), [
      '1 2020-01-06T06:05:00 2020-01-06T06:13:00 event main',
      '1 2020-01-06T06:13:00 2020-01-06T06:21:00 event main',
    ]);
    assert.deepEqual(files('find-nvr-fragment.txt'), [
      '1 2026-06-30T16:00:00 2026-06-30T17:00:00 normal main',
    ]);
  });

  test('errors', () => {
    const failures = Object.values(JSON.parse(text('errors.json'))).map(
      ({status, body}) => read.readFailure(status, body),
    );
    assert.deepEqual(
      failures.map(({code}) => code),
      ['lockedOut', 'unsupported', 'unsupported', 'unsupported'],
    );
    assert.deepEqual(failures[0].details, {secondsLeft: 1800});
  });
});
