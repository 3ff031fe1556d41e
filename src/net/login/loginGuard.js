// Recorders lock an account after a few refusals. So requests that put the
// password to the test take turns, and after one refusal none is sent.
import {unlessAborted} from '../../core/waiting.js';
import {RecorderError} from '../../core/RecorderError.js';

// Refusals come quickly, so a dead channel holds the others up no longer than this.
const FIRST_TURN_MS = 5000;
const LATER_TURN_MS = 1000;

export const loginRefused = () =>
  new RecorderError('authFailed', 'The user ID or password was refused');

export const notPermitted = () =>
  new RecorderError('forbidden', 'This user is not allowed to do that');

export const createLoginGuard = timers => {
  let acceptedCount = 0;
  let refusal = null;
  let turn = null;

  const throwIfRefused = () => {
    if (refusal) {
      throw refusal;
    }
  };

  /** `send` carries the password: it rejects on a refusal, and gives null for no verdict. */
  const run = async send => {
    throwIfRefused();
    try {
      const reply = await send();
      acceptedCount += reply ? 1 : 0;
      return reply;
    } catch (error) {
      if (error.code === 'authFailed' || error.code === 'lockedOut') {
        refusal = error;
      }
      throw error;
    }
  };

  /** As `run`, but alone until the password is accepted once more. */
  const runInTurn = async (send, signal) => {
    const acceptedBefore = acceptedCount;
    while (turn && acceptedCount === acceptedBefore) {
      await unlessAborted(turn, signal);
    }
    const reply = run(send);
    if (acceptedCount === acceptedBefore) {
      const limitMs = acceptedCount > 0 ? LATER_TURN_MS : FIRST_TURN_MS;
      turn = timers.settledWithin(reply, limitMs).then(() => {
        turn = null;
      });
    }
    return reply;
  };

  return {run, runInTurn, throwIfRefused, isProven: () => acceptedCount > 0};
};
