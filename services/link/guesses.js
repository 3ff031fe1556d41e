// A recorder allows five wrong passwords, and earns one more every 15 minutes.
// Restarting the link changes nothing; enrolling the recorder again starts afresh.

const FREE_GUESSES = 5;
export const GUESS_INTERVAL_MS = 15 * 60_000;

export const createGuessLimit = ({file, log, now = Date.now}) => {
  // For each enrolment, the time at which it has all its guesses back.
  const restoredAt = new Map(Object.entries(file.read()));
  // A clock that is set back must not lengthen the wait.
  const owedMs = id => {
    const latest = now() + FREE_GUESSES * GUESS_INTERVAL_MS;
    restoredAt.set(id, Math.min(restoredAt.get(id) ?? 0, latest));
    return Math.max(restoredAt.get(id) - now(), 0);
  };

  return {
    secondsLeft: id => {
      const waitMs = owedMs(id) - (FREE_GUESSES - 1) * GUESS_INTERVAL_MS;
      return Math.max(Math.ceil(waitMs / 1000), 0);
    },
    countFailure: id => {
      restoredAt.set(id, now() + owedMs(id) + GUESS_INTERVAL_MS);
      const owing = [...restoredAt].filter(([, time]) => time > now());
      try {
        file.write(Object.fromEntries(owing));
      } catch (error) {
        log(`Wrong passwords are counted in memory only: ${error.message}`);
      }
    },
  };
};
