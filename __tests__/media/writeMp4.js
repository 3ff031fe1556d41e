// Frames as the bytes of an MP4 file. It also runs in Hermes.
import {createMp4Writer} from '../../src/media/mp4Writer.js';
import {concatBytes} from '../../src/net/bytes.js';

export const writeMp4 = (frames, audio = null) => {
  const parts = [];
  const writer = createMp4Writer({audio, onBytes: bytes => parts.push(bytes)});
  frames.forEach(frame => writer.write(frame));
  writer.end();
  return concatBytes(parts);
};
