// A RecorderClient that follows a script and touches no network, for screen tests.
import {RecorderError} from '../../src/core/RecorderError.js';
import {dateAt, dayBounds, fixedZone} from '../../src/core/zone.js';

export const fakeInfo = ({channelCount = 16, ...facts} = {}) => ({
  model: 'Scripted recorder',
  serialNumber: 'FAKE00000001',
  channels: Array.from({length: channelCount}, (_, index) => ({
    number: index + 1,
    name: null,
    ptz: true,
  })),
  hiddenChannelCount: 0,
  alarmOutputCount: 2,
  supportsReverse: true,
  supportsPlayback: true,
  zone: fixedZone(0),
  skewMs: 0,
  isDescribed: true,
  route: 'ip',
  encrypted: false,
  trust: {},
  ...facts,
});

/**
 * The script may be changed at any time through `client.script`:
 *   info        what connect reports
 *   recordings  [{channel, start, end, kind}], sorted
 *   presets     [{id, name}], of every camera
 *   states      {channel: {state, failure, stillUrl}} for streams that do not simply play
 *   failures    {method: {code, ...details}} for calls that reject
 *   silent      methods that give no answer until `client.answer()`
 * `calls` lists every call as [method, ...arguments]; `streams` holds the open ones.
 */
export const createFakeClient = (overrides = {}) => {
  const script = {
    info: fakeInfo(),
    recordings: [],
    presets: [],
    states: {},
    failures: {},
    silent: [],
    ...overrides,
  };
  const listeners = new Set();
  const calls = [];
  const streams = new Map();
  const unanswered = [];
  const alarms = Array(script.info.alarmOutputCount).fill(false);
  let streamCount = 0;
  let clock = null;

  const emit = event => {
    clock = event.type === 'clock' ? event.time : clock;
    listeners.forEach(listener => listener(event));
  };

  const setStreamState = (id, change) => {
    const {channel, audio} = streams.get(id);
    const plays =
      !change?.failure && (change?.state ?? 'playing') === 'playing';
    const feed = {url: `fake://${id}`, format: 'mp4', hasAudio: audio};
    emit({
      type: 'stream',
      id,
      channel,
      state: 'playing',
      feed: plays ? feed : null,
      notices: [],
      stillUrl: null,
      failure: null,
      ...change,
    });
  };

  const openStream = stream => {
    streamCount += 1;
    const id = `stream-${streamCount}`;
    streams.set(id, {id, ...stream});
    setStreamState(id, script.states[stream.channel]);
    return id;
  };

  const recordingsOf = channels =>
    script.recordings.filter(({channel}) => channels.includes(channel));

  const replies = {
    connect: () => {
      emit({type: 'info', info: script.info});
      return script.info;
    },
    liveStream: (channel, kind, {audio = false} = {}) =>
      openStream({channel, kind, audio}),
    closeStream: id => streams.delete(id),
    prepareLive: () => {},
    prepareSearch: () => {},
    searchDays: (month, channels) => [
      ...new Set(
        recordingsOf(channels)
          .flatMap(({start, end}) => [start, end - 1])
          .map(time => dateAt(script.info.zone, time))
          .filter(date => date.startsWith(month)),
      ),
    ],
    segments: (date, channels) => {
      const {startMs, endMs} = dayBounds(script.info.zone, date);
      return recordingsOf(channels)
        .filter(({start, end}) => start < endMs && end > startMs)
        .map(segment => ({
          ...segment,
          start: Math.max(segment.start, startMs),
          end: Math.min(segment.end, endMs),
        }));
    },
    cancelSearches: () => {},
    playback: (time, direction, speed, {channels, audio}) => {
      clock = time;
      return channels.map(channel => ({
        channel,
        streamId: openStream({channel, audio: audio === channel}),
      }));
    },
    pause: () => clock,
    stepFrame: () => clock,
    scrub: () => {},
    readClock: () => ({zone: script.info.zone, skewMs: script.info.skewMs}),
    findEvent: (time, direction, channels) => {
      const events = recordingsOf(channels).filter(
        ({kind}) => kind === 'event',
      );
      const nearest =
        direction === 'forward'
          ? events.find(({start}) => start > time)
          : events.findLast(({start}) => start < time);
      return nearest ?? null;
    },
    reportPosition: () => {},
    reportPlayerFailure: () => {},
    ptz: () => {},
    presets: () => script.presets,
    goToPreset: () => {},
    readAlarms: () => [...alarms],
    setAlarm: (index, on) => {
      alarms[index] = on;
      return [...alarms];
    },
    report: () => 'A scripted trace',
    suspend: () => streams.clear(),
    reconnect: () => {},
    close: () => streams.clear(),
  };

  const scripted =
    method =>
    async (...args) => {
      calls.push([method, ...args]);
      if (script.silent.includes(method)) {
        await new Promise(resolve => unanswered.push(resolve));
      }
      if (script.failures[method]) {
        const {code, ...details} = script.failures[method];
        throw new RecorderError(code, `Scripted failure of ${method}`, details);
      }
      return replies[method](...args);
    };

  return {
    ...Object.fromEntries(
      Object.keys(replies).map(method => [method, scripted(method)]),
    ),
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    script,
    alarms,
    calls,
    streams,
    emit,
    setStreamState,
    answer: () => unanswered.splice(0).forEach(resolve => resolve()),
  };
};
