// A tunnel to any TCP server, for tests and benchmarks of the tunnel itself.
import {nodeSockets} from '../../node/sockets.js';
import {loadNodePeerConnection} from '../../node/webRtc.js';
import {systemTimers} from '../../src/core/timers.js';
import {loginSecret} from '../../src/p2p/handshake.js';
import {createSerialRouter} from '../../src/p2p/serialRouter.js';

export const ON_NODE = {sockets: nodeSockets, timers: systemTimers};

export const LOGIN = {
  serial: 'PLAINTCP1',
  userId: 'admin',
  password: 'correct horse',
};

/** Enrols a server as if it were a recorder, with both services on its one port. */
export const enrolServer = (store, {host, port}) =>
  store.enrol(
    {serial: LOGIN.serial, host, port, streamPort: port},
    {userId: LOGIN.userId, secret: loginSecret(LOGIN)},
  );

/** The route of a phone that has not paired, and keeps off the local network. */
export const openTunnel = (rendezvous, host) =>
  createSerialRouter({
    device: {...rendezvous, serialNumber: LOGIN.serial, userId: LOGIN.userId},
    family: {},
    ...ON_NODE,
    loadPeerConnection: loadNodePeerConnection,
    pairings: {read: async () => null, save: async () => {}},
    ...host,
  })({password: LOGIN.password, trust: {}, userAsked: true});
