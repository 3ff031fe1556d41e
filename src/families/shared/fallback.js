// Models differ in how they want to be asked, and only a refusal shows it.
import {gaveNoVideo} from '../../core/failures.js';

/** Whether the recorder answered, and might take the same thing asked another way. */
export const isTurnedAway = error =>
  error.code === 'unsupported' || gaveNoVideo(error);

/**
 * Gives a function that runs `attempt(way)` for each way until one is taken, and
 * starts with that one next time. If none is, it rejects as the first did.
 */
export const createFallback = (ways, isWrongWay = isTurnedAway) => {
  let usual = ways[0];
  return async attempt => {
    let refusal;
    for (const way of new Set([usual, ...ways])) {
      try {
        const answer = await attempt(way);
        usual = way;
        return answer;
      } catch (error) {
        if (!isWrongWay(error)) {
          throw error;
        }
        refusal ??= error;
      }
    }
    throw refusal;
  };
};
