// A phone and a site, each behind its own NAT, and a server between them that
// runs the rendezvous over TLS and coturn with the project's configuration.
//
//   phone - routerA - net - routerB - site
//                                   - recorder
import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {writeCertificate} from './bookServer.js';
import {skipWithoutNamespaces} from './namespaces.js';
import {skipWithout} from './needs.js';
import {until} from './until.js';

export const skipWithoutNat =
  skipWithoutNamespaces || skipWithout('nft', 'turnserver', 'openssl');

export const RENDEZVOUS = {host: '198.18.0.1', port: 8443};
export const SITE_PUBLIC_HOST = '198.18.0.20';
export const RECORDER_HOST = '10.77.2.3';
export const RECORDER_PASSWORD = 'correct horse';
// The recorder's zone makes it about noon, so that today has footage.
export const RECORDER_HOUR = 12;
const zoneAtNoon = () => {
  const west = new Date().getUTCHours() - RECORDER_HOUR;
  return `Etc/GMT${west < 0 ? '' : '+'}${west}`;
};
const TURN_CONFIG = new URL(
  '../../services/rendezvous/turnserver.conf',
  import.meta.url,
);

// Without the input drop, the peer's early packet takes the port that hole punching needs.
const natRules = isRandom => `table ip nat {
  chain post { type nat hook postrouting priority 100; oifname "wan" masquerade ${isRandom ? 'fully-random' : ''}; }
  chain inp { type filter hook input priority 0; iifname "wan" ct state new drop; }
  chain fw { type filter hook forward priority 0; iifname "wan" ct state new ct status & dnat == 0 drop; }
}`;

/** `nat` is 'plain', 'random' (which forces the relay) or 'noUdp' (at the phone). */
export const buildNatNetwork = ({addHost}, nat = 'plain') => {
  const net = addHost('net');
  net.addSwitch(RENDEZVOUS.host);
  const addRouter = (name, address, gateway) => {
    const router = addHost(name);
    router.plugInto(net, {device: 'wan', address});
    router.addSwitch(gateway);
    router.sh('echo 1 > /proc/sys/net/ipv4/ip_forward');
    router.sh('nft -f -', natRules(nat === 'random'));
    const addBehind = (hostName, hostAddress) => {
      const host = addHost(hostName);
      host.plugInto(router, {address: hostAddress, gateway});
      return host;
    };
    return {...router, addBehind};
  };
  const routerA = addRouter('routerA', '198.18.0.10', '10.77.1.1');
  const routerB = addRouter('routerB', SITE_PUBLIC_HOST, '10.77.2.1');
  if (nat === 'noUdp') {
    routerA.sh('nft add rule ip nat fw oifname wan meta l4proto udp drop');
  }

  const recorder = routerB.addBehind('recorder', RECORDER_HOST);
  return {
    net,
    routerB,
    phone: routerA.addBehind('phone', '10.77.1.2'),
    site: routerB.addBehind('site', '10.77.2.2'),
    recorder,
    simulate: type =>
      recorder.serve(
        ['simulate', '--type', type, '--port', 80, '--listen', RECORDER_HOST],
        {DVR_PASSWORD: RECORDER_PASSWORD, TZ: zoneAtNoon()},
      ),
  };
};

/** That network, with the rendezvous and coturn running. */
export const buildNatBed = async (namespaces, nat) => {
  const {folder} = namespaces;
  const network = buildNatNetwork(namespaces, nat);
  const {net, site} = network;
  const {cert, key} = await writeCertificate(folder, RENDEZVOUS.host);
  const env = {
    NODE_EXTRA_CA_CERTS: cert,
    DVR_RENDEZVOUS_TOKEN: 'a token for links',
    DVR_TURN_SECRET: 'a-secret-for-coturn',
    DVR_PASSWORD: RECORDER_PASSWORD,
  };
  const config = join(folder, 'turnserver.conf');
  writeFileSync(
    config,
    `${readFileSync(TURN_CONFIG)}static-auth-secret=${env.DVR_TURN_SECRET}\n`,
  );
  net.start([
    ...['turnserver', '-c', config, '--relay-threads', 1],
    ...['--listening-ip', RENDEZVOUS.host, '--relay-ip', RENDEZVOUS.host],
    ...['--log-file', 'stdout', '--pidfile', join(folder, 'turn.pid')],
    ...['--db', join(folder, 'turn.db')],
  ]);
  await net.serve(
    [
      ...['rendezvous', '--listen', RENDEZVOUS.host, '--port', RENDEZVOUS.port],
      ...[
        '--cert',
        cert,
        '--key',
        key,
        '--turn',
        `turn:${RENDEZVOUS.host}:3478`,
      ],
    ],
    env,
  );
  await until(() => net.sh('ss -Htln sport = :3478').length > 0);

  const dataDir = join(folder, 'link');
  return {
    ...network,
    env,
    dataDir,
    startLink: () =>
      site.serve(
        [
          ...['link', 'run', '--data-dir', dataDir],
          ...['--rendezvous', `${RENDEZVOUS.host}:${RENDEZVOUS.port}`],
        ],
        env,
      ),
    /** Starts a simulator and enrols it. Gives the fields of its QR code. */
    addRecorder: async type => {
      const where = ['--type', type, '--port', 80];
      await network.simulate(type);
      const login = ['--host', RECORDER_HOST, '--user', 'admin'];
      const added = await site.dvrViewer(
        ['link', 'add', '--data-dir', dataDir, ...where, ...login],
        env,
      );
      return added.json;
    },
  };
};
