// What tests need from outside the project. Each `skip...` value is false when
// the thing is here, else the reason, for a test's `{skip}` option.
import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {findProgram} from '../../scripts/findProgram.js';

const capturesDir = process.env.DVR_CAPTURES;

export const skipWithoutCaptures =
  !(capturesDir && existsSync(capturesDir)) &&
  'set DVR_CAPTURES to a folder of real device replies';

/** `readCapture('rtsp/foscam.describe.txt')` gives that reply's bytes. */
export const readCapture = name => readFileSync(join(capturesDir, name));

export const skipWithout = (...programs) => {
  const missing = programs.filter(name => !findProgram(name));
  return missing.length > 0 && `install ${missing.join(', ')}`;
};
