// Saves live or recorded video to a file of the host's, beside whatever the client
// is playing. A save that cannot finish keeps what it has, and says what is missing.
import {RecorderError, toFailure} from '../../core/RecorderError.js';
import {cancelled, ignore} from '../../core/waiting.js';
import {noRecording, unreadable} from '../playback/unreadable.js';
import {createClip} from './clip.js';
import {saveLive} from './saveLive.js';
import {saveRecorded} from './saveRecorded.js';

export const MAX_SAVE_SECONDS = 24 * 3600;
const PROGRESS_EVERY_MS = 250;

/**
 * @typedef {object} SaveRequest
 * @property {string} name For the host's `openFile`, for `cancelSave` and in `saveProgress` events.
 * @property {number} channel
 * @property {'main' | 'sub'} [stream]
 * @property {number} [from] An instant. Without it, live video.
 * @property {number} [until] An instant; or else:
 * @property {number} [seconds] The file's length.
 * @property {number} [speed]
 * @property {boolean} [reverse]
 *
 * @typedef {{start: number, end: number, error: string}} Loss
 *
 * @typedef {object} SaveResult
 * @property {string} file Where the host put it.
 * @property {number} seconds
 * @property {number} start When its first picture was taken.
 * @property {number} end
 * @property {string[]} notices The sources'.
 * @property {Loss[]} missing What was asked for and could not be had.
 * @property {Loss[]} breaks Where live video was away, and the save went on.
 * @property {import('../../core/RecorderError.js').Failure | null} failure Set if anything is missing.
 */

const lengthOf = ({from, until, seconds, speed, reverse}) => {
  const spanMs = (until - from) * (reverse ? -1 : 1);
  const lengthMs = until === undefined ? seconds * 1000 : spanMs / speed;
  if (!(lengthMs > 0 && lengthMs <= MAX_SAVE_SECONDS * 1000)) {
    throw new RecorderError(
      'badInput',
      'A save must end after it starts, and within 24 hours',
    );
  }
  return lengthMs;
};

const startSave = (services, {request, openFile, emit}) => {
  const {name, from, until, speed, reverse} = request;
  const isLive = from === undefined;
  const rate = reverse ? -speed : speed;
  const askedMs = lengthOf(request);
  const running = new AbortController();
  const {signal} = running;
  const breaks = [];
  /** @type {'saving' | 'cutShort' | 'cancelled'} */
  let state = 'saving';

  const report = clip => {
    const doneMs =
      until === undefined || !clip.hasPicture()
        ? clip.durationMs()
        : (clip.takenAt(clip.durationMs()) - from) / rate;
    const share = Math.min(Math.max(doneMs / askedMs, 0), 1);
    const seconds = clip.durationMs() / 1000;
    emit({type: 'saveProgress', name, share, seconds, bytes: clip.byteCount()});
  };

  const fill = async clip => {
    const stopReports = services.timers.every(PROGRESS_EVERY_MS, () =>
      report(clip),
    );
    const options = {request, clip, signal, onBreak: loss => breaks.push(loss)};
    await (isLive ? saveLive : saveRecorded)(services, options).then(
      () => clip.end(),
      error => clip.end(signal.aborted && state === 'saving' ? null : error),
    );
    stopReports();
  };

  const keep = async clip => {
    const durationMs = await clip.flush();
    const {missing} = clip;
    const [first] = missing;
    const error =
      clip.failure ??
      (first && unreadable({at: first.start, skipTo: first.end}));
    if (state === 'cancelled') {
      throw cancelled();
    }
    if (durationMs === 0) {
      throw error ?? noRecording();
    }
    if (clip.failure) {
      const endMs = clip.takenAt(durationMs);
      const restMs = (Math.max(askedMs, clip.lengthMs) - durationMs) * rate;
      clip.noteMissing(endMs, until ?? endMs + restMs, error);
    }
    const saved = await clip.finish(durationMs, !error);
    return {
      ...saved,
      missing,
      breaks,
      failure: error ? toFailure(error) : null,
    };
  };

  const run = async () => {
    const file = await openFile(name);
    const clip = createClip(file, {
      rate,
      timeOf: frame => (isLive ? frame.timeMs : frame.recordedAt / rate),
      lengthMs: until === undefined ? askedMs : Infinity,
      onEnd: () => running.abort(),
    });
    try {
      await fill(clip);
      return await keep(clip);
    } catch (error) {
      await file.discard();
      throw error;
    }
  };

  const result = run();
  // The caller of `save` hears how it went.
  const ended = result.then(ignore, ignore);
  return {
    result,
    ended,
    stop: nextState => {
      state = signal.aborted && nextState === 'cutShort' ? state : nextState;
      running.abort();
      return ended;
    },
  };
};

/** `openFile(name)` gives a `HostFile`; see `media/file/mp4File.js`. */
export const createSaves = (services, {emit, openFile}) => {
  const saves = new Map();

  return {
    /**
     * Rejects only if there is no file: nothing came, or it was cancelled.
     * @type {(request: SaveRequest) => Promise<SaveResult>}
     */
    save: async asked => {
      if (!openFile) {
        throw new RecorderError('unsupported', 'Files cannot be saved here');
      }
      if (saves.has(asked.name)) {
        throw new RecorderError('badInput', 'That file is already being saved');
      }
      const {stream = 'main', speed = 1, reverse = false} = asked;
      const request = {...asked, stream, speed, reverse};
      saves.set(asked.name, startSave(services, {request, openFile, emit}));
      return saves
        .get(asked.name)
        .result.finally(() => saves.delete(asked.name));
    },

    cancel: async name => saves.get(name)?.stop('cancelled'),
    allEnded: () => Promise.all([...saves.values()].map(save => save.ended)),
    endAll: () =>
      Promise.all([...saves.values()].map(save => save.stop('cutShort'))),
  };
};
