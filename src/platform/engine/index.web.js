// A browser has no sockets: its engine runs in the desktop host, behind a WebSocket.
import {createBirpc} from 'birpc';
import {RecorderError, toFailure} from '../../core/RecorderError';
import {ENGINE_PATH, rpcOptions} from './rpc';

// Nobody waits for these, and a host that has gone has nothing left to do for them.
const UNAWAITED = [
  'closeStream',
  'reportPosition',
  'reportPlayerFailure',
  'cancelSearches',
  'prepareSearch',
  'suspend',
  'reconnect',
];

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

  const onEvent = (clientId, event) =>
    listenersByClient.get(clientId)?.forEach(listener => listener(event));

  const rpc = createBirpc(
    {onEvent},
    {
      ...rpcOptions,
      post: text => {
        opened.then(() => socket.send(text));
      },
      on: receive => socket.addEventListener('message', e => receive(e.data)),
    },
  );
  socket.addEventListener('close', () => {
    rpc.$close(hostIsGone());
    const event = {type: 'failure', failure: toFailure(hostIsGone())};
    listenersByClient.forEach((_, clientId) => onEvent(clientId, event));
  });
  // A link to a new launch differs only in its token, which reloads nothing.
  window.addEventListener('hashchange', () => location.reload());

  const ask = (method, ...args) =>
    rpc.$closed ? Promise.reject(hostIsGone()) : rpc[method](...args);

  const unlessGone = error => {
    if (!rpc.$closed) {
      throw error;
    }
  };

  /** Has the host make a client, or a finder, by its call `maker`. */
  const create = (maker, ...settings) => {
    const clientId = ++lastClientId;
    const listeners = new Set();
    listenersByClient.set(clientId, listeners);
    const call = (method, args) => {
      const answer = ask('callClient', clientId, method, args);
      return UNAWAITED.includes(method) ? answer.catch(unlessGone) : answer;
    };
    ask(maker, clientId, ...settings).catch(() => listeners.clear());
    return remote(call, {
      subscribe: listener => {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      close: () => {
        listenersByClient.delete(clientId);
        return ask('closeClient', clientId).catch(unlessGone);
      },
    });
  };

  return {
    createClient: device => create('createClient', device),
    createFinder: () => create('createFinder'),
    passwords: remote((method, args) => ask('callPasswords', method, args)),
    clips: remote((method, args) => ask('callClips', method, args)),
    demoDevices: () => ask('demoDevices'),
    demoAddressBook: () => ask('demoAddressBook'),
  };
};

export const engine = connectToHost();
