// The link that a client's live tiles share. A tile that falls behind steps down
// by itself; this tries from time to time whether the link can carry more again.
import {RecorderError} from '../../core/RecorderError.js';
import {ignore} from '../../core/waiting.js';

// More tiles than this step together: their stills need the link to themselves.
const FEW_TILES = 4;
const FIRST_TRIAL_MS = 10000;
const LONGEST_TRIAL_WAIT_MS = 40000;
// How long a full link takes to drain, and how long it explains a silence.
const DRAIN_MS = 3000;
const STRAIN_MS = 12000;

export const linkTooSlow = () =>
  new RecorderError('noSignal', 'The link is too slow for this stream', {
    reason: 'slowLink',
  });

export const isSlowLink = error => error.details?.reason === 'slowLink';

/**
 * @typedef {object} AdaptingTile
 * @property {() => 'main' | 'sub' | undefined} tooHeavy The stream that it would step up to.
 * @property {Function} stepDown
 * @property {(signal: AbortSignal) => Promise<boolean>} tryStepUp Leaves the picture alone unless it succeeds.
 */

export const createSlowLink = timers => {
  /** @type {Set<AdaptingTile>} */
  const tiles = new Set();
  const trials = new Set();
  let stepping = null;
  let trialFailedAt = -Infinity;
  let laggedAt = -Infinity;
  let mainTooHeavyAt = -Infinity;

  const isWithin = (ms, sinceMs) => timers.steadyNow() - sinceMs < ms;
  const heldBack = () => [...tiles].filter(tile => tile.tooHeavy());

  const endTrials = () => trials.forEach(trial => trial.abort());

  /** One tile's failure ends the trial of all. */
  const tryStepUp = async tile => {
    const trial = new AbortController();
    trials.add(trial);
    const hasPassed = await tile.tryStepUp(trial.signal);
    if (!hasPassed) {
      trialFailedAt = timers.steadyNow();
      endTrials();
    }
    trials.delete(trial);
    return hasPassed;
  };

  const keepSteppingUp = async signal => {
    let waitMs = FIRST_TRIAL_MS;
    for (let turn = 0; heldBack().length > 0; turn++) {
      await timers.sleep(waitMs, signal);
      const batch = heldBack().filter(
        (_, index, {length}) => length > FEW_TILES || index === turn % length,
      );
      const longerMs = Math.min(waitMs * 2, LONGEST_TRIAL_WAIT_MS);
      const results = await Promise.all(batch.map(tryStepUp));
      waitMs = results.every(Boolean) ? 0 : longerMs || FIRST_TRIAL_MS;
    }
    stepping = signal.aborted ? stepping : null;
  };

  return {
    /** Gives the way to leave. */
    join: tile => {
      tiles.add(tile);
      return () => {
        tiles.delete(tile);
        if (tile.tooHeavy() === 'main') {
          mainTooHeavyAt = timers.steadyNow();
        }
        if (heldBack().length === 0) {
          stepping?.abort();
          stepping = null;
        }
      };
    },

    /** The next camera's main stream need not fail too, to show what is known. */
    isTooSlowForMain: () =>
      isWithin(DRAIN_MS, mainTooHeavyAt) ||
      heldBack().some(tile => tile.tooHeavy() === 'main'),

    isStrained: () => trials.size > 0 || isWithin(STRAIN_MS, laggedAt),

    /** A tile falls behind. False if a trial is to blame, which then ends. */
    confirmLag: () => {
      endTrials();
      laggedAt = timers.steadyNow();
      return trials.size === 0 && !isWithin(DRAIN_MS, trialFailedAt);
    },

    noteStepDown: () => {
      if (heldBack().length > FEW_TILES) {
        tiles.forEach(tile => tile.tooHeavy() || tile.stepDown());
      }
      if (!stepping && heldBack().length > 0) {
        stepping = new AbortController();
        // It rejects only when the last such tile has closed.
        keepSteppingUp(stepping.signal).catch(ignore);
      }
    },
  };
};
