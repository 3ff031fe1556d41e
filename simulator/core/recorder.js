// The recorder behind every family's protocol: channels, clock, disk, account,
// PTZ, alarm outputs and scarce slots. Tests read and change it while it runs.
import {EventEmitter} from 'node:events';
import {audioClip, stillPicture, videoClip} from './clips.js';
import {createFootage} from './footage.js';
import {createLiveFeeds} from './liveFeeds.js';
import {openPlaybackFeed} from './playbackFeed.js';
import {createLocalClock} from './localClock.js';

const CHANNEL_NAMES = [
  'Entrance',
  'Car park',
  'Reception',
  'Loading bay',
  'Warehouse',
  'Shop floor',
  'Tills',
  'Back door',
  'Main gate',
  'Office',
  'Corridor',
  'Garden',
  'Server room',
  'Garage',
  'Kitchen',
  'Street',
];
const PTZ_CHANNELS = [1, 2];
const DEFAULT_LOCK_AFTER = 5;
const LIMIT_QUIRKS = {playbacks: 'maxPlaybacks', searches: 'maxSearches'};

const describeChannels = channels =>
  (Array.isArray(channels)
    ? channels
    : Array.from({length: channels}, (_, index) => index + 1)
  )
    .map(channel => (typeof channel === 'number' ? {number: channel} : channel))
    .map(channel => ({
      name: CHANNEL_NAMES[channel.number - 1] ?? `Camera ${channel.number}`,
      ptz: PTZ_CHANNELS.includes(channel.number),
      ...channel,
    }));

const noneOpen = () => ({
  connections: 0,
  liveStreams: 0,
  playbacks: 0,
  searches: 0,
  requests: 0,
});

export const createRecorder = ({
  channels = 16,
  user = 'admin',
  password = '',
  serial,
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
  now: bootTime = Date.now,
  skewMs = 0,
  footage: given,
  alarmOutputs = 4,
  listen = '127.0.0.1',
  quirks: switches,
}) => {
  const bootMs = typeof bootTime === 'function' ? bootTime() : bootTime;
  const aheadMs = bootMs - Date.now() + skewMs;
  const now = () => Date.now() + aheadMs;
  const localClock = createLocalClock(timeZone);
  const quirks = {...switches};
  const timers = new Set();
  const closers = [];
  let refusalsInARow = 0;

  const recorder = Object.assign(new EventEmitter().setMaxListeners(0), {
    channels: describeChannels(channels),
    user,
    password,
    serial,
    timeZone,
    listen,
    quirks,
    now,
    localClock,
    footage: createFootage({given, localClock, now}),
    alarms: Array(alarmOutputs).fill(false),
    ptzLog: [],
    playbackLog: [],
    keyFrameRequests: [],
    failedLogins: 0,
    refusedNonces: 0,
    locked: false,
    open: noneOpen(),
    peak: noneOpen(),

    channel: number => recorder.channels.find(each => each.number === number),
    hasSignal: number =>
      !!recorder.channel(number) && !quirks.deadChannels?.includes(number),
    video: (channel, stream) => videoClip(quirks, channel, stream),
    audio: () => audioClip(quirks),
    still: channel =>
      recorder.hasSignal(channel) ? stillPicture(channel) : null,
    recordedStream: (wanted = 'main') =>
      quirks.mainOnlyRecording ? 'main' : wanted,
    openPlayback: (...args) => openPlaybackFeed(recorder, ...args),

    /** 'ok', 'refused' or 'locked'. `proves(password)` checks the client's proof. */
    login(name, proves) {
      const isRight = name === recorder.user && proves(recorder.password);
      if (!isRight) {
        recorder.failedLogins++;
      }
      if (recorder.locked) {
        return 'locked';
      }
      refusalsInARow = isRight ? 0 : refusalsInARow + 1;
      recorder.locked = recorder.triesLeft() <= 0;
      return isRight ? 'ok' : 'refused';
    },
    triesLeft: () => (quirks.lockAfter ?? DEFAULT_LOCK_AFTER) - refusalsInARow,

    /** Counts one more of a kind in `open`. Gives its release, or null if full. */
    hold(kind) {
      if (recorder.open[kind] >= (quirks[LIMIT_QUIRKS[kind]] ?? Infinity)) {
        return null;
      }
      recorder.peak[kind] = Math.max(
        recorder.peak[kind],
        ++recorder.open[kind],
      );
      let isHeld = true;
      return () => {
        recorder.open[kind] -= isHeld ? 1 : 0;
        isHeld = false;
      };
    },

    async movePtz(channel, {pan = 0, tilt = 0, zoom = 0} = {}) {
      if (pan || tilt || zoom) {
        await recorder.delay(quirks.ptzDelayMs);
      }
      const sign = speed => Math.sign(speed) || 0;
      recorder.ptzLog.push({
        channel,
        pan: sign(pan),
        tilt: sign(tilt),
        zoom: sign(zoom),
      });
    },

    /** Resolves when the reply is due: with `silentAlarm`, never. */
    async setAlarm(index, on) {
      await (quirks.silentAlarm
        ? new Promise(() => {})
        : recorder.delay(quirks.alarmDelayMs));
      recorder.alarms[index] = on;
      recorder.emit('alarm', index, on);
    },

    /** A timer that ends with the recorder. Gives its cancel. */
    after(ms, action) {
      const cancel = () => {
        clearTimeout(timer);
        timers.delete(cancel);
      };
      const timer = setTimeout(() => {
        cancel();
        action();
      }, ms).unref();
      timers.add(cancel);
      return cancel;
    },
    delay: async ms =>
      ms && new Promise(resolve => recorder.after(ms, resolve)),

    onClose: closer => closers.push(closer),
    async close() {
      await Promise.all(closers.splice(0).map(closer => closer()));
      timers.forEach(cancel => cancel());
    },
  });
  return Object.assign(recorder, createLiveFeeds(recorder));
};
