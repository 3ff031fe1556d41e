// Profile G: finds a channel's footage through its recorded events, and replays it.
import {RecorderError} from '../../core/RecorderError.js';
import {formatClock} from '../../net/rtsp/rtspClient.js';
import {unlessAborted} from '../../core/waiting.js';
import {askTwice} from '../shared/askTwice.js';
import {orElse} from '../shared/facts.js';
import {overlayEvents} from '../shared/overlayEvents.js';
import {createReplay, ifSpeedRefused, orMainStream} from '../shared/replay.js';
import {topicFilter} from './envelope.js';
import {readUri, streamSetup} from './media.js';
import {createRecordings} from './recordings.js';
import {createSearchSessions} from './searchSessions.js';
import {MOTION_ITEMS, TRACK_TOPIC, readEvents, spansOf} from './spans.js';

const SPEEDS = [1, 2, 4, 8];
const REQUIRE = {Require: 'onvif-replay'};

const formatUtc = ms => `${new Date(ms).toISOString().slice(0, 19)}Z`;

/**
 * A device need not take any Scale but 1 and -1, yet must send unpaced when
 * asked. So above 1x it sends as fast as the socket is read, and the client paces.
 */
const replayHeaders = ({
  fromMs,
  untilMs,
  speed,
  reverse,
  unpaced,
  keyFramesOnly,
}) => ({
  ...REQUIRE,
  Range: `clock=${formatClock(fromMs)}-${formatClock(untilMs)}`,
  'Rate-Control': speed > 1 || reverse || unpaced ? 'no' : undefined,
  Scale: reverse ? '-1.0' : undefined,
  Frames: keyFramesOnly || reverse ? 'intra' : undefined,
});

export const createFootage = (context, {soap, rtsp, facts}) => {
  const search = createSearchSessions(context, soap);
  const {prepare, ofChannel: recordingsOf} = createRecordings(context, {
    soap,
    search,
    facts,
  });
  const playback = {
    speeds: SPEEDS,
    get reverseSpeeds() {
      return facts.services().playsInReverse ? SPEEDS : [];
    },
    crossesFiles: true,
  };
  const openReplay = createReplay(rtsp);
  let storesMotion = true;

  const findEvents = async (topics, recordings, {startMs, endMs, signal}) => {
    const events = await search.run(
      {
        start: [
          'tse:FindEvents',
          {
            'tse:StartPoint': formatUtc(startMs),
            'tse:EndPoint': formatUtc(endMs),
            'tse:Scope': {
              'tt:IncludedRecordings': recordings.map(({token}) => token),
            },
            'tse:SearchFilter': topicFilter(topics),
            'tse:IncludeStartState': true,
          },
        ],
        page: 'tse:GetEventSearchResults',
        read: readEvents,
      },
      signal,
    );
    // Neither the scope nor the filter can be relied on to have been applied.
    const tracks = new Map(
      recordings.map(each => [each.token, each.videoTracks]),
    );
    const isVideo = ({recording, track}) =>
      !track ||
      tracks.get(recording).length === 0 ||
      tracks.get(recording).includes(track);
    return events.filter(
      event =>
        topics.includes(event.topic) &&
        tracks.has(event.recording) &&
        (event.topic !== TRACK_TOPIC || isVideo(event)),
    );
  };

  const findMotion = async (recordings, range) => {
    const events = await askTwice(() =>
      findEvents(Object.keys(MOTION_ITEMS), recordings, range),
    ).catch(orElse(null));
    storesMotion = events !== null;
    return events ?? [];
  };

  const segments = async ({channel, startMs, endMs, signal}, withMotion) => {
    const {main} = await unlessAborted(recordingsOf(channel), signal);
    // Footage that is still being written ends now; a later end could keep the search open.
    const nowMs = Math.floor(soap.clock.nowMs() / 1000) * 1000;
    const range = {startMs, endMs: Math.min(endMs, nowMs), signal};
    if (main.length === 0 || range.endMs <= startMs) {
      return [];
    }
    // One replay covers the gaps in a recording, but never two recordings.
    playback.crossesFiles &&= main.length === 1;
    const [footage, motion] = await Promise.all([
      findEvents([TRACK_TOPIC], main, range),
      withMotion && storesMotion ? findMotion(main, range) : [],
    ]);
    return overlayEvents(spansOf(footage, range), spansOf(motion, range));
  };

  const replay = async ({token, isAssumed}, request, sink) => {
    const {fromMs, audio, signal} = request;
    rtsp.dialAhead();
    const {path, port} = readUri(
      await soap.call(
        'trp:GetReplayUri',
        {'trp:StreamSetup': streamSetup('RTSP'), 'trp:RecordingToken': token},
        {signal},
      ),
    );
    return openReplay(
      {
        path,
        reportedPort: port,
        audio,
        signal,
        setupHeaders: REQUIRE,
        playHeaders: replayHeaders(request),
        fromMs,
        // Segments are cut at midnight and at motion, so none is known to open with a key frame.
        segment: {},
        zone: soap.clock.current().zone,
        notices: [
          isAssumed && 'cameraAssumed',
          soap.clock.isInDoubt() && 'timeEstimated',
        ].filter(Boolean),
      },
      sink,
    ).catch(ifSpeedRefused(request));
  };

  const openPlayback = async (request, sink) => {
    const {channel, stream, segment, signal} = request;
    const {main, sub} = await unlessAborted(recordingsOf(channel), signal);
    const recording = segment?.file
      ? main.find(({token}) => token === segment.file)
      : main[0];
    if (!recording) {
      throw new RecorderError('noRecording', 'This channel has no recording');
    }
    const copies = {main: recording, sub: sub[0]};
    return orMainStream(sub.length === 1 ? stream : 'main', each =>
      replay(copies[each], request, sink),
    );
  };

  return {playback, prepare, segments, openPlayback, close: search.close};
};
