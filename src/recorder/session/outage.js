// A recorder that goes away, and comes back. While it restarts, its ports refuse,
// hang up or answer oddly, just as they would if its settings were wrong.
import {isOffline, needsUser} from '../../core/failures.js';
import {RecorderError} from '../../core/RecorderError.js';
import {keepTrying, retryDelayMs} from '../../core/retry.js';
import {ignore} from '../../core/waiting.js';

// A recorder with disks to check takes a few minutes to start.
const LONGEST_RESTART_MS = 5 * 60000;
const BLAMES_SETTINGS = ['refused', 'tls'];

export const recorderLost = details =>
  new RecorderError('unreachable', 'The recorder stopped answering', {
    ...details,
    reason: 'lost',
  });

/** When the recorder last worked. `memory` outlives the connection, and the screen. */
export const createSightings = (memory, timers) => {
  memory.sightings ??= {};
  const {sightings: seen} = memory;
  const workedLately = service =>
    timers.steadyNow() - seen[service] < LONGEST_RESTART_MS;
  const noteWorking = service => (seen[service] = timers.steadyNow());

  /** Settings that worked a moment ago are not the cause. */
  const explain = error => {
    const {code, details} = error;
    seen.isLost ||= isOffline(error);
    const blamesSettings =
      code === 'wrongType' ||
      (code === 'unreachable' && BLAMES_SETTINGS.includes(details.reason));
    return blamesSettings && workedLately('control')
      ? recorderLost(details)
      : error;
  };

  return {
    workedLately,
    noteWorking,
    explain,

    noteLogin: () => {
      seen.isLost = false;
      noteWorking('control');
    },

    /** A recorder that is starting turns logins away just as a full one does. */
    explainLogin: error =>
      error.code === 'busy' && seen.isLost && workedLately('control')
        ? recorderLost(error.details)
        : explain(error),
  };
};

/** From another network, a stream port that worked may not be forwarded. */
export const forgetStreamPort = memory => {
  memory.sightings = {control: memory.sightings?.control};
};

// An answer that we cannot read might be a refusal, and repeating it could lock the account.
const mayPass = error =>
  isOffline(error) || (error.code === 'busy' && !error.details.reason);

const nameOf = ({code, details}) => `${code} ${details?.reason}`;

/** Repeats `logIn()` while the recorder is away, and has `report(error)` tell of each new cause. */
export const waitOutOutage = ({timers, signal, report}, firstError, logIn) => {
  let cause = nameOf(firstError);
  const onFailure = error => {
    // The session reports a refusal by itself.
    if (nameOf(error) !== cause && !needsUser(error)) {
      cause = nameOf(error);
      report(error);
    }
    if (!mayPass(error)) {
      throw error;
    }
  };
  if (mayPass(firstError)) {
    timers
      .sleep(retryDelayMs(timers, 1), signal)
      .then(() => keepTrying({timers, signal, onFailure}, logIn))
      // Whatever ended the wait has been reported.
      .catch(ignore);
  }
};
