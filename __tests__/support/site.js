// A rendezvous and a site link on loopback, with no discovery and no relay.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {simulatorConnection} from '../../desktop/demo.js';
import {checkEnrolment} from '../../services/link/enrol.js';
import {startLink} from '../../services/link/index.js';
import {openLinkStore} from '../../services/link/store.js';
import {startRendezvous} from '../../services/rendezvous/index.js';
import {randomLoopbackHost} from './loopbackUdp.js';

export const TOKEN = 'a token for links';

/** Nothing is enrolled and no link runs until the test says so. */
export const startSite = async (t, rendezvousOptions) => {
  const folder = mkdtempSync(join(tmpdir(), 'dvr-site-'));
  const dataDir = join(folder, 'link');
  const claimsDir = join(folder, 'rendezvous');
  // An address of its own, where no other test takes the port during a restart.
  const listen = randomLoopbackHost();
  const settings = {
    token: TOKEN,
    dataDir: claimsDir,
    listen,
    ...rendezvousOptions,
  };
  let rendezvous = await startRendezvous(settings);
  const address = {host: settings.listen, port: rendezvous.port};
  const links = new Set();
  const log = [];

  const site = {
    folder,
    dataDir,
    claimsDir,
    address,
    log,
    store: openLinkStore(dataDir),
    /** Gives the device that a phone would save. */
    enrol: async (options, simulator) => {
      const {recorder, login} = await checkEnrolment({
        device: simulatorConnection(options, simulator),
        password: options.password,
      });
      site.store.enrol(recorder, login);
      return {
        type: options.type,
        connectionMethod: 'p2p',
        ...address,
        serialNumber: recorder.serial,
        userId: login.userId,
      };
    },
    startLink: async changes => {
      const link = await startLink({
        dataDir,
        rendezvous: address,
        token: TOKEN,
        log: line => log.push(line),
        ...changes,
      });
      links.add(link);
    },
    stopLinks: async () => {
      await Promise.all([...links].map(link => link.close()));
      links.clear();
    },
    stopRendezvous: () => rendezvous.close(),
    restartRendezvous: async () => {
      rendezvous = await startRendezvous({...settings, port: address.port});
    },
  };
  t.after(async () => {
    await site.stopLinks();
    await rendezvous.close();
    rmSync(folder, {recursive: true});
  });
  return site;
};

/** A `reach` for `openRecorder`. `onSite(site)` lets the test keep hold of it. */
export const throughLink = onSite => async (t, options, simulator) => {
  const site = await startSite(t);
  const device = await site.enrol(options, simulator);
  await site.startLink();
  onSite?.(Object.assign(site, {device}));
  return {device};
};
