// The real client in virtual time, over a scripted recorder with a disk. Each frame
// says which it is, so that the players and files here can tell what they were given.
import assert from 'node:assert/strict';
import {setMaxListeners} from 'node:events';
import {videoClip} from '../../simulator/core/clips.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {fixedZone} from '../../src/core/zone.js';
import {createRecorderClient} from '../../src/recorder/recorderClient.js';
import {NOON} from './footage.js';
import {readMp4} from './mp4Samples.js';
import {createVirtualTimers} from './virtualTimers.js';

// One signal serves the searches of all channels.
setMaxListeners(256);

const {parameterSets} = videoClip({}, 1, 'sub');
const IDR = 0x65;
const SLICE = 0x41;
const UNPACED_FRAME_MS = 2;
const DAY_MS = 86400000;

export const at = seconds => NOON + seconds * 1000;
export const secondsOf = timeMs => (timeMs - NOON) / 1000;

const pictureOf = (channel, timeMs, beforeMs) => {
  const key = beforeMs === null;
  const slice = Buffer.alloc(9, key ? IDR : SLICE);
  slice.writeDoubleBE(timeMs, 1);
  return {
    kind: 'video',
    codec: 'h264',
    key,
    nals: key ? [...parameterSets, slice] : [slice],
    timeMs,
    truth: {channel, timeMs, beforeMs},
  };
};

const createRecorder = (timers, options) => {
  const {
    frameMs = 200,
    gopFrames = 10,
    seekMs = 100,
    listedLateMs = 0,
    // The share of real time that the link carries, and how far apart its deliveries are.
    linkPace = 1,
    burstMs = 0,
  } = options;
  const sources = new Set();
  const until = {};
  const isOn = fault => timers.steadyNow() < (until[fault] ?? 0);
  const lasting = fault => ms => (until[fault] = timers.steadyNow() + ms);

  const filesOf = channel =>
    options.files
      .filter(([, , only = channel]) => only === channel)
      .map(([start, end, , kind = 'normal']) => ({
        startMs: at(start),
        endMs: Math.min(at(end), Math.floor(timers.now() / 1000) * 1000),
        kind,
      }))
      .filter(({startMs, endMs}) => endMs > startMs);

  const answer = async (ms, signal) => {
    await timers.sleep(ms, signal);
    if (isOn('down')) {
      throw new RecorderError('unreachable', 'Down');
    }
  };

  const overLink = deliver =>
    burstMs > 0
      ? timers.after(burstMs - (timers.steadyNow() % burstMs), deliver)
      : deliver();

  const openSource = (request, sink, {startMs, endMs, fromMs}) => {
    const {channel, speed = 1} = request;
    const paceMs =
      request.unpaced && options.sendsFast
        ? UNPACED_FRAME_MS
        : frameMs / speed / linkPace;
    let index =
      Math.floor(
        (Math.min(fromMs, endMs - 1) - startMs) / frameMs / gopFrames,
      ) * gopFrames;
    // Such a driver takes the first key frame for the time that it asked for.
    const isEstimated = options.estimatesTime && fromMs > startMs;
    const lateMs = isEstimated ? fromMs - startMs - index * frameMs : 0;
    let cancel;
    const sendAfter = ms => {
      cancel?.();
      cancel = timers.after(ms, send);
    };
    const send = () => {
      const timeMs = startMs + index * frameMs;
      const stall = ['stall', `stall ${channel}`].find(isOn);
      const damage = recorder.damaged.find(
        ([start, end]) => timeMs >= at(start) && timeMs < at(end),
      );
      if (stall) {
        sendAfter(until[stall] - timers.steadyNow());
      } else if (damage?.[2] === 'leapt') {
        index =
          Math.ceil((at(damage[1]) - startMs) / frameMs / gopFrames) *
          gopFrames;
        send();
      } else if (damage || timeMs >= endMs) {
        overLink(() => options.endsBySilence || sink.end());
      } else {
        sendAfter(paceMs);
        const beforeMs = index++ % gopFrames ? timeMs - frameMs : null;
        const picture = pictureOf(channel, timeMs, beforeMs);
        recorder.lastSent = secondsOf(timeMs);
        overLink(() => sink.frame({...picture, recordedAt: timeMs + lateMs}));
      }
    };
    const source = {
      channel,
      audio: null,
      notices: isEstimated ? ['timeEstimated'] : options.notices,
      pause: () => cancel(),
      resume: () => sendAfter(0),
      close: async () => {
        cancel();
        sources.delete(source);
      },
      cut: () => {
        source.close();
        sink.end(new RecorderError('unreachable', 'Cut', {reason: 'closed'}));
      },
    };
    sources.add(source);
    sendAfter(0);
    return source;
  };

  const recorder = {
    sources,
    filesOf,
    seeks: [],
    searches: [],
    slots: options.slots ?? Infinity,
    /** `[start, end]` where a source ends, or with 'leapt' goes on beyond. */
    damaged: options.damaged ?? [],
    stall: (ms, channel) => lasting(channel ? `stall ${channel}` : 'stall')(ms),
    refuse: lasting('refuse'),
    drop: () => [...sources].forEach(source => source.cut()),
    /** It is away, and then its disk lists and plays nothing for a while. */
    restart: (downMs, emptyMs = 0) => {
      lasting('down')(downMs);
      lasting('empty')(downMs + emptyMs);
      recorder.drop();
    },
  };

  recorder.driver = {
    connect: async ({signal}) => {
      await answer(20, signal);
      return {
        model: 'Scripted',
        serialNumber: 'SCRIPTED1',
        channels: Array.from({length: 9}, (_, n) => ({
          number: n + 1,
          name: null,
          ptz: false,
        })),
        clock: options.hasNoClock ? null : {zone: fixedZone(0), skewMs: 0},
        alarmOutputCount: 0,
        supportsReverse: true,
      };
    },
    segments: async ({channel, startMs, endMs, signal}) => {
      recorder.searches.push({channel, startMs});
      await answer(30, signal);
      if (channel === options.forbiddenChannel) {
        throw new RecorderError('forbidden', 'Not this camera');
      }
      return filesOf(channel)
        .filter(
          file =>
            !isOn('empty') && file.startMs < endMs && file.endMs > startMs,
        )
        .map(file => ({...file, file, endMs: file.endMs + listedLateMs}));
    },
    playback: {
      speeds: options.speeds ?? [1, 2, 4],
      reverseSpeeds: [],
      crossesFiles: false,
    },
    openPlayback: async (request, sink) => {
      recorder.seeks.push(request);
      await answer(seekMs, request.signal);
      if (isOn('empty') || isOn('refuse')) {
        throw new RecorderError('noRecording', 'RTSP 404');
      }
      if (sources.size >= recorder.slots) {
        throw new RecorderError('busy', 'RTSP 453');
      }
      const fromMs = Math.floor(request.fromMs / 1000) * 1000;
      return openSource(request, sink, {...request.segment.file, fromMs});
    },
    openLive: async (request, sink) => {
      await answer(seekMs, request.signal);
      const startMs = Math.round(timers.now());
      return openSource(request, sink, {
        startMs,
        fromMs: startMs,
        endMs: Infinity,
      });
    },
    close: async () => {},
    ...options.driver,
  };
  return recorder;
};

/** Players that draw at once, and fail on a frame whose reference they lack. */
const createPlayers = onDrawn => ({
  openOutput: ({onReady}) => {
    let decodedMs = null;
    let drawnMs = null;
    const write = ({truth, isHidden, timeMs}) => {
      assert.equal(truth.beforeMs ?? decodedMs, decodedMs, 'undecodable');
      if (decodedMs === null) {
        onReady({url: `${Math.random()}`, width: 320, height: 180});
      }
      decodedMs = truth.timeMs;
      if (!isHidden && drawnMs !== decodedMs) {
        drawnMs = decodedMs;
        onDrawn(truth, timeMs);
      }
    };
    return {
      write,
      show: frames =>
        frames.forEach(frame =>
          write({...frame, isHidden: frame !== frames.at(-1)}),
        ),
      recordedAt: () => drawnMs,
      close: () => {},
    };
  },
  close: () => {},
});

const createFolder = ({freeBytes = Infinity}) => {
  const saved = new Map();
  const openFile = async name => {
    const parts = [];
    return {
      append: async bytes => {
        freeBytes -= bytes.length;
        if (freeBytes < 0) {
          throw new RecorderError('saveFailed', 'No space left');
        }
        parts.push(bytes);
      },
      finish: async (head, {dataBytes}) => {
        saved.set(
          name,
          Buffer.concat([head, ...parts], head.length + dataBytes),
        );
        return name;
      },
      discard: async () => {},
    };
  };
  return {saved, openFile};
};

/** `files` are `[start, end, channel?, kind?]`, in seconds from noon. See `createRecorder` for the other options. */
export const openScripted = async options => {
  const {seed, nowMs = NOON + 20 * DAY_MS, onDrawn, onEvent} = options;
  const timers = createVirtualTimers({nowMs, seed});
  const recorder = createRecorder(timers, options);
  const {saved, openFile} = createFolder(options);
  const events = [];
  const drawn = [];
  const tiles = new Map();

  const client = createRecorderClient({
    timers,
    openFile,
    device: {
      connectionMethod: 'ipPort',
      host: 'scripted',
      port: 80,
      userId: 'admin',
    },
    family: {createDriver: () => recorder.driver},
    readPassword: async () => '',
    openRoute: () => ({kind: 'ip', close: () => {}}),
    media: createPlayers(({channel, timeMs}, feedMs) => {
      const picture = {
        channel,
        seconds: secondsOf(timeMs),
        feedMs,
        drawnAt: timers.steadyNow(),
      };
      const {id} = tiles.get(channel);
      drawn.push(picture);
      onDrawn?.(picture);
      queueMicrotask(() => client.reportPosition(id, 0));
    }),
  });
  client.subscribe(event => {
    events.push(event);
    if (event.type === 'stream' && !(event.id < tiles.get(event.channel)?.id)) {
      tiles.set(event.channel, event);
    }
    onEvent?.(event);
  });
  await timers.resultOf(client.connect({password: ''}));
  const last = type => events.findLast(event => event.type === type);

  return {
    client,
    timers,
    recorder,
    events,
    drawn,
    saved,
    last,
    pass: timers.advance,
    until: async (isSo, withinMs = 300000) =>
      assert.ok(await timers.advance(withinMs, isSo), `Never: ${isSo}`),
    readout: () => secondsOf(last('clock').time),
    /** The times of the pictures drawn for a channel, in seconds from noon. */
    shown: (channel = 1) =>
      drawn
        .filter(each => each.channel === channel)
        .map(({seconds}) => seconds)
        .filter((seconds, index, all) => seconds !== all[index - 1]),
    tile: (channel = 1) => tiles.get(channel),
    status: (channel = 1) =>
      tiles.get(channel).failure?.code ?? tiles.get(channel).state,
    /** Every failure that a channel's tiles have shown, once. */
    failures: (channel = 1) => [
      ...new Set(
        events.flatMap(
          event => (event.channel === channel && event.failure?.code) || [],
        ),
      ),
    ],
    play: (
      seconds,
      {direction = 'forward', speed = 1, channels = [1], ...rest} = {},
    ) => client.playback(at(seconds), direction, speed, {channels, ...rest}),
    save: request => client.save({name: 'clip', channel: 1, ...request}),
    /** A saved file's pictures, read by mp4box. */
    picturesIn: (name = 'clip') =>
      readMp4(saved.get(name)).video.map(({data, showMs, isKey}) => ({
        seconds: secondsOf(data.readDoubleBE(5)),
        showMs,
        isKey,
      })),
  };
};

/** The times of the frames from `start` up to `end`. */
export const framesOf = (start, end, frameMs = 200) =>
  Array.from(
    {length: Math.ceil(Math.round((end - start) * 1000) / frameMs)},
    (_, index) => (Math.round(start * 1000) + index * frameMs) / 1000,
  );
