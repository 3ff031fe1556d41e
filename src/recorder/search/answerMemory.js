// Remembers what a recorder's searches found, and shares those that are still running.
import {unlessAborted} from '../../core/waiting.js';

const MAX_ANSWERS = 256;
// A disk that is still starting lists nothing.
const EMPTY_FRESH_MS = 15000;

/**
 * Gives `remember(key, {freshMs, signal}, ask)`. `ask(hadAny)` gives a list, and is told
 * whether the last one held anything. A failed or cancelled question is asked again.
 */
export const createAnswerMemory = timers => {
  const answers = new Map();

  const isUsable = ({state, signal, answeredAt, hasAny}, freshMs) =>
    state === 'asking'
      ? !signal.aborted
      : state === 'answered' &&
        timers.steadyNow() - answeredAt <
          Math.min(freshMs, hasAny ? Infinity : EMPTY_FRESH_MS);

  return (key, {freshMs, signal}, ask) => {
    const known = answers.get(key);
    if (known && isUsable(known, freshMs)) {
      return known.answer;
    }
    const entry = {state: 'asking', signal, hasAny: known?.hasAny ?? false};
    entry.answer = unlessAborted(ask(entry.hasAny), signal);
    entry.answer.then(
      list =>
        Object.assign(entry, {
          state: 'answered',
          answeredAt: timers.steadyNow(),
          hasAny: list.length > 0,
        }),
      () => Object.assign(entry, {state: 'failed'}),
    );
    answers.delete(key);
    answers.set(key, entry);
    if (answers.size > MAX_ANSWERS) {
      answers.delete(answers.keys().next().value);
    }
    return entry.answer;
  };
};
