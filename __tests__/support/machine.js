// A host of a test network as a machine of its own: a private mount namespace
// with a scratch /etc, /run and /var, so that users and services made there are
// nowhere else. `systemctl` only takes notes; `startUnit` does what systemd would.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import {dirname, join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {skipWithout} from './needs.js';
import {until} from './until.js';

const PROJECT = fileURLToPath(new URL('../..', import.meta.url));
const FILES = {
  '/etc/passwd':
    'root:x:0:0::/var:/bin/sh\ndynamic:x:61234:61234::/:/bin/false\n',
  '/etc/group': 'root:x:0:\ndynamic:x:61234:\n',
  '/etc/systemd/system/.keep': '',
  '/run/systemd/system/.keep': '',
  '/run/systemctl.log': '',
  '/var/lib/.keep': '',
  '/var/package/.keep': '',
  '/var/bin/node': '',
  '/var/bin/systemctl': '#!/bin/sh\necho "$@" >> /run/systemctl.log\n',
  '/var/bin/dvr-viewer':
    '#!/bin/sh\nexec node /var/package/bin/dvr-viewer.js "$@"\n',
};

export const skipWithoutMachines = skipWithout('unshare', 'setpriv', 'script');

export const createMachine = (host, folder, machineEnv) => {
  const root = join(folder, host.name);
  const read = path => fs.readFileSync(join(root, path), 'utf8');
  const write = (path, text, mode = 0o600) => {
    fs.mkdirSync(dirname(join(root, path)), {recursive: true});
    fs.writeFileSync(join(root, path), text, {mode});
  };
  Object.entries(FILES).forEach(([path, text]) => write(path, text, 0o755));

  const start = (script, env) =>
    host.start(
      [
        ...['unshare', '--mount', '--propagation', 'private', 'sh', '-ec'],
        `mount --bind "$PROJECT" "$ROOT/var/package"
        mount --bind "$NODE" "$ROOT/var/bin/node"
        for top in etc run var; do mount --rbind "$ROOT/$top" /$top; done
        export PATH=/var/bin:$PATH HOME=/var
        cd /
        ${script}`,
      ],
      {PROJECT, ROOT: root, NODE: process.execPath, ...machineEnv, ...env},
    );

  /** Runs a unit's command as its user, with its folder, settings and credentials. */
  const startUnit = name => {
    const unit = read(`/etc/systemd/system/${name}.service`)
      .replaceAll('%S', '/var/lib')
      .replaceAll('%d', '/run/credentials');
    const all = key =>
      [...unit.matchAll(new RegExp(`^${key}=(.*)`, 'gm'))].map(
        ([, value]) => value,
      );
    const [user = 'dynamic'] = all('User');
    const owned = `install -o ${user} -g ${user}`;
    const state = `/var/lib/${all('StateDirectory')}`;
    return start(`${owned} -d -m 700 ${state} /run/credentials
      chown -R ${user}: ${state}
      ${all('LoadCredential')
        .map(pair =>
          pair.replace(/(.*?):(.*)/, `${owned} -m 400 $2 /run/credentials/$1`),
        )
        .join('\n')}
      ${all('EnvironmentFile')
        .filter(path => !path.startsWith('-'))
        .map(path => `set -a; . ${path}`)
        .join('\n')}
      exec setpriv --reuid ${user} --regid ${user} --clear-groups --no-new-privs ${all('ExecStart')}`).until(
      /listening|ready/,
    );
  };

  return {
    read,
    write,
    start,
    startUnit,
    /** Starts the service once `program` has installed it. */
    serviceFrom: async (program, name) => {
      await until(
        () =>
          read('/run/systemctl.log').endsWith(
            `enable ${name}\nrestart ${name}\n`,
          ),
        () => program.printed,
      );
      return startUnit(name);
    },
    /** What a command that succeeds prints. */
    json: async (script, env) => {
      const {exited, printed} = start(script, env);
      assert.equal(await exited, 0, JSON.stringify(printed));
      return JSON.parse(printed.stdout);
    },
  };
};
