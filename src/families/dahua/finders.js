// Each search is an object at the recorder, which runs out of them unless
// every one is destroyed.
import pLimit from 'p-limit';
import {RecorderError} from '../../core/RecorderError.js';
import {ignore, throwIfAborted, unlessAborted} from '../../core/waiting.js';

const SEARCHES_AT_ONCE = 4;
// An object that has lapsed would answer as if nothing were recorded.
const SPARE_LIFE_MS = 2000;

export const createFinders = (cgi, timers) => {
  const limit = pLimit(SEARCHES_AT_ONCE);
  const running = new Set();
  let handToSpare = null;

  const act = (action, object) => cgi('mediaFileFind', {action, object});

  const create = async signal => {
    throwIfAborted(signal);
    // Not cancelled with the search: only its reply names the object to destroy.
    const object = (await act('factory.create')).get('result');
    if (!object) {
      throw new RecorderError(
        'busy',
        'The recorder can start no more searches.',
      );
    }
    return object;
  };

  /** `use` gets the promise of an object, which is destroyed once `use` has settled. */
  const lend = (use, signal) => {
    const whole = limit(async () => {
      const creating = create(signal);
      const [{value: object}] = await Promise.allSettled([
        creating,
        use(creating),
      ]);
      if (object) {
        await act('close', object).catch(ignore);
        await act('destroy', object).catch(ignore);
      }
      running.delete(whole);
    });
    running.add(whole);
  };

  return {
    /** Gives what `search(object)` gives, without waiting for the object's end. */
    run: (search, signal) =>
      unlessAborted(
        new Promise(resolve => {
          const use = creating => {
            const result = creating.then(search);
            resolve(result);
            return result;
          };
          if (handToSpare) {
            handToSpare(use);
          } else {
            lend(use, signal);
          }
        }),
        signal,
      ),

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
