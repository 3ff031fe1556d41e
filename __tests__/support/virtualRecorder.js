// A recorder's live side and its driver, in virtual time. Tests change
// `recorder` while it runs, and read from it what reached the recorder.
import {EventEmitter} from 'node:events';
import {RecorderError} from '../../src/core/RecorderError.js';
import {unlessAborted} from '../../src/core/waiting.js';
import {fixedZone} from '../../src/core/zone.js';
import {createVirtualLink} from './virtualLink.js';

export const PASSWORD = 'right';
const TIMEOUT_MS = 10000;

export const failure = (code, details) =>
  new RecorderError(code, `Scripted ${code}`, details);

/** A stream is `{bitsPerSecond, fps, gopMs, stampedFps?, keyWeight?, failure?}`. */
const DEFAULTS = {
  password: PASSWORD,
  channelCount: 16,
  main: {bitsPerSecond: 4.3e6, fps: 25, gopMs: 2000},
  sub: {bitsPerSecond: 4e5, fps: 10, gopMs: 2000},
  stillBytes: 20000,
  bitsPerSecond: 1e9,
  roundTripMs: 40,
  isStalled: false,
  isDown: false,
  isStreamPortClosed: false,
  hasTunnel: false,
};

const pictureAt = (settings, channel, index) => {
  const {bitsPerSecond, fps, gopMs, stampedFps = fps, keyWeight = 8} = settings;
  const perGop = Math.max(1, Math.round((gopMs * fps) / 1000));
  const key = (index + channel - 1) % perGop === 0;
  const bytes = (bitsPerSecond * gopMs) / 8000 / (perGop - 1 + keyWeight);
  return {
    kind: 'video',
    key,
    // Only the length of a unit is read here.
    nals: [{length: Math.ceil(bytes * (key ? keyWeight : 1))}],
    timeMs: (index * 1000) / stampedFps,
    takenAt: (index * 1000) / fps,
  };
};

export const createVirtualRecorder = (timers, settings) => {
  const sources = new Set();
  const recorder = {
    ...DEFAULTS,
    /** `{call: error}`, for calls that fail, and the names of facts that are not told. */
    failing: {},
    untold: [],
    frozenChannels: [],
    forbiddenChannels: [],
    alarms: [false, false],
    ...settings,
    calls: [],
    failedLogins: 0,
    loginCount: 0,
    sources,
    /** Resets every connection. */
    cut: () =>
      sources.forEach(({end}) =>
        end(failure('unreachable', {reason: 'closed'})),
      ),
  };
  const link = createVirtualLink(timers, recorder);

  const cross = async () => {
    await timers.sleep(recorder.roundTripMs / 2);
    for (let ms = 0; recorder.isStalled; ms += 100) {
      if (ms >= TIMEOUT_MS) {
        throw failure('unreachable', {reason: 'timeout'});
      }
      await timers.sleep(100);
    }
    if (recorder.isDown) {
      throw failure('unreachable', {reason: 'refused'});
    }
  };

  const route = {
    kind: 'ip',
    close: () => {},
    dial: async service => {
      await cross().then(cross);
      if (service === 'stream' && recorder.isStreamPortClosed) {
        throw failure('unreachable', {reason: 'refused'});
      }
      const socket = new EventEmitter();
      return Object.assign(socket, {destroy: () => socket.emit('close')});
    },
  };

  const flow = ({channel, stream}, sink, socket) => {
    const picture = index => pictureAt(recorder[stream], channel, index);
    let next = Math.ceil((timers.steadyNow() * recorder[stream].fps) / 1000);
    let heard = null;
    const arrive = frame => {
      heard = frame.key ? 'key' : (heard ?? 'video');
      (heard === 'key' ? sink.frame : sink.skipped)({...frame, stream});
    };
    const produce = () => {
      for (; picture(next).takenAt <= timers.steadyNow(); next++) {
        const frame = picture(next);
        if (!recorder.frozenChannels.includes(channel)) {
          send(frame.nals[0].length, () => arrive(frame));
        }
      }
    };
    const {send, close} = link.openFlow(produce, length =>
      socket.emit('data', {length}),
    );
    const source = {
      channel,
      stream,
      audio: null,
      hasHeardVideo: () => heard !== null,
      close: async () => {
        close();
        socket.destroy();
        sources.delete(source);
      },
      end: error => source.close().then(() => sink.end(error)),
    };
    socket.once('close', source.close);
    sources.add(source);
    return source;
  };

  const facts = () => {
    const told = (name, value) =>
      recorder.untold.includes(name) ? null : value;
    return {
      model: 'Virtual',
      serialNumber: 'VIRTUAL1',
      channels: Array.from({length: recorder.channelCount}, (_, index) => ({
        number: index + 1,
        name: null,
        ptz: told(`ptz${index + 1}`, true),
      })),
      clock: told('clock', {zone: fixedZone(540), skewMs: 0}),
      alarmOutputCount: told('alarms', recorder.alarms.length),
    };
  };

  const createDriver = ({dial, login, loginGuard}) => {
    let isLoggedIn = false;

    const exchange = async (name, request, act) => {
      await cross();
      const isWrong = login.password !== recorder.password;
      const isRefused =
        isWrong || recorder.forbiddenChannels.includes(request?.channel);
      const error = isRefused ? failure('authFailed') : recorder.failing[name];
      recorder.failedLogins += isWrong ? 1 : 0;
      recorder.calls.push({name, ...request, at: timers.steadyNow()});
      const answer = error ?? (await act?.());
      await cross();
      if (error) {
        throw error;
      }
      return answer;
    };

    const ask = (name, request, act, door) =>
      loginGuard.run(() => exchange(name, request, act), {
        door,
        recheck: () => exchange('recheck'),
      });

    const opener = service => async (request, sink) => {
      const socket = await dial(service, {signal: request.signal});
      try {
        if (service === 'control' && !recorder.hasTunnel) {
          throw failure('unsupported');
        }
        await cross().then(cross);
        await ask('openLive', request, null, 'stream');
        if (recorder[request.stream].failure) {
          throw recorder[request.stream].failure;
        }
        await cross().then(cross).then(cross).then(cross);
        return flow(request, sink, socket);
      } catch (error) {
        socket.destroy();
        throw error;
      }
    };

    const takeStill = async signal => {
      const jpeg = {takenAt: timers.steadyNow(), stream: 'stills'};
      const {send, close} = link.openFlow();
      const sent = new Promise(done => send(recorder.stillBytes, done));
      await unlessAborted(sent, signal).finally(close);
      return jpeg;
    };

    return {
      connect: async () => {
        (await dial('control')).destroy();
        const answer = await ask('connect', null, facts);
        recorder.loginCount += isLoggedIn === false ? 1 : 0;
        isLoggedIn = true;
        return answer;
      },
      describe: () => ask('describe', null, facts),
      openLive: opener('stream'),
      openLiveOnWebPort: opener('control'),
      still: request => ask('still', request, () => takeStill(request.signal)),
      ptz: request => ask('ptz', request),
      presets: request =>
        ask('presets', request, () => [{id: 3, name: 'Gate'}]),
      goToPreset: request => ask('goToPreset', request),
      readAlarms: () => ask('readAlarms', null, () => [...recorder.alarms]),
      setAlarm: (index, on) =>
        ask('setAlarm', null, () => (recorder.alarms[index] = on)),
      close: async () => {
        recorder.loginCount -= isLoggedIn ? 1 : 0;
        isLoggedIn = null;
      },
    };
  };

  return {recorder, route, family: {createDriver}, stop: link.stop};
};
