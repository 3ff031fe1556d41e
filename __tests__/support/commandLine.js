// Runs `dvr-viewer` as a user's shell would.
import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';

export const BIN = fileURLToPath(
  new URL('../../bin/dvr-viewer.js', import.meta.url),
);

const runCommand = (args, env) =>
  new Promise(resolve =>
    execFile(
      process.execPath,
      [BIN, ...args.map(String)],
      {env: {...process.env, ...env}},
      (error, stdout, stderr) =>
        resolve({
          status: error?.code ?? 0,
          stdout,
          stderr,
          get json() {
            return JSON.parse(stdout);
          },
        }),
    ),
  );

/** Gives `{status, json, stdout, stderr}`. It pins no certificate for the user. */
export const dvrViewer = (args, env) => {
  const settings = mkdtempSync(join(tmpdir(), 'dvr-settings-'));
  return runCommand(args, {XDG_CONFIG_HOME: settings, ...env}).finally(() =>
    rmSync(settings, {recursive: true}),
  );
};

/** Starts a server command, and gives the line that says it is up, and `stop()`. */
export const startDvrViewer = async (args, {env, bin = BIN, cwd} = {}) => {
  const child = spawn(process.execPath, [bin, ...args.map(String)], {
    cwd,
    env: {...process.env, ...env},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const stop = signal => {
    child.kill(signal);
    return exited;
  };
  const printed = [];
  for await (const line of createInterface({input: child.stdout})) {
    if (/listening|ready/.test(line)) {
      return {line, stop, pid: child.pid};
    }
    printed.push(line);
  }
  throw new Error(`dvr-viewer ${args[0]} did not start: ${printed.join('\n')}`);
};
