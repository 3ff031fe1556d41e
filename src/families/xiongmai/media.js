// Turns Xiongmai's frames into the video and audio frames that every family shares.
import {createVideoFramer, splitAnnexB} from '../../net/videoFrames.js';
import {unknownCodec} from '../../media/containers/unknownCodec.js';
import {createFrameClock} from './frameClock.js';
import {couldBeVideo, createFrameReader} from './frames.js';

// One may be a still among the video; this many in a row are the video.
const JPEGS_OF_A_STREAM = 3;

/**
 * Gives a function to call with each media payload. `placeKey(stamp)` gives a
 * key frame's instant, or null to drop that frame and those that depend on it.
 * `onRateMeasured()` says that the frame rate is not the stated one, so that
 * times between key frames are estimates.
 */
export const createMediaReader = (
  {placeKey, onRateMeasured, isPlayback},
  output,
) => {
  const clock = createFrameClock(onRateMeasured);
  let codec = null;
  let framer = null;
  let isDecodable = false;
  let hasPicture = false;
  let jpegsInARow = 0;

  const timing = ({timeMs, recordedAt}) =>
    isPlayback ? {timeMs, recordedAt} : {timeMs};

  const video = (nals, time) => {
    const frame = framer.frame(nals, time.timeMs);
    isDecodable ||= Boolean(frame?.key);
    if (frame && isDecodable) {
      hasPicture = true;
      output.video({...frame, ...timing(time)});
    }
  };

  const delta = ({data}) => {
    jpegsInARow = 0;
    if (!isDecodable) {
      output.heardVideo();
      return;
    }
    const nals = splitAnnexB(data);
    if (nals.length > 0 && couldBeVideo(codec, nals[0])) {
      video(nals, clock.delta());
    }
  };

  const key = frame => {
    jpegsInARow = 0;
    if (!frame.codec) {
      throw unknownCodec();
    }
    const stampMs = placeKey(frame.stamp);
    // A smart codec also marks pictures as key frames that continue the GOP.
    isDecodable &&= stampMs !== null && frame.codec === codec;
    if (frame.codec !== codec) {
      codec = frame.codec;
      framer = createVideoFramer(codec, []);
    }
    if (stampMs !== null) {
      const nals = splitAnnexB(frame.data).filter(nal =>
        couldBeVideo(codec, nal),
      );
      video(nals, clock.key(stampMs, frame.fps));
    }
  };

  const audio = ({codec: audioCodec, sampleRate, data}) => {
    const track = {codec: audioCodec, sampleRate, channels: 1};
    if (audioCodec && isDecodable) {
      const time = clock.audio((data.length * 1000) / sampleRate);
      output.audio(track, {kind: 'audio', data, ...timing(time)});
    } else if (audioCodec && !hasPicture) {
      output.audio(track);
    }
  };

  const READERS = {
    key,
    delta,
    audio,
    gap() {
      isDecodable = false;
    },
    jpeg() {
      if (++jpegsInARow === JPEGS_OF_A_STREAM) {
        throw unknownCodec();
      }
    },
  };

  return createFrameReader(frame => READERS[frame.kind]?.(frame));
};
