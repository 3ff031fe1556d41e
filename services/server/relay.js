// Configures coturn, starts it, and starts it again whenever it ends.
import {spawn, spawnSync} from 'node:child_process';
import {lookup} from 'node:dns/promises';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {networkInterfaces} from 'node:os';
import {resolve} from 'node:path';
import {nodeSockets} from '../../node/sockets.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {keepTrying} from '../../src/core/retry.js';
import {systemTimers as timers} from '../../src/core/timers.js';
import {ignore} from '../../src/core/waiting.js';
import {formatHostPort, isLoopback} from '../../src/net/hosts.js';
import {randomHex} from '../../src/p2p/handshake.js';
import {openDataFolder} from '../dataFolder.js';

const PORT = 3478;
const CONFIG = 'turnserver.conf';
const BASE_CONFIG = new URL(`../rendezvous/${CONFIG}`, import.meta.url);
const EVERY_ADDRESS = ['0.0.0.0', '::'];
const START_TIMEOUT_MS = 20_000;
const KNOCK_EVERY_MS = 50;
// The pipe closes even if the server is killed, so no relay outlives it.
const TIED_TO_PARENT =
  '(read done <&3 || kill $$) >/dev/null 2>&1 & exec turnserver -c "$0"';

const cannotStart = advice =>
  new RecorderError('badInput', `${advice}, or pass --no-relay`);

export const requireCoturn = () => {
  if (spawnSync('turnserver', ['-h']).error) {
    throw cannotStart(
      'The relay needs coturn: run "systemctl mask coturn && apt-get install coturn"',
    );
  }
};

/** A cloud provider's public address is on no interface of the machine. */
const externalAddress = async (publicHost, listeningIp) => {
  // A name that only the outside resolves is taken for the machine's own.
  const found = await lookup(publicHost, {family: 4}).catch(ignore);
  const own = Object.values(networkInterfaces())
    .flat()
    .filter(({family, internal}) => family === 'IPv4' && !internal)
    .map(({address}) => address);
  const inside = listeningIp ?? own[0];
  const isElsewhere =
    found?.family === 4 &&
    !isLoopback(found.address) &&
    !own.includes(found.address);
  return isElsewhere && inside && `${found.address}/${inside}`;
};

const writeConfig = async ({dataDir, publicHost, listeningIp, secret}) => {
  const settings = {
    'static-auth-secret': secret,
    'listening-ip': listeningIp,
    'external-ip': await externalAddress(publicHost, listeningIp),
    'log-file': 'stdout',
    pidfile: resolve(dataDir, 'turnserver.pid'),
    userdb: resolve(dataDir, 'turnserver.db'),
  };
  const lines = Object.entries(settings)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${value}\n`);
  openDataFolder(dataDir).write(
    CONFIG,
    `${readFileSync(BASE_CONFIG)}\n${lines.join('')}`,
  );
};

/** Never resolves: it rejects with coturn's last words once that has ended. */
const runCoturn = async (config, signal) => {
  const child = spawn('/bin/sh', ['-c', TIED_TO_PARENT, config], {
    stdio: ['ignore', 'pipe', 'pipe', 'pipe'],
  });
  const [, stdout, stderr, tie] = child.stdio;
  let lastLine = '';
  const keepLast = bytes => (lastLine = String(bytes).trim().split('\n').pop());
  [stdout, stderr].forEach(stream => stream.on('data', keepLast));
  const stop = () => child.kill('SIGKILL');
  signal.addEventListener('abort', stop);
  const [status, signalName] = await once(child, 'exit');
  signal.removeEventListener('abort', stop);
  // Its reader is gone if the whole process group was signalled.
  tie.on('error', ignore).end('\n');
  throw new RecorderError(
    'unreachable',
    `coturn ended (${signalName ?? `status ${status}: ${lastLine}`})`,
  );
};

/** Resolves once coturn listens, to `{turn: {url, secret}, close}`. */
export const startRelay = async ({
  dataDir,
  publicHost,
  listen,
  behindProxy,
  log,
}) => {
  // A web proxy carries no relay traffic, so `listen` is then not the public side.
  const listeningIp =
    behindProxy || EVERY_ADDRESS.includes(listen) ? undefined : listen;
  const isListening = () =>
    nodeSockets.connect({host: listeningIp ?? '127.0.0.1', port: PORT}).then(
      socket => Boolean(socket.destroy()),
      () => false,
    );
  requireCoturn();
  // coturn would share the port with another without a word.
  if (await isListening()) {
    throw cannotStart(
      `Port ${PORT} is taken, as by the system’s own coturn: run "systemctl disable --now coturn"`,
    );
  }
  const secret = randomHex();
  await writeConfig({dataDir, publicHost, listeningIp, secret});

  const running = new AbortController();
  const {signal} = running;
  let lastFailure = null;
  const onFailure = error => {
    lastFailure = error;
    log(error.message);
  };
  const watching = keepTrying({timers, signal, onFailure}, ({markWorking}) => {
    markWorking();
    return runCoturn(resolve(dataDir, CONFIG), signal);
  })
    // Only closing ends it.
    .catch(ignore);
  const close = () => {
    running.abort();
    return watching;
  };

  const deadline = timers.steadyNow() + START_TIMEOUT_MS;
  while (!(await isListening())) {
    if (lastFailure || timers.steadyNow() > deadline) {
      await close();
      throw cannotStart(
        `${lastFailure?.message ?? 'coturn does not listen'}: mend that`,
      );
    }
    await timers.sleep(KNOCK_EVERY_MS);
  }
  const url = `turn:${formatHostPort({host: publicHost, port: PORT})}`;
  return {turn: {url, secret}, close};
};
