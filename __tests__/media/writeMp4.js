// Frames as the bytes of a fragmented MP4, as players get them. It also runs in Hermes.
import {describeAudio} from '../../src/media/codecs/audioTrack.js';
import {describeVideo} from '../../src/media/codecs/videoTrack.js';
import {initSegment} from '../../src/media/mp4/initSegment.js';
import {createMuxer} from '../../src/media/mp4/muxer.js';
import {concatBytes} from '../../src/net/bytes.js';

export const writeMp4 = (frames, audio = null) => {
  const first = frames.findIndex(({key}) => key);
  const tracks = {
    video: describeVideo(frames[first]),
    audio: describeAudio(audio),
  };
  const parts = [initSegment(tracks)];
  const muxer = createMuxer(tracks, bytes => parts.push(bytes));
  frames.slice(first).forEach(frame => muxer.write(frame));
  muxer.levelTracks();
  return concatBytes(parts);
};
