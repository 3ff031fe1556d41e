// The phone's sockets on the library's own JavaScript and its own Java, as
// patched, on a plain JVM.
import {execFile, spawn} from 'node:child_process';
import {mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {importBundled, PROJECT} from '../bundle.js';
import {alias} from '../scriptedPhone/index.js';
import {STUBS} from './stubs.js';

const LIBRARY = join(
  PROJECT,
  'node_modules/react-native-tcp-socket/android/src/main/java/com/asterinet/react/tcpsocket',
);
const COMMANDS =
  'startTLS connect listen close end destroy pause resume setNoDelay writeAll';
const PROMISE = Symbol('promise');

const compile = async folder => {
  const stubs = Object.entries(STUBS).map(([fullName, [kind, body]]) => {
    const [, owner, name] = /(.*)\.(.*)/.exec(fullName);
    const file = join(mkdtempSync(join(folder, 'stub')), `${name}.java`);
    writeFileSync(file, `package ${owner}; public ${kind} ${name} ${body}`);
    return file;
  });
  const library = readdirSync(LIBRARY)
    .filter(name => name !== 'TcpSocketPackage.java')
    .map(name => join(LIBRARY, name));
  const bridge = fileURLToPath(new URL('Bridge.java', import.meta.url));
  await promisify(execFile)('javac', [
    '-d',
    folder,
    ...stubs,
    ...library,
    bridge,
  ]);
};

const tokensOf = value => {
  if (value === PROMISE) {
    return ['p'];
  }
  // The stand-in for the native base64 codec leaves bytes as they are.
  if (value instanceof ArrayBuffer) {
    return tokensOf(Buffer.from(value).toString('base64'));
  }
  if (Array.isArray(value)) {
    return [`a${value.length}`, ...value.flatMap(tokensOf)];
  }
  if (typeof value === 'object') {
    const entries = Object.entries(value).filter(([, v]) => v !== undefined);
    return [`o${entries.length}`, ...entries.flat().flatMap(tokensOf)];
  }
  return [(typeof value)[0] + value];
};

const withBytes = (key, value) =>
  key === 'data' ? Uint8Array.from(Buffer.from(value, 'base64')).buffer : value;

export const startAndroidSockets = async () => {
  const folder = mkdtempSync(join(tmpdir(), 'android-sockets-'));
  const [{phoneSockets, emit, NativeModules}] = await Promise.all([
    importBundled(new URL('entry.js', import.meta.url), {alias}),
    compile(folder),
  ]);
  const jvm = spawn('java', ['-cp', folder, 'Bridge'], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const crashes = [];
  const promises = [];
  /** `calls` cross between JavaScript and Java. Unbatched, each of `items` would. */
  const traffic = {calls: 0, items: 0};
  const count = items => {
    traffic.calls += 1;
    traffic.items += items;
  };

  const call = (name, ...values) => {
    jvm.stdin.write(`${[name, values].flatMap(tokensOf).join('\n')}\n`);
  };
  const ask = (...request) =>
    new Promise((resolve, reject) => {
      promises.push({resolve, reject});
      call(...request, PROMISE);
    });

  createInterface(jvm.stdout).on('line', line => {
    const [kind, value, body] = JSON.parse(line, withBytes);
    if (kind === 'event') {
      count(body.events.length);
      emit(value, body);
    } else if (kind === 'crash') {
      crashes.push(value);
    } else {
      promises.shift()[kind](value);
    }
  });
  for (const name of COMMANDS.split(' ')) {
    NativeModules.TcpSockets[name] = (...values) => {
      count(name === 'writeAll' ? values[0].length : 1);
      call(name, ...values);
    };
  }
  NativeModules.TcpSockets.getPeerCertificate = id =>
    ask('getPeerCertificate', id);

  return {
    sockets: phoneSockets,
    nativeModule: NativeModules.TcpSockets,
    /** Each would have ended the app. */
    crashes,
    traffic,
    held: () => ask('held'),
    stop: () => {
      jvm.kill();
      rmSync(folder, {recursive: true});
    },
  };
};
