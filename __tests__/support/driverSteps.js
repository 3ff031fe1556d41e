// What tests of a bare driver do again and again.
import {readStamps} from '../../simulator/frameStamp.js';
import {AN_HOUR} from './footage.js';
import {openDriver} from './openDriver.js';
import {collectingSink} from './scriptedDevice.js';
import {until} from './until.js';

/** Gives `open(t, quirks, options)`, for a recorder with an hour of footage. */
export const driverOpener = type => (t, quirks, options) =>
  openDriver(t, {
    type,
    ...AN_HOUR,
    quirks: {keyFrameOnOpen: true, ...quirks},
    ...options,
  });

/** The simulator's stamp on the first picture of `open(sink)`, with its `recordedAt` and the source's `notices`. */
export const firstPicture = async open => {
  const sink = collectingSink();
  const source = await open(sink);
  const {nals, recordedAt} = await until(() => sink.frames[0]);
  const {notices} = source;
  await source.close();
  return {...readStamps(Buffer.concat(nals))[0], recordedAt, notices};
};

export const watch = (driver, channel = 1) =>
  firstPicture(sink => driver.openLive({channel, stream: 'sub'}, sink));

/** Opens the recording that holds `fromMs`, as the engine would. */
export const playFrom =
  (driver, {fromMs, channel = 1, ...changes}) =>
  async sink => {
    const [segment] = await driver.segments({
      channel,
      startMs: fromMs - 60000,
      endMs: fromMs + 60000,
    });
    const untilMs = segment.endMs;
    return driver.openPlayback(
      {channel, stream: 'main', speed: 1, segment, fromMs, untilMs, ...changes},
      sink,
    );
  };

/** How many requests `action()` costs the simulated recorder. */
export const countRequests = async (recorder, action) => {
  let count = 0;
  const note = () => count++;
  recorder.on('request', note);
  await action();
  recorder.off('request', note);
  return count;
};

/** The code and reason with which `promise` rejects. */
export const failureOf = promise =>
  promise.then(
    () => 'no failure',
    ({code, details}) => [code, details?.reason].filter(Boolean).join(' '),
  );
