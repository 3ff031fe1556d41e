// A browser has no sockets: its engine runs in the desktop host, behind a WebSocket.
import {createBirpc} from 'birpc';
import {RecorderError} from '../../core/RecorderError';
import {ENGINE_PATH, rpcOptions} from './rpc';

const hostIsGone = () =>
  new RecorderError('unreachable', 'The viewer is not running', {
    reason: 'viewerStopped',
  });

/** An object whose every method is `call(name, args)`, apart from those in `own`. */
const remote = (call, own = {}) =>
  new Proxy(own, {
    get: (target, name) =>
      name in target || name === 'then' || typeof name !== 'string'
        ? target[name]
        : // JSON would turn an omitted argument into null, which defeats defaults.
          (...args) =>
            call(name, args.slice(0, args.findLastIndex(isGiven) + 1)),
  });

const isGiven = value => value !== undefined;

const connectToHost = () => {
  const token = location.hash.slice(1);
  const socket = new WebSocket(`ws://${location.host}${ENGINE_PATH}?${token}`);
  const opened = new Promise(resolve =>
    socket.addEventListener('open', resolve),
  );
  const listenersByClient = new Map();
  let lastClientId = 0;

  const rpc = createBirpc(
    {
      onEvent: (clientId, event) =>
        listenersByClient.get(clientId)?.forEach(listener => listener(event)),
    },
    {
      ...rpcOptions,
      post: text => {
        opened.then(() => socket.send(text));
      },
      on: receive => socket.addEventListener('message', e => receive(e.data)),
    },
  );
  socket.addEventListener('close', () => rpc.$close(hostIsGone()));
  // A link to a new launch differs only in its token, which reloads nothing.
  window.addEventListener('hashchange', () => location.reload());

  const ask = (method, ...args) =>
    rpc.$closed ? Promise.reject(hostIsGone()) : rpc[method](...args);

  const createClient = device => {
    const clientId = ++lastClientId;
    const listeners = new Set();
    listenersByClient.set(clientId, listeners);
    const call = (method, args) => ask('callClient', clientId, method, args);
    ask('createClient', clientId, device).catch(() => listeners.clear());
    return remote(call, {
      subscribe: listener => {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      close: () => {
        listenersByClient.delete(clientId);
        return ask('closeClient', clientId);
      },
    });
  };

  return {
    createClient,
    passwords: remote((method, args) => ask('callPasswords', method, args)),
    demoDevices: () => ask('demoDevices'),
    demoAddressBook: () => ask('demoAddressBook'),
  };
};

export const engine = connectToHost();
