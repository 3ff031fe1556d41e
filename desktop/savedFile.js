// A save's file on this computer. It gets its name only once it can be played,
// and one that lacks something never takes the place of an earlier file.
import {existsSync, rmSync, statSync} from 'node:fs';
import {open, rename} from 'node:fs/promises';
import {format, parse} from 'node:path';
import {getSystemErrorMap} from 'node:util';
import {RecorderError} from '../src/core/RecorderError.js';

const MOVE_BYTES = 1024 * 1024;

/** `clip.mp4` if that is free, then `clip.partial.mp4`, `clip.partial-2.mp4` and so on. */
const freePath = path => {
  const {dir, name, ext} = parse(path);
  let free = path;
  for (let count = 1; existsSync(free); count++) {
    free = format({
      dir,
      name: `${name}.partial${count > 1 ? `-${count}` : ''}`,
      ext,
    });
  }
  return free;
};

const writeAt = async (handle, bytes, position) => {
  for (let at = 0; at < bytes.length;) {
    at += (await handle.write(bytes, at, bytes.length - at, position + at))
      .bytesWritten;
  }
};

/** Within the file and from its end, so that it needs no second copy's space. */
const moveUp = async (handle, byteCount, distance) => {
  const block = Buffer.allocUnsafe(MOVE_BYTES);
  for (let end = byteCount; end > 0; end -= MOVE_BYTES) {
    const start = Math.max(end - MOVE_BYTES, 0);
    await handle.read(block, 0, end - start, start);
    await writeAt(handle, block.subarray(0, end - start), start + distance);
  }
};

/** @returns {Promise<import('../src/media/file/mp4File.js').HostFile>} */
export const openSavedFile = async path => {
  const partPath = `${path}.${process.pid}.part`;
  const removePart = () => rmSync(partPath, {force: true});
  let size = 0;

  const failingAs =
    (code, action) =>
    (...args) =>
      action(...args).catch(error => {
        const reason =
          getSystemErrorMap().get(error.errno)?.[1] ?? error.message;
        throw new RecorderError(code, `Cannot write ${path}: ${reason}`);
      });

  const handle = await failingAs('badInput', async () => {
    if (statSync(path, {throwIfNoEntry: false})?.isFile() === false) {
      throw new Error('not a regular file');
    }
    return open(partPath, 'wx+');
  })();
  process.once('exit', removePart);

  return {
    append: failingAs('saveFailed', async bytes => {
      await writeAt(handle, bytes, size);
      size += bytes.length;
    }),

    finish: failingAs('saveFailed', async (head, {dataBytes, isWhole}) => {
      await moveUp(handle, dataBytes, head.length);
      await writeAt(handle, head, 0);
      await handle.truncate(head.length + dataBytes);
      await handle.close();
      const keptPath = isWhole ? path : freePath(path);
      await rename(partPath, keptPath);
      process.off('exit', removePart);
      return keptPath;
    }),

    discard: async () => {
      await handle.close();
      removePart();
      process.off('exit', removePart);
    },
  };
};
