// Has the engine save a clip, unless there is too little space for it. Recorders do
// not tell a clip's size, so it is judged by its length, and then by its first seconds.
import {RecorderError} from '../../core/RecorderError.js';
import {
  cancelled,
  ignore,
  onAbort,
  throwIfAborted,
} from '../../core/waiting.js';

const SPARE_BYTES = 32e6;
// A quiet scene in H.265, at 256 kbit/s.
const LEAST_BYTES_PER_SECOND = 32000;
// Before this, the first key frame weighs too much.
const JUDGED_AFTER_SECONDS = 4;

let saveCount = 0;

/**
 * `recordedMs` is how much footage the range holds. Rejects with `cancelled` on `signal`.
 * @returns {Promise<import('../../recorder/export/saves.js').SaveResult>}
 */
export const saveClip = async (
  {client, freeBytes, releaseClip},
  {channel, range, recordedMs, signal, onProgress},
) => {
  const roomBytes = (await freeBytes()) - SPARE_BYTES;
  const lackAt = bytesPerSecond => {
    const lackingBytes = (bytesPerSecond * recordedMs) / 1000 - roomBytes;
    return lackingBytes > 0
      ? new RecorderError('saveFailed', 'Too little space', {lackingBytes})
      : null;
  };
  throwIfAborted(signal);
  let stoppedBy = lackAt(LEAST_BYTES_PER_SECOND);
  if (stoppedBy) {
    throw stoppedBy;
  }

  const name = `clip-${++saveCount}`;
  const stop = cause => {
    stoppedBy ??= cause;
    // It fails only where the engine has gone, and its saves with it.
    client.cancelSave(name).catch(ignore);
  };
  const follow = ({share, bytes, seconds}) => {
    onProgress({share, bytes});
    const lack = seconds >= JUDGED_AFTER_SECONDS && lackAt(bytes / seconds);
    if (lack) {
      stop(lack);
    }
  };
  const stopListening = onAbort(signal, () => stop(cancelled()));
  const unsubscribe = client.subscribe(
    event =>
      event.type === 'saveProgress' && event.name === name && follow(event),
  );

  try {
    const {startMs: from, endMs: until} = range;
    const saved = await client.save({name, channel, from, until});
    if (stoppedBy) {
      await releaseClip(saved.file);
      throw stoppedBy;
    }
    return saved;
  } catch (error) {
    throw stoppedBy ?? error;
  } finally {
    stopListening();
    unsubscribe();
  }
};
