// What a recorder has said of itself. Whatever it failed to say is asked for again.
import {RecorderError} from '../../core/RecorderError.js';
import {keepTrying} from '../../core/retry.js';
import {ignore} from '../../core/waiting.js';

// Some facts never come, and the recorder should not be pestered for them.
const LONGEST_FACT_DELAY_MS = 30000;

const notSaid = name =>
  new RecorderError('badReply', `The recorder did not give its ${name}`, {
    reason: name,
  });

const hasUnknown = ({clock, alarmOutputCount, channels, isIncomplete}) =>
  isIncomplete ||
  [clock, alarmOutputCount, ...channels.map(({ptz}) => ptz)].includes(null);

/** The driver's slower facts are first asked for once `notBefore` has resolved. */
export const followFacts = ({driver, timers, signal}, first, notBefore) => {
  let facts = first;
  let isDescribed = false;
  let asking = null;
  let listener = ignore;

  const learn = more => {
    const before = isDescribed && JSON.stringify(facts);
    facts = {...facts, ...more};
    isDescribed = true;
    asking = null;
    if (JSON.stringify(facts) !== before) {
      listener();
    }
  };

  const ask = () => {
    asking ??= Promise.resolve(driver.describe?.({signal}))
      // What a failure leaves unknown is asked for again, and the guard reports a refusal.
      .catch(ignore)
      .then(learn);
    return asking;
  };

  const askUntilKnown = async ({failuresInARow}) => {
    await (failuresInARow > 0 && ask());
    if (driver.describe && hasUnknown(facts)) {
      throw notSaid('facts');
    }
  };

  const described = Promise.resolve(notBefore).then(ask);
  const retrying = {timers, signal, longestDelayMs: LONGEST_FACT_DELAY_MS};
  // Only the connection's end makes this reject.
  described.then(() => keepTrying(retrying, askUntilKnown)).catch(ignore);

  return {
    described,
    isDescribed: () => isDescribed,
    known: () => facts,
    onChange: action => (listener = action),

    /** One fact, asked for at once if it is unknown. */
    require: async name => {
      await (facts[name] === null && ask());
      if (facts[name] === null) {
        throw notSaid(name);
      }
      return facts[name];
    },
  };
};
