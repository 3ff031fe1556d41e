// Asks each channel whether it can move.
import pLimit from 'p-limit';
import {ifKnownSoon, orElse, orUnknown} from './facts.js';
import {onceEach} from './onceEach.js';

// The first picture and the timeline must not queue behind these, nor all of them behind a dead camera.
const QUESTIONS_AT_ONCE = 2;

/** Gives a function that adds `ptz` to channels, asking only those that have not answered. */
export const createPtzSurvey = (timers, canMove) => {
  const inTurn = pLimit(QUESTIONS_AT_ONCE);
  const answers = new Map();
  const ask = onceEach(async number =>
    answers.set(number, await inTurn(canMove, number).catch(orElse(false))),
  );

  return async channels => {
    const asking = channels.map(({number}) => ask(number).catch(orUnknown));
    await ifKnownSoon(timers, Promise.all(asking));
    return channels.map(({number, name}) => ({
      number,
      name,
      ptz: answers.get(number) ?? null,
    }));
  };
};
