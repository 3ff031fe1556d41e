// The desktop keystore against GNOME Keyring, on a private bus and in a scratch home.
import assert from 'node:assert/strict';
import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {promisify} from 'node:util';
import {skipWithout} from '../support/needs.js';
import {until} from '../support/until.js';

const run = promisify(execFile);
const KEYRING = new URL('../../desktop/keyring.js', import.meta.url);
const skip = skipWithout('dbus-daemon', 'dbus-send', 'gnome-keyring-daemon');

/** An environment whose bus starts nothing by itself. */
const openDesktop = async t => {
  const home = mkdtempSync(join(tmpdir(), 'dvr-keyring-'));
  const address = `unix:path=${home}/bus`;
  const env = {
    PATH: process.env.PATH,
    HOME: home,
    XDG_RUNTIME_DIR: home,
    DBUS_SESSION_BUS_ADDRESS: address,
  };
  const daemons = [];
  const start = (program, ...args) => {
    const daemon = spawn(program, args, {
      env,
      stdio: ['pipe', 'pipe', 'ignore'],
    });
    daemons.push({daemon, ended: once(daemon, 'exit')});
    return daemon;
  };
  t.after(async () => {
    daemons.forEach(({daemon}) => daemon.kill());
    await Promise.all(daemons.map(({ended}) => ended));
    rmSync(home, {recursive: true});
  });
  writeFileSync(
    join(home, 'bus.conf'),
    `<busconfig><listen>${address}</listen><policy context="default">
      <allow own="*"/><allow send_destination="*"/><allow receive_sender="*"/>
    </policy></busconfig>`,
  );
  await once(
    start('dbus-daemon', `--config-file=${home}/bus.conf`, '--print-address')
      .stdout,
    'data',
  );

  const inNewProcess = async use => {
    const script = `
      const {openDesktopKeystore} = await import('${KEYRING}');
      console.log(JSON.stringify(await (${use})(await openDesktopKeystore())));`;
    const {stdout} = await run(
      process.execPath,
      ['--input-type=module', '--eval', script],
      {env},
    );
    return JSON.parse(stdout);
  };
  const startKeyring = async () => {
    start(
      'gnome-keyring-daemon',
      '--foreground',
      '--unlock',
      '--components=secrets',
    ).stdin.end('login');
    const ping = [
      '--print-reply',
      '--dest=org.freedesktop.secrets',
      '/',
      'org.freedesktop.DBus.Peer.Ping',
    ];
    await until(() => run('dbus-send', ping, {env}).catch(() => false));
  };
  return {inNewProcess, startKeyring};
};

const write = async keystore => {
  await keystore.set('password.a', '{"secret":"비밀"}');
  await keystore.set('password.b', 'gone');
  await keystore.remove('password.b');
  return [keystore.persistent, await keystore.list()];
};
const readBack = async keystore => [
  await keystore.get('password.a'),
  await keystore.get('password.b'),
];

test('the system keyring keeps an entry for the next run', {skip}, async t => {
  const {inNewProcess, startKeyring} = await openDesktop(t);
  await startKeyring();
  assert.deepEqual(await inNewProcess(write), [true, ['password.a']]);
  assert.deepEqual(await inNewProcess(readBack), ['{"secret":"비밀"}', null]);
});

test('with no keyring running, entries last for one run', {skip}, async t => {
  const {inNewProcess} = await openDesktop(t);
  assert.deepEqual(await inNewProcess(write), [false, ['password.a']]);
  assert.deepEqual(await inNewProcess(readBack), [null, null]);
});
