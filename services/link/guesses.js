// A count allows a few wrong passwords, and earns one more every 15 minutes.
// Restarting the link changes nothing; enrolling the recorder again starts afresh.
import {openNotes} from '../dataFolder.js';

const FREE_GUESSES = 5;
export const GUESS_INTERVAL_MS = 15 * 60_000;

export const createGuessLimit = ({file, log, now = Date.now}) => {
  // For each count, the time at which it has all its guesses back.
  const {entries: restoredAt, save} = openNotes(file, log);
  // A clock that is set back must not lengthen the wait.
  const owedMs = id => {
    const latest = now() + FREE_GUESSES * GUESS_INTERVAL_MS;
    restoredAt.set(id, Math.min(Number(restoredAt.get(id)) || 0, latest));
    return Math.max(restoredAt.get(id) - now(), 0);
  };

  return {
    secondsLeft: (id, freeGuesses = FREE_GUESSES) => {
      const waitMs = owedMs(id) - (freeGuesses - 1) * GUESS_INTERVAL_MS;
      return Math.max(Math.ceil(waitMs / 1000), 0);
    },
    countFailure: id => {
      restoredAt.set(id, now() + owedMs(id) + GUESS_INTERVAL_MS);
      restoredAt.forEach(
        (time, other) => time > now() || restoredAt.delete(other),
      );
      save();
    },
  };
};
