// Takes a client's frames into an MP4 file, in place of the loopback server.
import {closeSync, openSync, renameSync, rmSync, writeFileSync} from 'node:fs';
import {createMp4Writer} from '../src/media/mp4Writer.js';

/** The file gets its name only on `keep()`, so a failed save overwrites nothing. */
export const createMp4File = (path, lengthMs) => {
  const partPath = `${path}.${process.pid}.part`;
  const descriptor = openSync(partPath, 'wx');
  const discard = () => rmSync(partPath, {force: true});
  process.once('exit', discard);
  let writer = null;
  let firstMs = null;
  let writtenMs = 0;
  let isFull = false;
  let onFull;
  const full = new Promise(resolve => {
    onFull = resolve;
  });

  const write = frame => {
    firstMs ??= frame.timeMs;
    if (frame.kind === 'video' && !isFull) {
      writtenMs = Math.max(writtenMs, frame.timeMs - firstMs);
      isFull = Math.round(writtenMs) >= lengthMs;
    }
    return isFull ? onFull() : writer.write(frame);
  };

  const openOutput = ({audio, onFailure}) => {
    writer ??= createMp4Writer({
      audio,
      onBytes: bytes => writeFileSync(descriptor, bytes),
    });
    return {
      write: frame => {
        try {
          write(frame);
        } catch (error) {
          onFailure(error);
        }
      },
      close: () => {},
    };
  };

  return {
    media: {openOutput, close: () => {}},
    full,
    keep: () => {
      isFull = true;
      writer.end();
      closeSync(descriptor);
      renameSync(partPath, path);
      return Math.min(writtenMs, lengthMs) / 1000;
    },
  };
};
