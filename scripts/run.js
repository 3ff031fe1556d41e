// Runs other programs for the set-up scripts, which must work before any package is installed.
import {spawnSync} from 'node:child_process';
import {statSync} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** True if the program succeeded. */
export const run = (program, args, env = {}) =>
  spawnSync(program, args, {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {...process.env, ...env},
  }).status === 0;

/** The npm that started this script, which on Windows is no program of that name. */
export const npm = (...args) =>
  run(process.execPath, [process.env.npm_execpath, ...args]);

const changedAt = path =>
  statSync(join(ROOT, path), {throwIfNoEntry: false})?.mtimeMs ?? 0;

/** Installs the packages if they are missing or stale, and builds the viewer. */
export const installAndBuild = () => {
  const isStale =
    changedAt('node_modules/.package-lock.json') <
    changedAt('package-lock.json');
  // Installing runs the `prepare` script, which builds.
  if (!(isStale ? npm('ci') : npm('run', 'build'))) {
    process.exit(1);
  }
};
