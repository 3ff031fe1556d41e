// Recorders lock an account after a few refusals, so whatever carries the
// password to one recorder passes this guard, on any port.
//
// Unless the password was accepted a moment ago, one request leads and the rest
// wait for its verdict. A refusal after a proven login may be about a nonce, or
// one camera, and a verdict that is overdue may be either: one fresh login settles
// it while all else waits. After a refusal that stands, nothing more is sent.
import pLimit from 'p-limit';
import {RecorderError} from '../../core/RecorderError.js';
import {ignore, throwIfAborted, unlessAborted} from '../../core/waiting.js';

const PROOF_LASTS_MS = 1000;
// Refusals come quickly, so a dead channel holds the others up no longer than this.
const FIRST_LEAD_MS = 5000;
const LATER_LEAD_MS = 1000;
// A port that has never taken the password may lead to another device, whose
// count of failed logins no fresh login of ours resets.
const REFUSALS_AT_NEW_DOOR = 2;

/**
 * @typedef {object} GuardOptions
 * @property {string} [door] What checks the password: 'web', 'stream', or a family's own.
 *   One door may refuse what another took.
 * @property {boolean} [hasKnownUsers] The door checks a list of users that has taken the
 *   password, so whatever it refuses while the password holds is a missing right.
 * @property {boolean} [isInSession] Sent on a connection that has logged in, where
 *   the recorder may not check again. Its acceptance speaks only for its like.
 * @property {boolean} [isLogin] Nothing but the password can be the cause of its refusal.
 * @property {(guard: object) => Promise} [recheck] If this request is accepted: a harmless
 *   way to log in afresh later. Whatever it sends passes the guard that it is handed.
 * @property {() => Promise} [retry] Run alone, if the request was refused though the password holds.
 * @property {AbortSignal} [signal]
 */

export const loginRefused = () =>
  new RecorderError('authFailed', 'The user ID or password was refused');

export const notPermitted = () =>
  new RecorderError('forbidden', 'This user is not allowed to do that');

const videoRefused = () =>
  new RecorderError(
    'forbidden',
    'The recorder took the login, and refuses it for video',
    {reason: 'video'},
  );

const isTurnedDown = error => error.code === 'authFailed';

/** Resolves if the password is accepted, even where the request then fails. */
const logInAfresh = recheck =>
  new Promise((resolve, reject) => {
    const run = send => {
      const sent = send();
      sent.then(resolve, ignore);
      return sent;
    };
    recheck({run, throwIfRefused: ignore}).then(resolve, reject);
  });

/** `onRefused(error)` is told of the refusal that stands. */
export const createLoginGuard = (timers, onRefused = ignore) => {
  const openDoors = new Set();
  const refusalCounts = new Map();
  const inFlight = new Set();
  const justSent = new Set();
  const alone = pLimit(1);
  let waiting = [];
  let provenAt = -Infinity;
  let inSessionAcceptedAt = -Infinity;
  let doubtCount = 0;
  let freshLogin = null;
  let lead = null;
  let settlingCount = 0;
  let isInQuestion = false;
  let refusal = null;

  const throwIfRefused = () => {
    if (refusal) {
      throw refusal;
    }
  };

  const isRecent = ms => timers.steadyNow() - ms < PROOF_LASTS_MS;

  const isVouchedFor = ({door, isInSession}) =>
    !isInQuestion &&
    (!door || openDoors.has(door)) &&
    (isRecent(provenAt) || (isInSession && isRecent(inSessionAcceptedAt)));

  const admit = () => {
    if (settlingCount > 0 && !refusal) {
      return;
    }
    const held = waiting.filter(entry => !refusal && !isVouchedFor(entry));
    const leaders = held.filter(({door}) => door);
    if (refusalCounts.size > 0) {
      // Forbidden cameras tend to be neighbours.
      leaders.reverse();
    }
    // Without a proof, a request that has just set out does as well as a lead.
    if (justSent.size === 0 || isRecent(provenAt)) {
      lead ??= leaders.find(({isInSession}) => !isInSession) ?? leaders[0];
    }
    const before = waiting;
    waiting = held.filter(entry => entry !== lead);
    for (const entry of before.filter(each => !waiting.includes(each))) {
      justSent.add(entry);
      entry.go();
    }
  };

  const leave = entry => {
    waiting = waiting.filter(other => other !== entry);
    lead = lead === entry ? null : lead;
    justSent.delete(entry);
    admit();
  };

  const enter = (entry, signal) =>
    unlessAborted(
      new Promise(go => {
        waiting.push(Object.assign(entry, {go}));
        admit();
      }),
      signal,
    );

  const refuse = error => {
    if (!refusal) {
      refusal = error;
      onRefused(error);
    }
    return refusal;
  };

  const refuseIfLocked = error =>
    error.code === 'lockedOut' ? refuse(error) : error;

  /** Settles the question, if it is still open, and then runs `next` alone. */
  const settle = next => {
    settlingCount += 1;
    return alone(async () => {
      const due = [...inFlight].filter(entry => justSent.has(entry));
      await timers.settledWithin(
        Promise.all(due.map(({answered}) => answered)),
        LATER_LEAD_MS,
      );
      throwIfRefused();
      if (isInQuestion) {
        await logInAfresh(freshLogin).catch(error => {
          throw isTurnedDown(error) ? refuse(error) : refuseIfLocked(error);
        });
        isInQuestion = false;
        provenAt = timers.steadyNow();
      }
      return next?.();
    }).finally(() => {
      settlingCount -= 1;
      admit();
    });
  };

  const doubt = () => {
    doubtCount += 1;
    provenAt = -Infinity;
    inSessionAcceptedAt = -Infinity;
  };

  /** A request that set out before a doubt arose does not remove it. */
  const onAccepted = ({door, isInSession, recheck}, doubtsBefore) => {
    const renewed = ms =>
      doubtsBefore === doubtCount ? timers.steadyNow() : ms;
    if (isInSession) {
      inSessionAcceptedAt = renewed(inSessionAcceptedAt);
    } else {
      provenAt = renewed(provenAt);
      openDoors.add(door);
      refusalCounts.delete(door);
      freshLogin ??= recheck;
    }
  };

  const onRefusal = (error, {door, hasKnownUsers, isLogin, retry}) => {
    if (isLogin || !freshLogin) {
      throw refuse(error);
    }
    if (!openDoors.has(door) && !hasKnownUsers) {
      refusalCounts.set(door, (refusalCounts.get(door) ?? 0) + 1);
    }
    isInQuestion = true;
    return settle(() =>
      (retry?.() ?? Promise.reject(error)).catch(again => {
        throw isTurnedDown(again) ? notPermitted() : refuseIfLocked(again);
      }),
    );
  };

  /**
   * `send()` carries the password, and rejects with `authFailed` if it is refused.
   * That becomes `forbidden` where the password proves to be right.
   * @param {GuardOptions} [options]
   */
  const run = async (send, {door = 'web', signal, ...options} = {}) => {
    const entry = {...options, door};
    let stopTimer;
    try {
      await enter(entry, signal);
      // On a stalled link, each further lead would be one more failed login.
      if (freshLogin && entry === lead && !isRecent(provenAt)) {
        isInQuestion ||= inFlight.size > 0;
      }
      if (isInQuestion) {
        await unlessAborted(settle(), signal);
      }
      throwIfRefused();
      throwIfAborted(signal);
      if (refusalCounts.get(door) >= REFUSALS_AT_NEW_DOOR) {
        throw videoRefused();
      }
      const limitMs = openDoors.has(door) ? LATER_LEAD_MS : FIRST_LEAD_MS;
      stopTimer = timers.after(limitMs, () => leave(entry));
      const doubtsBefore = doubtCount;
      const sent = send();
      entry.answered = sent.catch(ignore).then(() => inFlight.delete(entry));
      inFlight.add(entry);
      return await sent.then(
        reply => {
          onAccepted(entry, doubtsBefore);
          return reply;
        },
        error => {
          if (isTurnedDown(error)) {
            return onRefusal(error, entry);
          }
          throw refuseIfLocked(error);
        },
      );
    } finally {
      stopTimer?.();
      leave(entry);
    }
  };

  return {
    run,
    throwIfRefused,
    isProven: () => openDoors.size > 0,

    /** A burst of requests is coming: one leads, however recent the last proof. */
    expectBurst: doubt,

    /** Waits until others have proven the password, for a request that must hold nothing up. */
    whenProven: signal => {
      const entry = {};
      return enter(entry, signal).finally(() => leave(entry));
    },
  };
};
