// Runs project code in the Hermes VM, which lacks much that Node has.
import {execFile, spawn} from 'node:child_process';
import {existsSync} from 'node:fs';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {createInterface} from 'node:readline';
import {promisify} from 'node:util';
import {transformAsync} from '@babel/core';
import {createBirpc} from 'birpc';
import {bundle, PROJECT} from './bundle.js';

const require = createRequire(import.meta.url);
const BIN_FOLDERS = {linux: 'linux64-bin', darwin: 'osx-bin'};

/** The path of a program in hermes-engine-cli or hermes-compiler. */
const programOf = (packageName, folder, name) =>
  join(
    dirname(require.resolve(`${packageName}/package.json`)),
    folder,
    BIN_FOLDERS[process.platform] ?? 'win64-bin',
    name,
  );

const HERMES = programOf('hermes-engine-cli', '', 'hermes');
export const HERMES_COMPILER = programOf(
  'hermes-compiler',
  'hermesc',
  'hermesc',
);

export const skipWithoutHermes =
  !(
    existsSync(HERMES) &&
    (process.arch === 'x64' || process.platform === 'darwin')
  ) && 'the Hermes VM is published only for x86-64';

// These two run on both sides, so that byte arrays survive the trip as JSON.
function packBytes(key, value) {
  const original = this[key];
  if (!(original instanceof Uint8Array)) {
    return value;
  }
  let latin1 = '';
  for (let at = 0; at < original.length; at += 4096) {
    latin1 += String.fromCharCode.apply(null, original.subarray(at, at + 4096));
  }
  return {latin1};
}

function unpackBytes(key, value) {
  if (typeof value?.latin1 !== 'string') {
    return value;
  }
  const bytes = new Uint8Array(value.latin1.length);
  for (let at = 0; at < bytes.length; at++) {
    bytes[at] = value.latin1.charCodeAt(at);
  }
  return bytes;
}

// What React Native has at run time and this older VM does not.
function installPhoneGlobals() {
  globalThis.global = globalThis;
  globalThis.crypto = {
    getRandomValues(bytes) {
      bytes.set(bytes.map(() => Math.random() * 256));
      return bytes;
    },
  };
  globalThis.TextEncoder = function () {
    this.encode = text =>
      Uint8Array.from(unescape(encodeURIComponent(text)), letter =>
        letter.charCodeAt(0),
      );
  };
  globalThis.AbortController = function () {
    const listeners = new Set();
    this.signal = {
      aborted: false,
      addEventListener: (type, listener) => listeners.add(listener),
      removeEventListener: (type, listener) => listeners.delete(listener),
    };
    this.abort = () => {
      if (!this.signal.aborted) {
        this.signal.aborted = true;
        listeners.forEach(listener => listener());
      }
    };
  };
  globalThis.queueMicrotask = task => Promise.resolve().then(task);
  for (const list of [[], Uint8Array.prototype]) {
    Object.defineProperty(Object.getPrototypeOf(list), 'at', {
      value(index) {
        return this[index < 0 ? this.length + index : index];
      },
    });
  }

  // The VM's own `setTimeout` ignores the delay.
  const post = setTimeout;
  const startTimer =
    repeats =>
    (task, ms = 0, ...args) => {
      const timer = {dueAt: Date.now() + ms};
      const poll = () => {
        if (!timer.isOver && Date.now() >= timer.dueAt) {
          Object.assign(timer, {isOver: !repeats, dueAt: Date.now() + ms});
          task(...args);
        }
        return timer.isOver || globalThis.hasFinished || post(poll, 0);
      };
      post(poll, 0);
      return timer;
    };
  const stopTimer = timer => timer && Object.assign(timer, {isOver: true});
  Object.assign(globalThis, {
    setTimeout: startTimer(false),
    setInterval: startTimer(true),
    clearTimeout: stopTimer,
    clearInterval: stopTimer,
  });
}

// The VM runs promises as it runs timers, so each would wait behind every polling timer.
function installMicrotasks() {
  const post = setTimeout;
  const microtasks = [];
  const runAll = () => {
    while (microtasks.length > 0) {
      microtasks[0]();
      microtasks.shift();
    }
  };
  globalThis.setImmediate = task =>
    microtasks.push(task) === 1 && post(runAll, 0);
}

const lowerSyntax = async source => {
  const preset = {
    unstable_transformProfile: 'default',
    enableBabelRuntime: false,
    dev: false,
  };
  const {code} = await transformAsync(source, {
    cwd: PROJECT,
    filename: 'bundle.js',
    sourceType: 'script',
    babelrc: false,
    configFile: false,
    presets: [['module:@react-native/babel-preset', preset]],
  });
  return code;
};

/**
 * Bundles the module at `entryUrl`, calls its exported `run(input)` in Hermes,
 * and resolves to what that returns or resolves to. Both are plain data, which
 * may hold Uint8Arrays. `alias` replaces packages, as in Vite.
 */
export const runInHermes = async (entryUrl, input = null, {alias} = {}) => {
  const program = await lowerSyntax(`
    (${installMicrotasks})();
    (${installPhoneGlobals})();
    ${await bundle(entryUrl, {alias})}
    Promise.resolve(JSON.parse(INPUT, ${unpackBytes}))
      .then(entry.run)
      .then(
        result => print(JSON.stringify({result}, ${packBytes})),
        error => print(JSON.stringify({error: String(error.stack)})),
      )
      .then(() => (globalThis.hasFinished = true));`);
  const folder = await mkdtemp(join(tmpdir(), 'hermes-'));
  try {
    const file = join(folder, 'program.js');
    const literal = JSON.stringify(JSON.stringify(input, packBytes));
    await writeFile(file, `var INPUT = ${literal};\n${program}`);
    const {stdout} = await promisify(execFile)(HERMES, ['-O', '-w', file], {
      maxBuffer: Infinity,
    });
    const {result, error} = JSON.parse(stdout, unpackBytes);
    if (error) {
      throw new Error(`In Hermes: ${error}`);
    }
    return result;
  } finally {
    await rm(folder, {recursive: true});
  }
};

// The VM has no input but its prompt, so each line is one turn of an event loop.
function installEventLoop() {
  const microtasks = [];
  const nextFrame = [];
  globalThis.setImmediate = task => microtasks.push(task);
  globalThis.setTimeout = task => nextFrame.push(task);
  globalThis.turn = task => {
    task();
    while (microtasks.length > 0) {
      microtasks.shift()();
    }
  };
  globalThis.frame = () => nextFrame.splice(0).forEach(globalThis.turn);
}

const FRAME_MS = 16;
const asAscii = value =>
  JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    letter => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

/**
 * Compiles the module at `entryUrl`, which exports `connect(post) -> receive`
 * for birpc, and gives `start(functions)`: a running VM that may call those.
 * `timersRun = false` stops its timers, as Android does in the background.
 */
export const prepareHermes = async (entryUrl, {alias} = {}) => {
  const program = await lowerSyntax(`
    (${installEventLoop})();
    (${installPhoneGlobals})();
    ${await bundle(entryUrl, {alias})}
    var receive = entry.connect(data => print('>' + JSON.stringify(data)));`);

  return functions => {
    const child = spawn(HERMES, ['-w', '-prompt=']);
    const send = line => child.stdin.writable && child.stdin.write(`${line}\n`);
    const lines = createInterface({input: child.stdout});
    const uncaught = [];
    send(`void (0, eval)(${asAscii(program)})`);
    const frames = setInterval(() => vm.timersRun && send('frame()'), FRAME_MS);
    const onLine = listener => line => {
      if (line.startsWith('>')) {
        listener(JSON.parse(line.slice(1)));
      } else if (line !== 'undefined') {
        uncaught.push(line);
      }
    };
    const vm = {
      timersRun: true,
      uncaught,
      remote: createBirpc(functions, {
        post: data => send(`turn(() => receive(${asAscii(data)}))`),
        on: listener => lines.on('line', onLine(listener)),
        timeout: -1,
      }),
      stop: () => {
        clearInterval(frames);
        lines.close();
        child.stdin.destroy();
        child.kill();
      },
    };
    return vm;
  };
};
