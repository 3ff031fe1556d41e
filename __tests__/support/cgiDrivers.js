// What the tests of the Hikvision, Dahua and Hanwha drivers share.
import assert from 'node:assert/strict';
import {readStamps} from '../../simulator/frameStamp.js';
import {startSimulator} from '../../simulator/index.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {FAMILIES} from '../../src/families/index.js';
import {loopbackContext, PASSWORD} from './openDriver.js';
import {collectingSink} from './scriptedDevice.js';
import {until} from './until.js';

export const HOUR_MS = 3600000;
export const NOON = Date.parse('2026-06-11T12:00Z');
export const DAY = {
  channel: 1,
  startMs: NOON - 12 * HOUR_MS,
  endMs: NOON + 12 * HOUR_MS,
};
export const A_FILE = [
  {startMs: NOON - 20000, endMs: NOON + 60000, kind: 'normal'},
];

export const filesEvery = (stepMs, length, firstMs = NOON) =>
  Array.from({length}, (_, index) => ({
    startMs: firstMs + index * stepMs,
    endMs: firstMs + (index + 0.5) * stepMs,
    kind: index % 2 ? 'event' : 'normal',
  }));
export const MANY_FILES = filesEvery(60000, 250);

/** A driver needs a closed stream port named as the session's dialer names it. */
const namingClosedPort = dial => (service, options) =>
  dial(service, options).catch(error => {
    throw service === 'stream' && error.details?.reason === 'refused'
      ? new RecorderError('streamPortClosed', error.message)
      : error;
  });

/** Much as `openDriver`. `asked(part)` gives the addresses asked for that have that part. */
export const opener =
  type =>
  async (t, quirks, settings = {}) => {
    const {device, connect = true, ...options} = settings;
    const {port, streamPort, recorder, close} = await startSimulator({
      type,
      channels: 4,
      password: PASSWORD,
      timeZone: 'Asia/Seoul',
      footage: A_FILE,
      quirks: {keyFrameOnOpen: true, ...quirks},
      ...options,
    });
    const targets = [];
    recorder.on('request', ({target}) => targets.push(target));
    const asked = (part = '') => targets.filter(each => each.includes(part));
    const context = loopbackContext({port, streamPort, ...device});
    const dial = namingClosedPort(context.dial);
    const driver = FAMILIES[type].createDriver({...context, dial});
    t.after(() => driver.close().then(close));
    return {
      driver,
      recorder,
      asked,
      facts: connect && (await driver.connect({})),
    };
  };

export const listed = async (driver, search) =>
  (await driver.segments({...DAY, ...search}))
    .map(({startMs, endMs, kind}) => ({startMs, endMs, kind}))
    .sort((a, b) => a.startMs - b.startMs);

/** The simulator's stamp on the first picture, with the time and the notices that the driver gives it. */
export const firstPicture = async (open, request) => {
  const sink = collectingSink();
  const source = await open({channel: 1, stream: 'main', ...request}, sink);
  const frame = await until(
    () => sink.frames[0],
    () => sink.ends,
  );
  const {notices} = source;
  await source.close();
  const [stamp] = frame.nals.flatMap(readStamps);
  return {...stamp, recordedAt: frame.recordedAt, notices};
};

export const playFrom = async (
  driver,
  fromMs,
  {channel = 1, ...request} = {},
) => {
  const around = {startMs: fromMs - 6 * HOUR_MS, endMs: fromMs + 6 * HOUR_MS};
  const segment = (await driver.segments({channel, ...around})).find(
    ({startMs, endMs}) => startMs <= fromMs && fromMs < endMs,
  );
  return firstPicture(driver.openPlayback, {
    channel,
    fromMs,
    untilMs: segment.endMs,
    segment,
    speed: 1,
    ...request,
  });
};

/** Plays from noon, and checks that the first picture is noon's and says so. */
export const playNoon = async (driver, request) => {
  const picture = await playFrom(driver, NOON, request);
  assert.deepEqual([picture.timeMs, picture.recordedAt], [NOON, NOON]);
  return picture;
};
