// Turns a session's interleaved packets into frames on one time line.
// RTP-Info and `ssrc=` are often false, so only the packets themselves are trusted.
import {createAudioDepacketiser} from './audioDepacketiser.js';
import {holdsGoodbye, isRtcp, parseRtp} from './rtpPacket.js';
import {createLiveClock, createReplayClock} from './trackClock.js';
import {createVideoDepacketiser} from './videoDepacketiser.js';

const FIRST_DYNAMIC_TYPE = 96;

/** TCP repeats nothing, so a number that stands still is the camera's laziness. */
const follows = (sequence, last) => ((sequence - last) & 0xffff) <= 1;

/**
 * `replay` is `{fromMs, rtpScale}`, or absent for live video. `sink` is
 * `{frame, skipped, end}`; `skipped` takes the pictures that precede a key frame.
 */
export const createRtpReceiver = ({replay, timers}, sink) => {
  const tracks = [];
  // Of several that were set up, the one that flows.
  let video = null;
  let haveAlternated = false;
  const origin = {timeMs: 0, recordedAt: replay?.fromMs};
  let latest = origin;
  let hasOwnTimes = false;

  const createTrack = (channel, format, isVideo) => ({
    channel,
    format,
    isVideo,
    payloadType: format.payloadType,
    depacketiser: isVideo
      ? createVideoDepacketiser(format, timers, {...sink, fail: sink.end})
      : createAudioDepacketiser(format, sink.frame),
    timeOf: null,
    sequence: 0,
    sharedSequence: 0,
  });

  /**
   * Packets come on another track's channel, or under a type that the SDP does not
   * have. Those may be the maker's own, so they count only until the stated type comes.
   */
  const trackOf = (channel, payloadType) => {
    const onChannel = tracks.filter(track => track.channel === channel);
    const hasType = track => track.payloadType === payloadType;
    const [first] = onChannel;
    const stated = onChannel.find(hasType) ?? (first && tracks.find(hasType));
    const isMisnumbered =
      !stated &&
      !video &&
      first?.isVideo &&
      payloadType >= FIRST_DYNAMIC_TYPE &&
      !first.format.otherTypes.includes(payloadType);
    return isMisnumbered
      ? createTrack(channel, {...first.format, payloadType}, true)
      : stated;
  };

  const isListedAfter = (track, other) =>
    tracks.includes(other) && tracks.indexOf(track) > tracks.indexOf(other);

  /** Where two tracks flow together the first is played. A recording can also change its codec. */
  const isSecondPicture = track =>
    track.isVideo &&
    (!replay || haveAlternated) &&
    isListedAfter(track, video) &&
    track.channel !== video.channel;

  const follow = track => {
    if (video && !tracks.includes(video)) {
      latest = origin;
    }
    haveAlternated ||= isListedAfter(video, track);
    video?.depacketiser.stop();
    video = track;
  };

  const startClock = ({clockRate}, {timestamp}) => {
    const {timeMs, recordedAt} = latest;
    const start = {timestamp, timeMs, recordedAt};
    return replay
      ? createReplayClock(clockRate, start, replay.rtpScale)
      : createLiveClock(clockRate, start, timers);
  };

  const isNext = (track, sequence) =>
    follows(sequence, track.sequence) ||
    follows(sequence, track.sharedSequence);

  const finish = () => {
    video?.depacketiser.flush();
    sink.end();
  };

  const pushRtp = (track, packet) => {
    if (!track.timeOf || (track.isVideo && track !== video)) {
      if (track.isVideo) {
        follow(track);
      }
      track.timeOf = startClock(track.format, packet);
    } else if (!isNext(track, packet.sequence)) {
      track.depacketiser.gap();
    }
    track.sequence = track.sharedSequence = packet.sequence;
    hasOwnTimes ||= packet.stamp !== null;
    latest = track.timeOf(packet);
    track.depacketiser.push(packet, latest);
    if (packet.marker && latest.isLast && track === video) {
      finish();
    }
  };

  /** A track that was set up in vain may say goodbye at once. */
  const endsRecording = (channel, bytes) => {
    const videos = video ? [video] : tracks.filter(({isVideo}) => isVideo);
    const isOfVideo =
      videos.length === 1 && follows(channel, videos[0].channel);
    return replay && isOfVideo && holdsGoodbye(bytes);
  };

  const push = (channel, bytes) => {
    if (isRtcp(bytes)) {
      if (endsRecording(channel, bytes)) {
        finish();
      }
      return;
    }
    const packet = parseRtp(bytes);
    if (!packet) {
      return;
    }
    if (
      channel === video?.channel &&
      packet.payloadType === video.payloadType
    ) {
      pushRtp(video, packet);
      return;
    }
    // GeoVision's own packets, and some cameras' audio, use up the video's numbers.
    const track = trackOf(channel, packet.payloadType);
    if (video && track !== video && isNext(video, packet.sequence)) {
      video.sharedSequence = packet.sequence;
    }
    if (track && !isSecondPicture(track)) {
      pushRtp(track, packet);
    }
  };

  return {
    push,
    hasChannel: number => tracks.some(({channel}) => follows(number, channel)),
    hasHeardVideo: () => video !== null,
    /** Whether `recordedAt` comes from the recorder, and not from counting. */
    hasOwnTimes: () => hasOwnTimes,
    addVideo: (channel, format) =>
      tracks.push(createTrack(channel, format, true)),
    /** False if its packets could not be told from the video's. */
    addAudio(channel, format) {
      const isDistinct = !tracks.some(
        track =>
          track.channel === channel && track.payloadType === format.payloadType,
      );
      if (isDistinct) {
        tracks.push(createTrack(channel, format, false));
      }
      return isDistinct;
    },
    stop: () => video?.depacketiser.stop(),
  };
};
