// Turns a session's interleaved packets into frames on one time line.
// RTP-Info and `ssrc=` are often false, so only the packets themselves are trusted.
import {createAudioDepacketiser} from './audioDepacketiser.js';
import {holdsGoodbye, parseRtp} from './rtpPacket.js';
import {createVideoDepacketiser} from './videoDepacketiser.js';

const following = sequence => (sequence + 1) & 0xffff;

/**
 * `replay` is absent for live video. Otherwise a frame's `recordedAt` comes from
 * the replay extension, or is `fromMs` plus the RTP time elapsed, times `rtpScale`.
 */
export const createRtpReceiver = (replay, sink) => {
  const {fromMs, rtpScale = 1} = replay ?? {};
  const tracks = new Map();
  let video = null;
  // The newest packet's time. A track's timestamps start anywhere, so it joins here.
  let latest = {timeMs: 0, recordedAt: fromMs};

  const addTrack = (channel, {payloadType, clockRate}, depacketiser) => {
    const ticksPerMs = clockRate / 1000;
    const track = {channel, payloadType, ticksPerMs, depacketiser, ticks: 0};
    tracks.set(channel, track);
    return track;
  };

  const timeOf = (track, packet) => {
    // A track keeps numbers, not `latest` itself: V8 recompiles this function without
    // end while it reads an object that was made before times had fractions.
    track.originMs ??= latest.timeMs;
    // A signed difference survives the wrap at 32 bits, B-frames and reverse play.
    track.ticks +=
      (packet.timestamp - (track.timestamp ?? packet.timestamp)) | 0;
    track.timestamp = packet.timestamp;
    const timeMs = track.originMs + track.ticks / track.ticksPerMs;
    if (!replay) {
      return {timeMs};
    }
    if (packet.replay || track.anchorMs === undefined) {
      track.anchorMs = timeMs;
      track.anchoredAt = (packet.replay ?? latest).recordedAt;
    }
    const recordedAt = track.anchoredAt + (timeMs - track.anchorMs) * rtpScale;
    return {timeMs, recordedAt};
  };

  const finish = () => {
    video.depacketiser.flush();
    sink.end();
  };

  const pushRtp = (track, packet) => {
    const {sequence} = packet;
    const inOrder =
      sequence === track.next || sequence === track.nextAfterStray;
    if (packet.payloadType !== track.payloadType) {
      // GeoVision mixes in packets of its own, which may use up a number or not.
      track.nextAfterStray = inOrder ? following(sequence) : undefined;
      return;
    }
    if (!inOrder) {
      track.depacketiser.lose();
    }
    track.next = following(sequence);
    track.nextAfterStray = undefined;
    latest = timeOf(track, packet);
    track.depacketiser.push(packet, latest);
    // The flag can be on the last frame's first packet alone.
    track.ending ||= packet.replay?.last;
    if (replay && track === video && track.ending && packet.marker) {
      finish();
    }
  };

  const push = (channel, bytes) => {
    const track = tracks.get(channel);
    const packet = track && parseRtp(bytes);
    if (packet) {
      pushRtp(track, packet);
    } else if (
      replay &&
      channel - 1 === video?.channel &&
      holdsGoodbye(bytes)
    ) {
      finish();
    }
  };

  return {
    push,
    hasHeardVideo: () => video.next !== undefined,
    addVideo: (channel, description) => {
      const depacketiser = createVideoDepacketiser(description, sink.frame);
      video = addTrack(channel, description, depacketiser);
    },
    addAudio: (channel, description) => {
      const depacketiser = createAudioDepacketiser(description, sink.frame);
      addTrack(channel, description, depacketiser);
      return description.track;
    },
  };
};
