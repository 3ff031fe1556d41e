// Remembers what a recorder's searches found, and shares those that are still running.
import {unlessAborted} from '../../core/waiting.js';

// Footage of today still grows; that of past days changes only when overwritten.
const TODAY_FRESH_MS = 15000;
const PAST_FRESH_MS = 600000;
const MAX_ANSWERS = 256;

/** Gives `remember(key, isPast, signal, ask)`. A failed or cancelled question is asked again. */
export const createAnswerMemory = timers => {
  const answers = new Map();

  return (key, isPast, signal, ask) => {
    const known = answers.get(key);
    if (known && !known.signal?.aborted && timers.now() < known.staleAt) {
      return known.answer;
    }
    const entry = {signal, staleAt: Infinity};
    entry.answer = unlessAborted(ask(), signal);
    entry.answer.then(
      () => {
        entry.signal = null;
        entry.staleAt =
          timers.now() + (isPast ? PAST_FRESH_MS : TODAY_FRESH_MS);
      },
      () => {
        entry.staleAt = 0;
      },
    );
    answers.delete(key);
    answers.set(key, entry);
    if (answers.size > MAX_ANSWERS) {
      answers.delete(answers.keys().next().value);
    }
    return entry.answer;
  };
};
