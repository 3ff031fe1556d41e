// Writes frames as one fragmented MP4 file.
import {describeAudio} from './codecs/audioTrack.js';
import {describeVideo} from './codecs/videoTrack.js';
import {initSegment} from './mp4/initSegment.js';
import {createMuxer} from './mp4/muxer.js';

/** `write` throws a RecorderError if the first key frame cannot be read. */
export const createMp4Writer = ({audio, onBytes}) => {
  let muxer = null;
  return {
    write(frame) {
      if (!muxer && frame.key) {
        const tracks = {
          video: describeVideo(frame),
          audio: describeAudio(audio),
        };
        onBytes(initSegment(tracks));
        muxer = createMuxer(tracks, onBytes);
      }
      muxer?.write(frame);
    },
    end() {
      muxer?.levelTracks();
    },
  };
};
