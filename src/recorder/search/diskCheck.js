// A recorder that has just restarted answers before its disk does, and lists
// nothing. So after any trouble, an empty list counts only if the recorder still
// lists the newest file that it is known to have.
import {isOffline} from '../../core/failures.js';
import {RecorderError} from '../../core/RecorderError.js';

// After this long the disk is not starting: it has been wiped or changed.
const LONGEST_START_MS = 120000;
// With no file to ask for, an empty list has to outlast this after an outage.
const USUAL_START_MS = 10000;

const diskNotReady = () =>
  new RecorderError('busy', "The recorder's disk is not ready", {
    reason: 'disk',
  });

export const createDiskCheck = ({session, timers}) => {
  let witness = null;
  let trustedConnection = null;
  let missedSince = null;
  let hasBeenAway = false;

  const isDiskUp = async signal => {
    const files = witness
      ? await session.call('segments', {...witness, signal})
      : [];
    missedSince ??= timers.steadyNow();
    const waitMs = witness ? LONGEST_START_MS : USUAL_START_MS;
    const isOverdue = timers.steadyNow() - missedSince > waitMs;
    witness = isOverdue && files.length === 0 ? null : witness;
    return isOverdue || files.length > 0;
  };

  const doubt = () => {
    trustedConnection = null;
  };

  return {
    doubt,

    noteFiles: (channel, files) => {
      for (const {startMs, endMs} of files) {
        if (endMs > Math.max(startMs, witness?.endMs ?? 0)) {
          witness = {channel, startMs, endMs};
        }
      }
    },

    /** What `ask()` lists. `hadAny` says that the same question once found footage. */
    checked: async (ask, {hadAny, signal}) => {
      const connection = await session.connection();
      const isInDoubt = witness
        ? hadAny || connection !== trustedConnection
        : hasBeenAway;
      const list = await ask().catch(error => {
        if (!signal.aborted) {
          doubt();
          hasBeenAway ||= isOffline(error);
          missedSince = null;
        }
        throw error;
      });
      const needsProof = list.length === 0 && isInDoubt;
      if (needsProof && !(await isDiskUp(signal))) {
        doubt();
        throw diskNotReady();
      }
      trustedConnection = connection;
      missedSince = null;
      hasBeenAway = false;
      // The disk may have come up between the two questions.
      return needsProof ? ask() : list;
    },
  };
};
