// Finds a program on PATH, or among those that `npm test` installs in .tools/.
import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {fileURLToPath} from 'node:url';

export const TOOLS_DIR = fileURLToPath(new URL('../.tools', import.meta.url));

export const findProgram = name =>
  [...process.env.PATH.split(delimiter), join(TOOLS_DIR, name, 'bin')]
    .map(folder => join(folder, name))
    .find(existsSync);
