// The engine that both hosts run: the phone in its JavaScript thread, the
// desktop viewer and the command line in Node. Each hands it what differs.
import {createPasswordStore} from '../credentials/passwordStore.js';
import {createMediaServer} from '../media/mediaServer.js';
import {FAMILIES} from './families/index.js';
import {createRecorderClient} from './recorderClient.js';
import {openAddressRoute} from './session/addressRoute.js';

/** `createMedia()` stands in for the loopback server where frames go elsewhere, such as a file. */
export const createEngine = ({
  sockets,
  keystore,
  mediaOptions,
  createMedia = () => createMediaServer({sockets, ...mediaOptions}),
  demoDevices = [],
  demoAddressBook = null,
}) => {
  const passwordStore = createPasswordStore(keystore);

  const createClient = device => {
    const family = FAMILIES[device.type];
    const {streamsOnControlPort} = family;
    return createRecorderClient({
      device,
      family,
      media: createMedia(),
      readPassword: () => passwordStore.read(device),
      openRoute: () =>
        openAddressRoute({sockets, device, streamsOnControlPort}),
    });
  };

  return {
    createClient,
    passwords: passwordStore.forScreens,
    demoDevices: async () => demoDevices,
    demoAddressBook: async () => demoAddressBook,
  };
};
