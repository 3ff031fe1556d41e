// Writes frames as an ordinary MP4: one run of samples, with the index before it.
// Samples go out as they come; only the index is kept in memory.
import {viewOf} from '../../net/bytes.js';
import {RecorderError} from '../../core/RecorderError.js';
import {describeVideo} from '../codecs/videoTrack.js';
import {fileHead} from './fileHead.js';
import {createFileSound} from './fileSound.js';

const CHUNK_MS = 1000;
const CHUNK_BYTES = 1024 * 1024;
const MAX_BACKLOG_BYTES = 4 * 1024 * 1024;
const NAL_LENGTH_BYTES = 4;

/**
 * @typedef {object} HostFile A new file, which the engine's host provides. Calls come one at a time.
 * @property {(bytes: Uint8Array) => Promise} append
 * @property {(head: Uint8Array, options: {dataBytes: number, isWhole: boolean}) => Promise<string>} finish
 *   Puts `head` before the first `dataBytes` appended, drops any others, and tells where the file is.
 * @property {() => Promise} discard
 */

/** `onFailure(error)` hears of a write that failed. `finish` then keeps what was written. */
export const createMp4File = (file, onFailure) => {
  const pictures = {sizes: [], chunks: [], timesMs: [], keyNumbers: []};
  const sounds = {sizes: [], chunks: []};
  let video = null;
  let codec = null;
  let sound = null;
  let keepsParameterSets = false;
  let pending = {pictures: [], sounds: [], bytes: 0, sinceMs: 0};
  let sentBytes = 0;
  let writtenBytes = 0;
  let hasFailed = false;
  let writing = Promise.resolve();

  const append = async bytes => {
    try {
      await (hasFailed || file.append(bytes));
      writtenBytes += hasFailed ? 0 : bytes.length;
    } catch (error) {
      hasFailed = true;
      onFailure(error);
    }
  };

  const flush = timeMs => {
    const bytes = new Uint8Array(pending.bytes);
    const view = viewOf(bytes);
    let at = 0;
    const putChunk = ({chunks}, samples, put) => {
      const offset = sentBytes + at;
      samples.forEach(put);
      if (samples.length > 0) {
        chunks.push({offset, count: samples.length, end: sentBytes + at});
      }
    };
    const putBytes = data => {
      bytes.set(data, at);
      at += data.length;
    };
    const putNal = nal => {
      view.setUint32(at, nal.length);
      at += NAL_LENGTH_BYTES;
      putBytes(nal);
    };
    putChunk(pictures, pending.pictures, nals => nals.forEach(putNal));
    putChunk(sounds, pending.sounds, putBytes);
    sentBytes += bytes.length;
    pending = {pictures: [], sounds: [], bytes: 0, sinceMs: timeMs};
    writing = writing.then(() => append(bytes));
  };

  const addSound = data => {
    sounds.sizes.push(data.length);
    pending.sounds.push(data);
    pending.bytes += data.length;
  };

  /** The sample entry holds the first parameter sets. After any change, each key frame keeps its own. */
  const keyFrameNals = frame => {
    if (frame.codec !== codec) {
      throw new RecorderError(
        'unsupportedCodec',
        `The video changes from ${codec} to ${frame.codec}, which one file cannot hold`,
      );
    }
    const isNew = nal => video.isParameterSet(nal) && !video.isDeclared(nal);
    keepsParameterSets ||= frame.nals.some(isNew);
    return frame.nals.filter(
      nal => keepsParameterSets || !video.isParameterSet(nal),
    );
  };

  /** Drops the chunks that end past `byteCount`. */
  const cut = (samples, byteCount) => {
    samples.chunks = samples.chunks.filter(({end}) => end <= byteCount);
    samples.sizes.length = samples.chunks.reduce(
      (sum, {count}) => sum + count,
      0,
    );
    return samples.chunks.at(-1)?.end ?? 0;
  };

  const headFor = options =>
    fileHead({
      ...options,
      video: {track: video, samples: pictures},
      audio: sounds.sizes.length > 0 && {...sound, samples: sounds},
    });

  return {
    /** The first is a key frame at time 0. Throws if its headers cannot be read. */
    writePicture: frame => {
      video ??= describeVideo(frame);
      codec ??= frame.codec;
      const nals = frame.key ? keyFrameNals(frame) : frame.nals;
      if (
        pending.bytes >= CHUNK_BYTES ||
        frame.timeMs - pending.sinceMs >= CHUNK_MS
      ) {
        flush(frame.timeMs);
      }
      const size = nals.reduce(
        (sum, nal) => sum + NAL_LENGTH_BYTES + nal.length,
        0,
      );
      pictures.sizes.push(size);
      pictures.timesMs.push(Math.max(frame.timeMs, 0));
      if (frame.key) {
        pictures.keyNumbers.push(pictures.sizes.length);
      }
      pending.pictures.push(nals);
      pending.bytes += size;
      sound?.keepUpWith(frame.timeMs);
    },

    /** The file keeps the first format that comes. `videoEndMs` is when the next picture is expected. */
    writeSound: (frame, format, videoEndMs) => {
      sound ??= createFileSound(format, addSound);
      if (sound?.fits(format) && frame.data.length > 0) {
        sound.write(frame, videoEndMs);
      }
    },

    byteCount: () => sentBytes + pending.bytes,
    isBacklogged: () => sentBytes - writtenBytes > MAX_BACKLOG_BYTES,
    drained: () => writing,

    /** Gives `{durationMs, pictureCount}` of what the file will hold: less, if a write failed. */
    end: async endMs => {
      sound?.end(endMs);
      flush();
      await writing;
      if (!hasFailed) {
        return {durationMs: endMs, pictureCount: pictures.sizes.length};
      }
      // On a full disk, the last samples make room for the index.
      const room = headFor({
        dataBytes: sentBytes,
        durationMs: endMs,
        createdAt: 0,
      });
      const limit = writtenBytes - room.length;
      writtenBytes = Math.max(cut(pictures, limit), cut(sounds, limit));
      const pictureCount = pictures.sizes.length;
      const [durationMs = endMs] = pictures.timesMs.splice(pictureCount);
      pictures.keyNumbers = pictures.keyNumbers.filter(n => n <= pictureCount);
      return {durationMs, pictureCount};
    },

    /** Follows `end`, and tells where the file is. */
    finish: ({durationMs, createdAt, isWhole}) => {
      const dataBytes = writtenBytes;
      const head = headFor({
        dataBytes,
        durationMs: Math.round(durationMs),
        createdAt,
      });
      return file.finish(head, {dataBytes, isWhole});
    },
  };
};
