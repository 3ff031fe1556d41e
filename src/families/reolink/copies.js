// Each stream has its own copy of a recording, and only the main one is on the timeline.
import {isOffline, needsUser} from '../../core/failures.js';
import {RecorderError} from '../../core/RecorderError.js';
import {orElse} from '../shared/facts.js';

// The two streams' files are cut a few seconds apart.
const SAME_CUT_MS = 5000;
const WORTH_PLAYING_MS = 2000;

export const noPlaybackFree = () =>
  new RecorderError('busy', 'The recorder has no playback free.');

/** Whether a failure says nothing of other copies or other routes to them. */
export const isOwnFailure = error =>
  error instanceof RecorderError &&
  !isOffline(error) &&
  !needsUser(error) &&
  error.code !== 'cancelled' &&
  error.code !== 'busy';

const inPlaceOfMain = source => ({
  ...source,
  get notices() {
    return [...source.notices, 'mainUnplayable'];
  },
});

/**
 * `findFiles` is the driver's `segments`, and `openCopy({stream, segment}, request, sink)`
 * gives a source. Gives `open(preferredStream, request, sink)`, which tries both copies.
 */
export const createCopyChooser = (findFiles, openCopy) => {
  const subFiles = new Map();

  /** Stepping opens one file many times, so each channel's last search is kept. */
  const findSubFile = async ({channel, segment, fromMs, signal}) => {
    const {startMs, endMs} = segment;
    let known = subFiles.get(channel);
    if (known?.startMs !== startMs || known.endMs !== endMs) {
      const search = {channel, stream: 'sub', startMs, endMs, signal};
      const files = await findFiles(search).catch(orElse([]));
      known = {startMs, endMs, files};
      subFiles.set(channel, known);
    }
    const neededMs = Math.min(fromMs + WORTH_PLAYING_MS, endMs - 1);
    return known.files.find(
      file => file.startMs <= fromMs + SAME_CUT_MS && file.endMs > neededMs,
    );
  };

  return async (preferred, request, sink) => {
    const failures = {};
    for (const stream of preferred === 'sub'
      ? ['sub', 'main']
      : ['main', 'sub']) {
      try {
        const segment =
          stream === 'main' ? request.segment : await findSubFile(request);
        if (segment) {
          const source = await openCopy({stream, segment}, request, sink);
          const isStepDown = stream === 'sub' && request.stream === 'main';
          return isStepDown ? inPlaceOfMain(source) : source;
        }
      } catch (error) {
        if (!isOwnFailure(error)) {
          throw error;
        }
        failures[stream] = error;
      }
    }
    throw failures.main;
  };
};
