// One RTSP session: its tracks, and the live or recorded feed that fills them.
import {randomInt} from 'node:crypto';
import {createRtpTrack} from './rtp.js';
import {formatUtc, parseUtc} from './localClock.js';

const REPORT_EVERY_MS = 5000;

const readPlay = (headers, parseTime) => {
  const [, from, until] = /^clock=([^-]+)-(.*)$/.exec(headers.range) ?? [];
  const [, offsetSeconds] = /^npt=([\d.]+)-/.exec(headers.range) ?? [];
  const [intra, gapMs = 0] = /^intra(?:\/(\d+))?/.exec(headers.frames) ?? [];
  return {
    fromMs: from && parseTime(from),
    untilMs: until ? parseTime(until) : undefined,
    offsetMs: offsetSeconds && offsetSeconds * 1000,
    scale: Number(headers.scale ?? 1),
    paced: headers['rate-control'] !== 'no',
    keyFramesOnly: !!intra,
    keyFrameGapMs: Number(gapMs),
  };
};

export const createRtspSession = (recorder, socket, source, dialect) => {
  const {quirks, localClock} = recorder;
  const {channel, stream, playback} = source;
  const tracks = {};
  let feed;
  // Recorder time at which the tracks' clocks read 0.
  let originMs;
  let lastMediaMs = 0;
  let currentManner;

  const formatTime = ms => {
    const text = dialect.localClock ? localClock.format(ms) : formatUtc(ms);
    return `${text.replace(/\D/g, '').replace(/^\d{8}/, '$&T')}Z`;
  };

  const rtpInfo = mediaMs =>
    Object.values(tracks)
      .map(
        ({url, rtp}) =>
          `url=${url};seq=${rtp.sequence};rtptime=${rtp.timestampAt(mediaMs)}`,
      )
      .join(',');

  const playLive = () => {
    const reportedAt = {video: 0, audio: 0};
    originMs ??= recorder.now();
    feed?.close();
    const request = {channel, stream, audio: !!tracks.audio, outlet: socket};
    feed = recorder.openLive(request, frame => {
      const {kind, timeMs} = frame;
      const rtp = tracks[kind]?.rtp;
      const mediaMs =
        (timeMs - originMs) * (quirks.stampRate ?? 1) +
        (quirks.timestampJumpMs ?? 0);
      if (rtp) {
        if (!quirks.noRtcp && timeMs - reportedAt[kind] >= REPORT_EVERY_MS) {
          reportedAt[kind] = timeMs;
          socket.write(rtp.senderReport(timeMs, mediaMs));
        }
        socket.write(rtp.packets(frame, mediaMs));
      }
    });
    const info = rtpInfo(recorder.now() - originMs);
    return {headers: {Range: 'npt=now-', 'RTP-Info': info}};
  };

  const openRecording = (play, headers) => {
    const {scale, paced} = play;
    const reverse = scale < 0;
    const isExtended = dialect.alwaysExtends || headers.require;
    const marks = {
      id: dialect.extensionId,
      cseq: Number(headers.cseq),
      reverse,
    };
    const followsPlay = dialect.scalesTimestamps && paced;
    const resumedMs = feed ? lastMediaMs + 1 : 0;
    const mediaMsOf = ({timeMs, playedMs}) =>
      followsPlay ? resumedMs + playedMs / Math.abs(scale) : timeMs - originMs;

    feed?.close();
    feed = recorder.openPlayback(
      {
        ...play,
        channel,
        stream,
        reverse,
        speed: paced ? Math.abs(scale) : Infinity,
        audio: !!tracks.audio && scale === 1,
        outlet: socket,
      },
      frame => {
        const rtp = tracks[frame.kind]?.rtp;
        lastMediaMs = mediaMsOf(frame);
        if (rtp) {
          const extension = isExtended && dialect.extension(frame, marks);
          socket.write(rtp.packets(frame, lastMediaMs, extension));
        }
      },
      () => dialect.closesAtEnd && socket.end(),
    );
    if (feed.startMs === null) {
      return {status: dialect.emptyStatus};
    }
    originMs ??= feed.startMs;
    return {
      headers: {
        Range: `clock=${formatTime(feed.startMs)}-`,
        Scale: headers.scale && scale.toFixed(1),
        'RTP-Info': rtpInfo(mediaMsOf({timeMs: feed.startMs, playedMs: 0})),
      },
    };
  };

  const playRecording = request => {
    const play = readPlay(
      request.headers,
      dialect.localClock ? localClock.parse : parseUtc,
    );
    const {fromMs, untilMs, offsetMs, ...manner} = play;
    if (Number.isNaN(fromMs) || Number.isNaN(untilMs) || !play.scale) {
      return {status: play.scale ? 457 : 400};
    }
    const seeks = fromMs !== undefined || offsetMs !== undefined;
    if (feed && !seeks && JSON.stringify(manner) === currentManner) {
      feed.resume();
      return {};
    }
    const firstMs =
      playback.fromMs ?? recorder.footage.files(channel)[0]?.startMs ?? 0;
    play.fromMs ??=
      (seeks ? null : feed?.positionMs) ?? firstMs + (offsetMs ?? 0);
    play.untilMs ??= play.scale < 0 ? playback.fromMs : playback.untilMs;
    const refusal = dialect.checkPlay?.(play, source, request);
    if (refusal) {
      return refusal;
    }
    if (play.scale < 0 && quirks.noReverse) {
      return {status: 457};
    }
    currentManner = JSON.stringify(manner);
    return openRecording(play, request.headers);
  };

  return {
    id: String(randomInt(1e8, 1e9)),
    source,
    addTrack(kind, clip, url, interleaved) {
      const rtp = createRtpTrack(clip, interleaved, quirks.firstRtpTimestamp);
      tracks[kind] = {url, rtp};
      return rtp.ssrc;
    },
    play: request => (playback ? playRecording(request) : playLive()),
    pause: () => (playback ? feed?.pause() : feed?.close()),
    close: () => feed?.close(),
  };
};
