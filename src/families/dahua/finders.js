// Each search is an object at the recorder, which runs out of them unless
// every one is destroyed.
import pLimit from 'p-limit';
import {RecorderError} from '../../core/RecorderError.js';
import {ignore, throwIfAborted, unlessAborted} from '../../core/waiting.js';
import {isTurnedAway} from '../shared/fallback.js';

// As many as the connections that a browser opens to the recorder's own pages.
export const MOST_FINDERS = 6;
// An object that has lapsed would answer as if nothing were recorded.
const SPARE_LIFE_MS = 2000;

export const createFinders = (cgi, timers) => {
  const limit = pLimit(MOST_FINDERS);
  const running = new Set();
  let handToSpare = null;

  const act = (action, object) => cgi('mediaFileFind', {action, object});

  const askForObject = async () => {
    const object = (await act('factory.create')).get('result');
    if (!object || object === '0') {
      throw new RecorderError(
        'busy',
        'The recorder can start no more searches.',
      );
    }
    return object;
  };

  /** Null if our other searches may hold all the objects that there are. Fewer then run at once. */
  const create = async signal => {
    throwIfAborted(signal);
    const countBefore = limit.activeCount;
    // Not cancelled with the search: only its reply names the object to destroy.
    return askForObject().catch(error => {
      const others = Math.max(countBefore, limit.activeCount) - 1;
      if (others === 0 || !(error.code === 'busy' || isTurnedAway(error))) {
        limit.concurrency = MOST_FINDERS;
        throw error;
      }
      limit.concurrency = Math.max(1, Math.min(limit.concurrency - 1, others));
      return null;
    });
  };

  /** `use` gets the promise of an object, which is destroyed once `use` has settled. */
  const lend = (use, signal) => {
    const whole = limit(async () => {
      const creating = create(signal);
      // `use` reports a failure to its search.
      const [object] = await Promise.all([
        creating.catch(ignore),
        use(creating),
      ]);
      if (object) {
        // The recorder lets an object lapse that cannot be destroyed.
        await act('close', object).catch(ignore);
        await act('destroy', object).catch(ignore);
      }
      running.delete(whole);
    });
    running.add(whole);
  };

  /** Gives what `search(object)` gives, without waiting for the object's end. */
  const run = (search, signal) =>
    unlessAborted(
      new Promise((resolve, reject) => {
        const use = creating =>
          creating
            .then(async object =>
              resolve(object ? await search(object) : run(search, signal)),
            )
            .catch(reject);
        if (handToSpare) {
          handToSpare(use);
        } else {
          lend(use, signal);
        }
      }),
      signal,
    );

  return {
    run,

    /** Creates an object for a search that is about to come. */
    prepare: () => {
      const wanted = new Promise(resolve => {
        const stopTimer = timers.after(SPARE_LIFE_MS, () =>
          handToSpare(ignore),
        );
        handToSpare = use => {
          stopTimer();
          handToSpare = null;
          resolve(use);
        };
      });
      lend(async creating => (await wanted)(creating));
    },

    close: () => {
      handToSpare?.(ignore);
      return Promise.all(running);
    },
  };
};
