// What the leak test has seen the app let out. It is a module of its own since
// mocks report to it while the test's imports are still loading.
import {inspect} from 'node:util';

const IN_FULL = {depth: 12, maxStringLength: null, maxArrayLength: null};

/** [where, text] */
export const seen = [];

export const note = (where, value) =>
  seen.push([where, inspect(value, IN_FULL)]);
