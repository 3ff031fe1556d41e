// The rendezvous, the address book and the relay, from one folder.
import {join} from 'node:path';
import {startAddressBook} from '../address-book/index.js';
import {openDataFolder} from '../dataFolder.js';
import {startRendezvous} from '../rendezvous/index.js';
import {addressFile} from './operator.js';
import {chooseTls} from './ownKey.js';
import {startRelay} from './relay.js';

const HTTPS_PORT = 443;

/** Gives `{port, address, close}`, where `address` is what sites and phones are told. */
export const startServer = async settings => {
  const {dataDir, publicHost, behindProxy, hasRelay, isClosed} = settings;
  const database = settings.database ?? join(dataDir, 'address-book.db');
  const folder = openDataFolder(dataDir);
  folder.create();
  const {tls, serverKey} = chooseTls(folder, settings);

  const relay = hasRelay ? await startRelay(settings) : null;
  const rendezvous = await startRendezvous({
    ...settings,
    tls,
    turn: relay?.turn,
    startWeb: serverKey
      ? undefined
      : web => startAddressBook({...web, database, isClosed}),
  }).catch(async error => {
    await relay?.close();
    throw error;
  });
  const {port} = rendezvous;
  const publicPort = settings.publicPort ?? (behindProxy ? HTTPS_PORT : port);
  const address = {host: publicHost, port: publicPort, serverKey};
  addressFile(folder).write(address);
  return {
    port,
    address,
    close: () => Promise.all([rendezvous.close(), relay?.close()]),
  };
};
