// What happens to a site and a server over the years, in network namespaces.
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {describe, test} from 'node:test';
import {openLinkStore} from '../../services/link/store.js';
import {writeCertificate} from '../support/bookServer.js';
import {BIN} from '../support/commandLine.js';
import {createMachine, skipWithoutMachines} from '../support/machine.js';
import {createNamespaces} from '../support/namespaces.js';
import {skipWithoutNat} from '../support/natBed.js';
import {until} from '../support/until.js';

const env = {DVR_PASSWORD: 'correct horse'};
const SERIAL = '7H0A1B2PAZ00001';
const HUB = '10.77.4.1';
const words = text => text.split(' ');

const setUp = t => {
  const {addHost, folder, close} = createNamespaces();
  t.after(close);
  const hub = addHost('hub');
  hub.addSwitch(HUB);
  const plugIn = (name, address) => {
    const host = addHost(name);
    host.plugInto(hub, {address, gateway: HUB});
    return host;
  };
  return {folder, hub, plugIn};
};

describe(
  'over the years',
  {skip: skipWithoutNat || skipWithoutMachines},
  () => {
    test('a link follows its recorder to a new address, and not one that only claims its serial', async t => {
      const {folder, plugIn} = setUp(t);
      const [first, second] = ['10.77.4.10', '10.77.4.11'];
      const [site, phone] = [
        plugIn('site', '10.77.4.2'),
        plugIn('phone', '10.77.4.3'),
      ];
      const [recorder, lookalike] = [
        plugIn('recorder', first),
        plugIn('lookalike', second),
      ];
      const simulateAt = (host, address, channels) => {
        host.sh(`ip addr flush dev eth
        ip addr add ${address}/24 dev eth
        ip route add default via ${HUB}`);
        site.sh('ip neigh flush all');
        return host.serve(
          words(
            `simulate --type dahua --port 80 --serial ${SERIAL} --listen ${address} --channels ${channels}`,
          ),
          env,
        );
      };
      const login = '--type dahua --user admin';
      const probe = async () =>
        (await phone.dvrViewer(words(`probe ${login} --serial ${SERIAL}`), env))
          .json;
      const dataDir = join(folder, 'link');
      const store = openLinkStore(dataDir);
      const enrolled = () => store.recorders.read()[0];

      const before = await simulateAt(recorder, first, 2);
      await site.dvrViewer(
        [...words(`link add ${login} --host ${first} --data-dir`), dataDir],
        env,
      );
      const {hardwareAddress} = enrolled();
      assert.ok(recorder.sh('ip link show eth').includes(hardwareAddress));
      // As in a folder of the first release.
      store.amend(SERIAL, () => ({hardwareAddress: undefined}));
      const link = await site.serve(['link', 'run', '--data-dir', dataDir]);
      await until(() => enrolled().hardwareAddress === hardwareAddress);

      await before.stop();
      recorder.sh('ip addr flush dev eth');
      await simulateAt(lookalike, first, 3);
      await until(async () =>
        /cannot reach the recorder/.test((await probe()).message),
      );
      await link.until(/did not prove it/);

      await simulateAt(recorder, second, 2);
      const channels = await until(async () => (await probe()).channels);
      assert.deepEqual([channels.length, enrolled().host], [2, second]);
    });

    test('the server starts coturn again when it ends, and never leaves it behind', async t => {
      const {folder, hub, plugIn} = setUp(t);
      plugIn('other', '10.77.4.2');
      const dataDir = join(folder, 'server');
      const args = [
        ...words('server --listen 0.0.0.0 --public-host 198.18.0.1 --data-dir'),
        dataDir,
      ];
      const relayPid = () =>
        /pid=(\d+)/.exec(hub.sh('ss -Htlnp sport = :3478'))?.[1];

      const lacking = hub.start([
        'env',
        'PATH=/nowhere',
        process.execPath,
        BIN,
        ...args,
      ]);
      assert.equal(await lacking.exited, 1);
      assert.match(lacking.printed.stdout, /apt-get install coturn/);

      const server = await hub.serve(args);
      assert.match(
        readFileSync(join(dataDir, 'turnserver.conf'), 'utf8'),
        /^external-ip=198.18.0.1\/10.77.4.1$/m,
      );
      assert.match((await hub.dvrViewer(args)).json.message, /3478 is taken/);
      const first = relayPid();
      process.kill(first, 'SIGKILL');
      await until(() => (relayPid() ?? first) !== first);
      await server.stop('SIGKILL');
      await until(() => !relayPid());
    });

    test('the units for a separate rendezvous and link run as their users', async t => {
      const {folder, hub, plugIn} = setUp(t);
      const {cert, key} = await writeCertificate(folder, HUB);
      const server = createMachine(hub, folder);
      const site = createMachine(plugIn('site', '10.77.4.2'), folder, {
        NODE_EXTRA_CA_CERTS: '/etc/trusted.pem',
      });
      const install = (machine, part, settings) => {
        const unit = `dvr-${part}.service`;
        machine.write(
          `/etc/systemd/system/${unit}`,
          readFileSync(
            new URL(`../../services/${part}/${unit}`, import.meta.url),
          ),
        );
        machine.write(
          `/etc/dvr-viewer/${part}.env`,
          `DVR_RENDEZVOUS_TOKEN=token\n${settings}\n`,
        );
        return machine.startUnit(`dvr-${part}`);
      };
      server.write('/etc/dvr-viewer/cert.pem', readFileSync(cert));
      server.write('/etc/dvr-viewer/key.pem', readFileSync(key));
      site.write('/etc/trusted.pem', readFileSync(cert), 0o644);
      await site.start('useradd --system --user-group dvr-link').exited;

      await install(
        server,
        'rendezvous',
        `DVR_TURN_SECRET=secret\nTURN_URL=turn:${HUB}:3478`,
      );
      await (
        await install(site, 'link', `RENDEZVOUS=${HUB}:8443`)
      ).until(/Registered/);
    });
  },
);
