// Profiles, stream addresses and RTSP habits. No real recorder's replies are
// known for these: they follow client code.
import {randomInt} from 'node:crypto';
import {parseUtc} from '../core/localClock.js';
import {
  INVALID_VALUE,
  NO_CONFIGURATION,
  OK,
  channelAt,
  isCamera,
  valuesReply,
} from './replies.js';

// Numbers are not fixed on real devices, and the first profile is often MJPEG.
const [MJPEG_PROFILE, MAIN_PROFILE, SUB_PROFILE] = [1, 2, 10];
const STREAMS = {[MAIN_PROFILE]: 'main', [SUB_PROFILE]: 'sub'};
const MOST_WITHOUT_KEY = 10;
const TOO_MANY_USERS = 560;
const BAD_SEARCH_TIME = 702;
export const ACCOUNT_BLOCKED = 490;

/** Setting the clock back starts a new timeline. A file is on the newest unless it names its `timeline`. */
export const timelineIds = ({quirks}) => quirks.overlappedIds ?? [100];

export const filesOnTimeline = (recorder, id, ...place) => {
  const newest = Math.max(...timelineIds(recorder));
  return recorder.footage
    .files(...place)
    .filter(({timeline = newest}) => timeline === Number(id ?? newest));
};

const timeIn = (text, parse) => (text ? parse(text) : undefined);

const routeRecorder = (recorder, path) => {
  const [, kind, index, rest] =
    /^\/(Live|Playback)Channel\/(\d+)\/media\.smp(.*)/.exec(path) ?? [];
  if (!kind) {
    return null;
  }
  // Options follow one slash, not a question mark.
  const options = new URLSearchParams(rest.slice(1));
  const channel = Number(index) + 1;
  if (kind === 'Live') {
    const stream = STREAMS[options.get('profile') ?? MAIN_PROFILE];
    return !options.get('session') &&
      recorder.open.liveStreams >= MOST_WITHOUT_KEY
      ? {status: TOO_MANY_USERS}
      : stream && {channel, stream};
  }
  const [fromMs, untilMs] = ['start', 'end'].map(name =>
    timeIn(options.get(name), parseUtc),
  );
  const last = filesOnTimeline(
    recorder,
    options.get('overlap'),
    channel,
    fromMs,
    untilMs,
  ).at(-1);
  if (!last) {
    return {status: BAD_SEARCH_TIME};
  }
  return {
    channel,
    stream: options.has('substream') ? 'sub' : 'main',
    keyFramesOnly: options.has('iframe'),
    playback: {
      fromMs,
      untilMs:
        'timeline' in last
          ? Math.min(untilMs ?? Infinity, last.endMs)
          : untilMs,
    },
  };
};

const routeCamera = ({localClock}, path) => {
  const [, index = 0, rest] = /^(?:\/(\d+))?(\/.*)?/.exec(path);
  const channel = Number(index) + 1;
  const stream = STREAMS[/^\/profile(\d+)\/media\.smp$/.exec(rest)?.[1]];
  const recording =
    /^\/recording(?:\/(\d{14})-(\d{14}))?(?:\/OverlappedID=\d+)?\/play\.smp$/.exec(
      rest,
    );
  if (!recording) {
    return stream && {channel, stream};
  }
  const [fromMs, untilMs] = [1, 2].map(at =>
    timeIn(recording[at], localClock.parse),
  );
  return {channel, stream: 'main', playback: {fromMs, untilMs}};
};

export const hanwhaDialect = (recorder, realm) => ({
  login: {realm},
  controls: {video: 'trackID=v', audio: 'trackID=a'},
  requires: [isCamera(recorder) ? 'samsung-replay-timezone' : 'onvif-replay'],
  extensionId: isCamera(recorder) ? 0xabad : 0xabac,
  busyStatus: TOO_MANY_USERS,
  lockedStatus: ACCOUNT_BLOCKED,
  emptyStatus: BAD_SEARCH_TIME,
  route: ({path}) =>
    (isCamera(recorder) ? routeCamera : routeRecorder)(recorder, path),
  // Frames carry their time only if SETUP asks for it too.
  editReply(reply, {method, headers}, source) {
    if (method === 'SETUP') {
      source.isTimed = !!headers.require;
    }
  },
  checkPlay(play, source, {headers}) {
    if (!source.isTimed) {
      delete headers.require;
    }
    play.keyFramesOnly ||= !!source.keyFramesOnly;
  },
});

export const streamingCalls = (recorder, rtsp) => {
  const forChannel = answer => request => {
    const index = Number(request.query.get('Channel'));
    return channelAt(recorder, index) ? answer(index, request) : INVALID_VALUE;
  };

  const describeProfile = (index, stream, encoding) => {
    const {codec, width, height, fps} = recorder.video(index + 1, stream);
    return {
      Name: encoding ?? stream,
      EncodingType: encoding ?? codec.toUpperCase(),
      Resolution: `${width}x${height}`,
      FrameRate: fps,
    };
  };

  const pathOf = (index, query) => {
    const isLive = query.get('MediaType') !== 'Search';
    const profile = query.get('Profile') ?? MAIN_PROFILE;
    const timeline = query.get('OverlappedID');
    if (isLive && !STREAMS[profile]) {
      return null;
    }
    if (isCamera(recorder)) {
      const sensor = recorder.channels.length > 1 ? `/${index}` : '';
      return isLive
        ? `${sensor}/profile${profile}/media.smp`
        : `${sensor}/recording/play.smp`;
    }
    return isLive
      ? `/LiveChannel/${index}/media.smp/profile=${profile}`
      : `/PlaybackChannel/${index}/media.smp${timeline ? `/overlap=${timeline}` : ''}`;
  };

  return {
    'media/videoprofile/view': forChannel(index => {
      if (!recorder.hasSignal(index + 1)) {
        return NO_CONFIGURATION;
      }
      const Profile = {
        [MJPEG_PROFILE]: describeProfile(index, 'main', 'MJPEG'),
        [MAIN_PROFILE]: describeProfile(index, 'main'),
        [SUB_PROFILE]: describeProfile(
          index,
          'sub',
          recorder.quirks.mjpegSubProfile && 'MJPEG',
        ),
      };
      return valuesReply({Channel: {[index]: {Profile}}});
    }),

    'media/videoprofilepolicy/view': forChannel(index =>
      valuesReply({
        Channel: {
          [index]: {
            LiveProfile: SUB_PROFILE,
            RecordProfile: MAIN_PROFILE,
            NetworkProfile: SUB_PROFILE,
          },
        },
      }),
    ),

    'media/streamuri/view': forChannel((index, request) => {
      const path = pathOf(index, request.query);
      return path ? valuesReply({URI: rtsp.url(request, path)}) : INVALID_VALUE;
    }),

    'media/setsynchronizationpoint/control': forChannel((index, {query}) => {
      const stream = STREAMS[query.get('Profile')];
      if (!stream) {
        return INVALID_VALUE;
      }
      recorder.requestKeyFrame(index + 1, stream);
      return OK;
    }),

    ...(!isCamera(recorder) && {
      'media/sessionkey/view': () =>
        valuesReply({SessionKey: randomInt(1e6, 1e7)}),
    }),
  };
};
