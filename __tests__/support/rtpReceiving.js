// An RTP receiver with video on channel 0 and AAC on channel 2.
import {aacTrack} from '../../src/net/aac.js';
import {createRtpReceiver} from '../../src/net/rtp/rtpReceiver.js';
import {PPS, SPS, rtpPacket} from './rtpPackets.js';

/** Without `timers`, no time passes until `wait()`. */
export const createReceiver = ({
  codec = 'h264',
  sets = [SPS, PPS],
  encoding = 'MPEG4-GENERIC',
  hasOrderNumbers,
  replay,
  timers,
} = {}) => {
  const frames = [];
  const waiting = new Set();
  const standingTimers = {
    steadyNow: () => 0,
    after: (ms, action) => {
      waiting.add(action);
      return () => waiting.delete(action);
    },
  };
  const receiver = createRtpReceiver(
    {replay, timers: timers ?? standingTimers},
    {
      frame: frame => frames.push(frame),
      skipped: () => {},
      end: () => frames.push('end'),
    },
  );
  receiver.addVideo(0, {
    codec,
    parameterSets: sets.map(nal => Uint8Array.from(nal)),
    hasOrderNumbers,
    payloadType: 96,
    otherTypes: [97],
    clockRate: 90000,
  });
  receiver.addAudio(2, {
    track: aacTrack([0x14, 0x08]),
    encoding,
    payloadType: 97,
    clockRate: 16000,
    sizeBits: 13,
    indexBits: 3,
  });
  return {...receiver, frames, wait: () => waiting.forEach(action => action())};
};

/** Each packet is `[payload, timestamp, marker, other fields]`. Gives the frames. */
export const receive = (packets, {channel = 0, ...options} = {}) => {
  const {frames, push, wait} = createReceiver(options);
  const type = channel === 0 ? 96 : 97;
  packets.forEach(([payload, timestamp, marker, more], index) =>
    push(
      channel,
      rtpPacket({
        sequence: 65534 + index,
        type,
        payload,
        timestamp,
        marker,
        ...more,
      }),
    ),
  );
  wait();
  return frames;
};
