// Hanwha's live and playback streams. Its channels count from 0.
import {splitUrl} from '../../net/messages.js';
import {formatClock} from '../../net/rtsp/rtspClient.js';
import {onceEach} from '../shared/onceEach.js';
import {ifSpeedRefused} from '../shared/replay.js';
import {compactLocalTime, localWindow} from '../shared/localSpans.js';
import {orElse} from '../shared/webApi.js';
import {chooseProfiles} from './replies.js';

const RECORDER_STREAM_PORT = 558;

export const createStreams = ({view, rtsp, facts}) => {
  const {isRecorder, clock} = facts;
  const ifOffered = (...call) => view(...call).catch(orElse(new Map()));

  const profilesOf = onceEach(async channel => {
    const query = {Channel: channel - 1};
    const [profiles, policy] = await Promise.all([
      ifOffered('media/videoprofile', query),
      isRecorder ? ifOffered('media/videoprofilepolicy', query) : new Map(),
    ]);
    return chooseProfiles(profiles, policy);
  });

  // Without a key a recorder plays ten channels at most. Live tiles share one, and playback tiles another.
  const sessionKeyFor = onceEach(async () =>
    isRecorder
      ? (await ifOffered('media/sessionkey')).get('SessionKey')
      : undefined,
  );

  const locate = async (channel, stream, signal) => {
    const profile = (await profilesOf(channel))[stream];
    const query = {
      Channel: channel - 1,
      Profile: profile,
      MediaType: 'Live',
      Mode: 'Full',
      StreamType: 'RTPUnicast',
      TransportProtocol: 'TCP',
      RTSPOverHTTP: 'False',
      ClientType: isRecorder ? 'PC' : undefined,
    };
    const uri = (await ifOffered('media/streamuri', query, {signal})).get(
      'URI',
    );
    if (uri) {
      return splitUrl(uri);
    }
    return isRecorder
      ? {
          path: `/LiveChannel/${channel - 1}/media.smp`,
          port: RECORDER_STREAM_PORT,
        }
      : {path: `/profile${profile ?? 2}/media.smp`};
  };

  const streamPort = onceEach(
    async () => (await locate(facts.channels[0].number, 'main')).port,
  );

  const openLive = async ({channel, stream, audio, signal}, sink) => {
    const [{path, port}, key] = await Promise.all([
      locate(channel, stream, signal),
      sessionKeyFor('live'),
    ]);
    return rtsp.openSource(
      {
        path: key ? `${path}/session=${key}` : path,
        reportedPort: port,
        audio,
        signal,
      },
      sink,
    );
  };

  const playbackPath = async ({
    channel,
    stream,
    segment,
    fromMs,
    untilMs,
    reverse,
  }) => {
    // In reverse, the range reaches a second past the first picture.
    const [startMs, endMs] = reverse
      ? [untilMs, fromMs + 1000]
      : [fromMs, untilMs];
    if (!isRecorder) {
      const range = localWindow(clock.zone, startMs, endMs).map(text =>
        compactLocalTime(text).replace('T', ''),
      );
      return `/recording/${range.join('-')}/OverlappedID=${segment.file ?? 0}/play.smp`;
    }
    const key = await sessionKeyFor('playback');
    const wholeSecond = ms => formatClock(Math.floor(ms / 1000) * 1000);
    const options = [
      key && `session=${key}`,
      `start=${wholeSecond(startMs)}`,
      `end=${wholeSecond(endMs)}`,
      `overlap=${segment.file ?? 0}`,
      stream === 'sub' && 'substream',
    ];
    return `/PlaybackChannel/${channel - 1}/media.smp/${options.filter(Boolean).join('&')}`;
  };

  const openPlayback = async (request, sink) => {
    const {fromMs, speed, reverse, audio, signal} = request;
    const [path, reportedPort] = await Promise.all([
      playbackPath(request),
      streamPort(),
    ]);
    const scale = reverse ? -speed : speed;
    const playHeaders = {
      Require: isRecorder ? 'onvif-replay' : 'samsung-replay-timezone',
      'Rate-Control': 'yes',
      Scale: scale.toFixed(2),
      Range: `clock=${formatClock(fromMs)}-`,
      Frames: !isRecorder && scale !== 1 ? 'intra' : undefined,
    };
    return rtsp
      .openSource(
        {path, reportedPort, audio, signal, playHeaders, replay: {fromMs}},
        sink,
      )
      .catch(ifSpeedRefused(request))
      .catch(error =>
        // Not every recorder keeps the sub stream.
        request.stream === 'sub' &&
        ['noRecording', 'badReply'].includes(error.code)
          ? openPlayback({...request, stream: 'main'}, sink)
          : Promise.reject(error),
      );
  };

  return {openLive, openPlayback};
};
