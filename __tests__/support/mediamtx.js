// MediaMTX on loopback as an RTSP camera with a digest login, fed by ffmpeg.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {nodeSockets} from '../../node/sockets.js';
import {findProgram} from '../../scripts/findProgram.js';
import {until} from './until.js';

/** MediaMTX cannot be given port 0. */
export const freePort = async () => {
  const {port, close} = await nodeSockets.listen(() => {});
  await close();
  return port;
};

/**
 * Gives `{port, publish(path, ffmpegInputArgs), close()}`. `settings` are more
 * lines of its configuration, by name. It refuses `% ? / :` in a password.
 */
export const startMediaMtx = async ({user = 'admin', password, settings}) => {
  const port = await freePort();
  const folder = mkdtempSync(join(tmpdir(), 'mediamtx-'));
  const configuration = {
    rtspAddress: `127.0.0.1:${port}`,
    rtspTransports: ['tcp'],
    rtspAuthMethods: ['digest'],
    rtmp: false,
    hls: false,
    webrtc: false,
    srt: false,
    authInternalUsers: [
      {user, pass: password, permissions: [{action: 'read'}]},
      {user: 'camera', pass: 'camera', permissions: [{action: 'publish'}]},
    ],
    paths: {all_others: {}},
    ...settings,
  };
  writeFileSync(join(folder, 'mediamtx.yml'), JSON.stringify(configuration));

  const children = [];
  let log = '';
  const start = (program, args) => {
    const child = spawn(findProgram(program), args, {cwd: folder});
    [child.stdout, child.stderr].forEach(output =>
      output.on('data', text => (log += text)),
    );
    children.push({child, exited: once(child, 'exit')});
  };
  const logged = pattern =>
    until(
      () => pattern.test(log),
      () => log,
    );
  const close = async () => {
    children.forEach(({child}) => child.kill('SIGKILL'));
    await Promise.all(children.map(({exited}) => exited));
    rmSync(folder, {recursive: true});
  };

  start('mediamtx', ['mediamtx.yml']);
  await logged(/\[RTSP\] (listener opened|started)/).catch(async error => {
    await close();
    throw error;
  });
  return {
    port,
    close,
    log: () => log,
    publish: (path, args) => {
      const url = `rtsp://camera:camera@127.0.0.1:${port}/${path}`;
      const output = ['-f', 'rtsp', '-rtsp_transport', 'tcp', url];
      start('ffmpeg', ['-v', 'error', '-nostdin', ...args, ...output]);
      return logged(new RegExp(`is publishing to path '${path}'`));
    },
  };
};
