// Reads the files of this repository, for tests that check them.
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const BUILD_OUTPUT = /(^|\/)(build|Pods|\.gradle|\.cxx)\//;

export const pathOf = (...parts) => join(ROOT, ...parts);
export const read = (...parts) => readFileSync(pathOf(...parts), 'utf8');

export const filesUnder = folder =>
  readdirSync(pathOf(folder), {recursive: true})
    .filter(name => !BUILD_OUTPUT.test(name))
    .map(name => join(folder, name));

export const app = JSON.parse(read('app.json'));
export const project = JSON.parse(read('package.json'));
