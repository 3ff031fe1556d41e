// Lets one browser page use the engine, and closes what the page leaves open.
import {createBirpc} from 'birpc';
import {RecorderError} from '../src/core/RecorderError.js';
import {rpcOptions} from '../src/platform/engine/rpc.js';

const callOwn = (target, method, args) => {
  if (!Object.hasOwn(target, method)) {
    throw new RecorderError('badInput', `No such call: ${method}`);
  }
  return target[method](...args);
};

/** Resolves once the page has gone and its recorders are logged out of. */
export const serveEngine = (engine, socket) => {
  const clients = new Map();

  const adopt = (clientId, client) => {
    clients.set(clientId, client);
    client.subscribe(event => rpc.onEvent(clientId, event));
  };

  const closeClient = clientId => {
    const client = clients.get(clientId);
    clients.delete(clientId);
    return client?.close();
  };

  const rpc = createBirpc(
    {
      createClient: (clientId, device) =>
        adopt(clientId, engine.createClient(device)),
      createFinder: clientId => adopt(clientId, engine.createFinder()),
      // A screen that is closing may still have a call on its way.
      callClient: (clientId, method, args) =>
        clients.has(clientId)
          ? callOwn(clients.get(clientId), method, args)
          : undefined,
      closeClient,
      callPasswords: (method, args) => callOwn(engine.passwords, method, args),
      callClips: (method, args) => callOwn(engine.clips, method, args),
      demoDevices: engine.demoDevices,
      demoAddressBook: engine.demoAddressBook,
    },
    {
      ...rpcOptions,
      eventNames: ['onEvent'],
      post: text => socket.send(text),
      on: receive => socket.on('message', receive),
      onGeneralError: () => {
        socket.close();
        return true;
      },
    },
  );

  socket.on('error', () => socket.terminate());
  return new Promise(resolve =>
    socket.on('close', () =>
      resolve(Promise.all([...clients.keys()].map(closeClient))),
    ),
  );
};
