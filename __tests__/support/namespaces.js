// Network namespaces with no link to this machine's own network, and the
// processes that run in them. `close()` ends and removes them all.
import {execFileSync, spawn, spawnSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {skipWithout} from './needs.js';
import {until} from './until.js';

const BIN = fileURLToPath(new URL('../../bin/dvr-viewer.js', import.meta.url));
const uniquePrefix = () => `dvr-${randomBytes(4).toString('hex')}`;

const canMakeNamespaces = () => {
  const name = uniquePrefix();
  const ip = action => spawnSync('ip', ['netns', action, name]).status === 0;
  return ip('add') && ip('delete');
};

export const skipWithoutNamespaces =
  skipWithout('ip') ||
  (!canMakeNamespaces() && 'network namespaces need root on Linux');

export const createNamespaces = () => {
  const prefix = uniquePrefix();
  const folder = mkdtempSync(join(tmpdir(), `${prefix}-`));
  const names = [];
  const running = new Set();

  const addHost = shortName => {
    const name = `${prefix}-${shortName}`;
    const inside = ['netns', 'exec', name];
    execFileSync('ip', ['netns', 'add', name]);
    names.push(name);
    mkdirSync(`/etc/netns/${name}`, {recursive: true});
    writeFileSync(`/etc/netns/${name}/resolv.conf`, 'nameserver 127.0.0.1\n');

    /** Gives `{printed, exited, type(text), stop(signal), until(pattern)}`. */
    const start = (command, env) => {
      const child = spawn('ip', [...inside, ...command.map(String)], {
        // Each host pins certificates in settings of its own, never in the user's.
        env: {...process.env, XDG_CONFIG_HOME: join(folder, name), ...env},
      });
      const printed = {stdout: '', stderr: ''};
      for (const stream of Object.keys(printed)) {
        child[stream].on('data', bytes => (printed[stream] += bytes));
      }
      const exited = once(child, 'close').then(([status]) => {
        running.delete(program);
        return status;
      });
      const program = {
        printed,
        exited,
        type: text => child.stdin.write(text),
        stop: signal => {
          child.kill(signal);
          return exited;
        },
        until: pattern =>
          until(
            () => pattern.test(printed.stdout + printed.stderr),
            () => printed,
          ).then(() => program),
      };
      running.add(program);
      return program;
    };

    /** Runs a Node script to its end. Gives `{status, json, stdout, stderr}`. */
    const node = async (args, env) => {
      const {exited, printed} = start([process.execPath, ...args], env);
      return {
        status: await exited,
        ...printed,
        get json() {
          try {
            return JSON.parse(printed.stdout);
          } catch {
            throw new Error(`No JSON:\n${printed.stdout}${printed.stderr}`);
          }
        },
      };
    };

    const host = {
      name,
      start,
      node,
      sh: (script, input) =>
        execFileSync('ip', [...inside, 'sh', '-ec', script], {input}),
      dvrViewer: (args, env) => node([BIN, ...args], env),
      serve: (args, env) =>
        start([process.execPath, BIN, ...args], env).until(/listening|ready/),
      /** A bridge called `lan`, which others plug into. */
      addSwitch: address =>
        host.sh(`ip link add lan type bridge
          ip addr add ${address}/24 dev lan
          ip link set lan up`),
      plugInto: (other, {device = 'eth', address, gateway}) => {
        host.sh(`ip link add ${device} type veth peer name ${shortName} netns ${other.name}
          ip addr add ${address}/24 dev ${device}
          ip link set ${device} up
          ${gateway ? `ip route add default via ${gateway}` : ''}`);
        other.sh(`ip link set ${shortName} master lan up`);
      },
    };
    host.sh('ip link set lo up');
    return host;
  };

  const close = async () => {
    await Promise.all([...running].map(program => program.stop('SIGKILL')));
    for (const name of names) {
      execFileSync('ip', ['netns', 'delete', name]);
      rmSync(`/etc/netns/${name}`, {recursive: true});
    }
    rmSync(folder, {recursive: true});
  };

  return {addHost, folder, close};
};
