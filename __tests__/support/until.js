// Waits on a condition instead of for a time, so that tests pass on a busy machine.
import {setTimeout as sleep} from 'node:timers/promises';

/** Resolves to the first truthy `check()`. `describe()` says what was seen instead. */
export const until = async (check, describe = () => '', limitMs = 40000) => {
  const startedAt = Date.now();
  for (;;) {
    const value = await check();
    if (value) {
      return value;
    }
    if (Date.now() - startedAt > limitMs) {
      throw new Error(`Never true: ${check}\n${JSON.stringify(describe())}`);
    }
    await sleep(20);
  }
};
