// Asks a recorder about itself, so that one failed answer costs only its own fact.
import {isDeclined, needsUser} from '../../core/failures.js';
import {RecorderError} from '../../core/RecorderError.js';
import {noAnswer} from '../../net/messages.js';

// Half of the time that a login has.
const FACT_WAIT_MS = 5000;

/** For `catch`: a call that this model or this user lacks gives `fallback`. */
export const orElse = fallback => error => {
  if (!isDeclined(error)) {
    throw error;
  }
  return fallback;
};

/** For `catch`: null for a failure that leaves the rest of the connection usable. */
export const orUnknown = error => {
  const isOurs =
    !(error instanceof RecorderError) || error.code === 'cancelled';
  if (isOurs || needsUser(error)) {
    throw error;
  }
  return null;
};

/** The answer, or null if it fails or is slow. The question itself goes on. */
export const ifKnownSoon = (timers, answer, waitMs = FACT_WAIT_MS) =>
  timers.withDeadline(answer, waitMs, noAnswer).catch(orUnknown);
