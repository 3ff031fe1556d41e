// Takes a client's frames into an MP4 file, in place of the loopback server.
import {
  closeSync,
  openSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {getSystemErrorMap} from 'node:util';
import {createMp4Writer} from '../src/media/mp4Writer.js';
import {RecorderError} from '../src/core/RecorderError.js';

// The writer takes a longer step for a jump of the camera's clock, and so must the count.
const LONGEST_STEP_MS = 1200;

/** The file gets its name only on `keep()`, so a failed save overwrites nothing. */
export const createMp4File = (path, lengthMs) => {
  const partPath = `${path}.${process.pid}.part`;
  const cannotWrite = reason =>
    new RecorderError('badInput', `Cannot write ${path}: ${reason}`);

  const onDisk = action => {
    try {
      return action();
    } catch (error) {
      throw cannotWrite(
        getSystemErrorMap().get(error.errno)?.[1] ?? error.message,
      );
    }
  };

  const existing = onDisk(() => statSync(path, {throwIfNoEntry: false}));
  if (existing && !existing.isFile()) {
    throw cannotWrite('not a regular file');
  }
  const descriptor = onDisk(() => openSync(partPath, 'wx'));
  process.once('exit', () => rmSync(partPath, {force: true}));
  let writer = null;
  let latestMs = null;
  let writtenMs = 0;
  let recorded = [];
  let isFull = false;
  let onFull;
  const full = new Promise(resolve => {
    onFull = resolve;
  });

  const count = timeMs => {
    const stepMs = timeMs - (latestMs ?? timeMs);
    const isJump = Math.abs(stepMs) > LONGEST_STEP_MS;
    if (isJump || stepMs >= 0) {
      writtenMs += isJump ? 0 : stepMs;
      latestMs = timeMs;
    }
    isFull = Math.round(writtenMs) >= lengthMs;
  };

  const write = frame => {
    if (frame.kind === 'video' && !isFull) {
      count(frame.timeMs);
      recorded = [recorded[0] ?? frame.recordedAt, frame.recordedAt];
    }
    return isFull ? onFull() : writer.write(frame);
  };

  const openOutput = ({audio, onFailure}) => {
    writer ??= createMp4Writer({
      audio,
      onBytes: bytes => onDisk(() => writeFileSync(descriptor, bytes)),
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
    /** `recorded` holds the instants at which a playback's footage starts and ends. */
    keep: () => {
      isFull = true;
      writer.end();
      closeSync(descriptor);
      onDisk(() => renameSync(partPath, path));
      const seconds = Math.round(Math.min(writtenMs, lengthMs)) / 1000;
      return {seconds, recorded};
    },
  };
};
