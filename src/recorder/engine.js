// The engine that both hosts run: the phone in its JavaScript thread, the
// desktop viewer and the command line in Node. Each hands it what differs.
import {systemTimers} from '../core/timers.js';
import {createPasswordStore} from '../credentials/passwordStore.js';
import {targetOf} from '../credentials/target.js';
import {createMediaServer} from '../media/mediaServer.js';
import {FAMILIES} from '../families/index.js';
import {createFinder} from './nearby/finder.js';
import {createRecorderClient} from './recorderClient.js';
import {openAddressRoute} from './session/addressRoute.js';
import {createTrace} from './trace/index.js';

/**
 * `createMedia()` stands in for the loopback server where frames go elsewhere,
 * such as a file. Without `udp`, nothing is looked for on the local network.
 * `openFile` is the host's way to write a saved clip.
 * `loadSerialRouter()` gives `createSerialRouter`, which a host may load late.
 */
export const createEngine = ({
  sockets,
  timers = systemTimers,
  udp = null,
  loadPeerConnection,
  loadSerialRouter,
  loadSealedBox,
  keystore,
  openFile,
  mediaOptions,
  createMedia = () => createMediaServer({sockets, timers, ...mediaOptions}),
  demoDevices = [],
  demoAddressBook = null,
}) => {
  const passwordStore = createPasswordStore(keystore, loadSealedBox);
  const refusedIds = new Set();
  const memories = new Map();

  /** What a recorder's drivers keep from one login to the next, such as an output's mode before it was switched. */
  const memoryOf = device => {
    const key = targetOf(device);
    memories.set(key, memories.get(key) ?? {});
    return memories.get(key);
  };

  const routerFor = (device, family) => {
    const {streamsOnControlPort} = family;
    const openAt = address =>
      openAddressRoute({
        sockets,
        device: {...device, ...address},
        streamsOnControlPort,
      });
    if (device.connectionMethod !== 'p2p') {
      return () => openAt({});
    }
    const pairings = {
      read: () => passwordStore.readPairing(device),
      save: pairing => passwordStore.savePairing(device, pairing),
      refusedIds,
    };
    const host = {sockets, timers, udp, loadPeerConnection};
    let openRoute = null;
    return async request => {
      const createRouter = await loadSerialRouter();
      openRoute ??= createRouter({...host, device, family, pairings, openAt});
      return openRoute(request);
    };
  };

  const createClient = (device, trace = createTrace(timers)) => {
    const family = FAMILIES[device.type];
    const client = createRecorderClient({
      device,
      family: trace.watchFamily(family),
      timers,
      memory: memoryOf(device),
      media: createMedia(),
      openFile,
      readPassword: () => passwordStore.read(device),
      openRoute: trace.watchRouter(device, routerFor(device, family)),
    });
    client.subscribe(trace.noteEvent);
    return {...client, report: async () => trace.report()};
  };

  return {
    createClient,
    createFinder: () => createFinder({udp, sockets, timers}),
    passwords: passwordStore.forScreens,
    demoDevices: async () => demoDevices,
    demoAddressBook: async () => demoAddressBook,
  };
};
