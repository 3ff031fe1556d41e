// Turns Xiongmai's frames into the video and audio frames that every family shares.
import {createVideoFramer, splitAnnexB} from '../../net/videoFrames.js';
import {unknownCodec} from '../../media/containers/unknownCodec.js';
import {createFrameClock} from './frameClock.js';
import {couldBeVideo, createFrameReader} from './frames.js';

/**
 * Gives a function to call with each media payload. `placeKey(stamp)` gives a
 * key frame's instant, or null to drop that frame and those that depend on it.
 */
export const createMediaReader = ({placeKey, isPlayback}, output) => {
  const clock = createFrameClock();
  let codec = null;
  let framer = null;
  let decodable = false;

  const timing = ({timeMs, recordedAt}) =>
    isPlayback ? {timeMs, recordedAt} : {timeMs};

  const video = (nals, time) => {
    const frame = framer.frame(nals, time.timeMs);
    decodable ||= Boolean(frame?.key);
    if (frame && decodable) {
      output.video({...frame, ...timing(time)});
    }
  };

  const delta = ({data}) => {
    const nals = splitAnnexB(data);
    if (nals.length > 0 && couldBeVideo(codec, nals[0])) {
      video(nals, clock.delta());
    }
  };

  const key = frame => {
    if (!frame.codec) {
      throw unknownCodec();
    }
    if (frame.codec !== codec) {
      codec = frame.codec;
      framer = createVideoFramer(codec, []);
    }
    const stampMs = placeKey(frame.stamp);
    decodable = false;
    if (stampMs !== null) {
      const nals = splitAnnexB(frame.data).filter(nal =>
        couldBeVideo(codec, nal),
      );
      video(nals, clock.key(stampMs, frame.fps));
    }
  };

  const audio = ({codec: audioCodec, sampleRate, data}) =>
    output.audio(
      {codec: audioCodec, sampleRate, channels: 1},
      {
        kind: 'audio',
        data,
        ...timing(clock.audio((data.length * 1000) / sampleRate)),
      },
    );

  return createFrameReader(frame => {
    if (frame.kind === 'key') {
      key(frame);
    } else if (frame.kind === 'gap') {
      decodable = false;
    } else if (frame.kind === 'delta' && decodable) {
      delta(frame);
    } else if (frame.kind === 'audio' && frame.codec && decodable) {
      audio(frame);
    }
  });
};
