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
  let latest = {timeMs: 0, recordedAt: replay?.fromMs};
  let hasOwnTimes = false;

  const addTrack = (channel, format, isVideo, depacketiser) =>
    tracks.push({
      channel,
      format,
      isVideo,
      depacketiser,
      payloadType: format.payloadType,
      timeOf: null,
      sequence: 0,
      sharedSequence: 0,
    });

  /** Packets come on another track's channel, or under a type that the SDP does not have. */
  const trackOf = (channel, payloadType) => {
    const onChannel = tracks.filter(track => track.channel === channel);
    const hasType = ({format}) => format.payloadType === payloadType;
    const [first] = onChannel;
    const stated = onChannel.find(hasType) ?? (first && tracks.find(hasType));
    const isMisnumbered =
      first?.isVideo &&
      !video &&
      payloadType >= FIRST_DYNAMIC_TYPE &&
      !first.format.otherTypes.includes(payloadType);
    const track = stated ?? (isMisnumbered ? first : null);
    if (track) {
      track.payloadType = payloadType;
    }
    return track;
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
      track.timeOf = startClock(track.format, packet);
      video = track.isVideo ? track : video;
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
    if (track) {
      pushRtp(track, packet);
    }
  };

  return {
    push,
    hasChannel: number => tracks.some(({channel}) => follows(number, channel)),
    hasHeardVideo: () => video !== null,
    /** Whether `recordedAt` comes from the recorder, and not from counting. */
    hasOwnTimes: () => hasOwnTimes,
    addVideo(channel, format) {
      const outlet = {frame: sink.frame, skipped: sink.skipped, fail: sink.end};
      addTrack(
        channel,
        format,
        true,
        createVideoDepacketiser(format, timers, outlet),
      );
    },
    /** False if its packets could not be told from the video's. */
    addAudio(channel, format) {
      const isDistinct = !tracks.some(
        track =>
          track.channel === channel && track.payloadType === format.payloadType,
      );
      if (isDistinct) {
        addTrack(
          channel,
          format,
          false,
          createAudioDepacketiser(format, sink.frame),
        );
      }
      return isDistinct;
    },
    stop: () => video?.depacketiser.stop(),
  };
};
