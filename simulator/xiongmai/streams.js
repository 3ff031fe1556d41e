// Live view and playback: one socket claims a stream, and any socket of that
// session starts and steers it.
import {fileNamed} from './recordings.js';
import {RET, createFrameWriter, packet} from './wire.js';

const [LIVE_DATA, PLAYBACK_DATA, END_OF_FILE] = [1412, 1422, 1423];
const FAST_SPEEDS = [1, 2, 3, 5, 10.5];
const PLAYBACKS_PER_CLIENT = 4;
const ILLEGAL = {ret: RET.illegal};

const endOfFile = (manner, session) =>
  ({
    message: packet({id: END_OF_FILE, session}),
    empty: packet({id: PLAYBACK_DATA, session}),
    flag: packet(
      {id: PLAYBACK_DATA, session, isLast: true},
      Buffer.from('000001f901000000', 'hex'),
    ),
    silence: Buffer.alloc(0),
  })[manner];

export const streamCalls = recorder => {
  const {quirks, wall} = recorder;
  const hasAudio = () => ['pcma', 'pcmu'].includes(quirks.audioCodec);

  const claim = ({session, socket}, stream, release) => {
    const end = () => {
      session.streams.delete(entry);
      entry.feed?.close();
      release?.();
    };
    const entry = {...stream, socket, end};
    session.streams.add(entry);
    socket.on('close', end);
    return {};
  };

  const steer = ({session, value}, key, actions) => {
    const entry = [...session.streams].findLast(each => each.key === key);
    if (!entry || !Object.hasOwn(actions, value.Action)) {
      return ILLEGAL;
    }
    actions[value.Action](entry);
    return {};
  };

  const liveKey = ({Channel, StreamType}) => `${Channel} ${StreamType}`;
  const streamNamed = name =>
    ({Main: 'main', [quirks.subStreamName ?? 'Extra1']: 'sub'})[name];

  const play = (entry, session, fromMs) => {
    const {file, socket, speed, write} = entry;
    entry.feed?.close();
    entry.feed = recorder.openPlayback(
      // A recorder sends the main stream whatever is asked.
      {
        channel: file.channel,
        stream: 'main',
        fromMs,
        untilMs: file.endMs,
        speed,
        audio: hasAudio(),
        outlet: socket,
      },
      write,
      () => socket.write(endOfFile(quirks.fileEnd ?? 'message', session.id)),
    );
  };

  return {
    '1413 OPMonitor': request => {
      const {Parameter} = request.value;
      if (!streamNamed(Parameter.StreamType)) {
        return ILLEGAL;
      }
      return recorder.hasSignal(Parameter.Channel + 1)
        ? claim(request, {key: liveKey(Parameter)})
        : {ret: RET.notConnected};
    },

    '1410 OPMonitor': request => {
      const {Parameter} = request.value;
      return steer(request, liveKey(Parameter), {
        Start(entry) {
          entry.feed ??= recorder.openLive(
            {
              channel: Parameter.Channel + 1,
              stream: streamNamed(Parameter.StreamType),
              audio: hasAudio(),
              outlet: entry.socket,
            },
            createFrameWriter(recorder, entry.socket, {
              id: LIVE_DATA,
              session: request.session.id,
            }),
          );
        },
        Stop: entry => entry.end(),
      });
    },

    '1424 OPPlayBack': request => {
      const {session, socket, value} = request;
      const key = value.Parameter.FileName;
      const file = fileNamed(recorder, key);
      if (!file) {
        return {ret: RET.nothingFound};
      }
      const playing = [...session.streams].filter(
        each => each.file && each.feed,
      );
      const release =
        playing.length < PLAYBACKS_PER_CLIENT &&
        playing.every(each => each.file.channel !== file.channel) &&
        recorder.hold('playbacks');
      const write = createFrameWriter(recorder, socket, {
        id: PLAYBACK_DATA,
        session: session.id,
      });
      return release
        ? claim(request, {key, file, write, speed: 1}, release)
        : ILLEGAL;
    },

    '1420 OPPlayBack': request => {
      const {session, value} = request;
      const reply = steer(request, value.Parameter.FileName, {
        Start: entry => play(entry, session, entry.file.startMs),
        Pause: entry => entry.feed?.pause(),
        Continue: entry => entry.feed?.resume(),
        Locate(entry) {
          const intoFileMs =
            wall.parse(value.StartTime) -
            wall.parse(wall.format(entry.file.startMs));
          play(entry, session, entry.file.startMs + Math.max(intoFileMs, 0));
        },
        Fast(entry) {
          entry.speed = quirks.ignoresFast
            ? 1
            : FAST_SPEEDS[value.Parameter.Value];
          entry.feed?.setSpeed(entry.speed);
        },
        Stop: entry => entry.end(),
      });
      // Started before its claim, a playback is acknowledged and never sent.
      const answer = value.Action === 'Start' ? {} : reply;
      return quirks.silentControls ? undefined : answer;
    },
  };
};
