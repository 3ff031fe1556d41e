// Real broadcast and multicast, from the command line, on a network of
// namespaces with no router.
import assert from 'node:assert/strict';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {
  createNamespaces,
  skipWithoutNamespaces,
} from '../support/namespaces.js';
import {skipWithout} from '../support/needs.js';

const env = {DVR_PASSWORD: 'correct horse'};
const BIN = fileURLToPath(new URL('../../bin/dvr-viewer.js', import.meta.url));
const SIMULATOR = new URL('../../simulator/index.js', import.meta.url);
const RECORDERS = [
  {type: 'hikvision', serial: 'K98765432', port: 8080},
  {type: 'dahua', serial: '7H0A1B2PAZ00001', port: 81},
  {type: 'xiongmai', serial: 'c142dd39f8222e1d', port: 34568},
  {type: 'reolink', serial: '95270000ABCD1234', port: 443},
  {type: 'uniview', serial: '210235C3EYA123000456', port: 82},
].map((recorder, at) => ({...recorder, host: `10.77.3.${10 + at}`}));

const bySerial = ({type, serial}) => [
  ...['--type', type, '--user', 'admin', '--serial', serial.toLowerCase()],
];

const skip = skipWithoutNamespaces || skipWithout('script');

describe('a bare local network', {skip}, () => {
  let namespaces;
  let phone;
  let site;

  before(async () => {
    namespaces = createNamespaces();
    const hub = namespaces.addHost('hub');
    hub.addSwitch('10.77.3.1');
    const plugIn = (name, address) => {
      const host = namespaces.addHost(name);
      host.plugInto(hub, {address});
      return host;
    };
    phone = plugIn('phone', '10.77.3.2');
    site = plugIn('site', '10.77.3.3');
    await Promise.all(
      RECORDERS.map(({type, serial, host, port}) => {
        const recorder = plugIn(type, host);
        // A real recorder has a gateway, without which it could not broadcast.
        recorder.sh('ip route add default dev eth');
        return recorder.serve(
          [
            ...[
              'simulate',
              '--type',
              type,
              '--serial',
              serial,
              '--channels',
              2,
            ],
            ...[
              '--listen',
              host,
              '--port',
              port,
              ...(port === 443 ? ['--tls'] : []),
            ],
          ],
          env,
        );
      }),
    );
  });
  after(() => namespaces.close());

  for (const recorder of RECORDERS) {
    test(`${recorder.type} is found by its serial number`, async () => {
      const probe = ['probe', ...bySerial(recorder)];
      const {json: question} = await phone.dvrViewer(probe, env);
      const address = `${recorder.host}:${recorder.port}`;
      assert.equal(question.error, 'confirmNeeded');
      assert.ok(question.message.includes(` at ${address}.`), question.message);

      const {json} = await phone.dvrViewer([...probe, '--local', address], env);
      assert.equal(
        json.serialNumber,
        recorder.serial.toUpperCase(),
        json.message,
      );
      assert.equal(json.channels.length, 2);
    });
  }

  test('a SADP reply that goes to the multicast group is heard too', async () => {
    const options = {
      type: 'hikvision',
      serial: 'K11111111',
      listen: '10.77.3.3',
      discovery: true,
      quirks: {repliesToGroup: true},
    };
    const script = `import {startSimulator} from '${SIMULATOR}';
      await startSimulator(${JSON.stringify(options)});
      console.log('listening');`;
    site.sh('ip route add default dev eth');
    await site
      .start([process.execPath, '--input-type=module', '-e', script])
      .until(/^listening/);
    const {json} = await phone.dvrViewer(['probe', ...bySerial(options)], env);
    assert.match(json.message, / at 10\.77\.3\.3:/);
  });

  test('at a terminal it asks, and goes on after a yes', async () => {
    const command = [process.execPath, BIN, 'probe', ...bySerial(RECORDERS[1])];
    const terminal = phone.start(
      [
        'script',
        '-qec',
        command.map(word => `'${word}'`).join(' '),
        '/dev/null',
      ],
      env,
    );
    await terminal.until(/Found DHI-NVR5216-EI at 10\.77\.3\.11:81\. Send it/);
    terminal.type('y\r');
    assert.equal(await terminal.exited, 0);
    assert.match(terminal.printed.stdout, /"serialNumber": "7H0A1B2PAZ00001"/);
  });

  test('another serial number, or --no-lan, finds nothing', async () => {
    for (const args of [
      bySerial({type: 'hikvision', serial: 'K98765433'}),
      [...bySerial(RECORDERS[0]), '--no-lan'],
    ]) {
      const {json} = await phone.dvrViewer(['probe', ...args], env);
      assert.equal(json.error, 'notFoundLocally');
    }
  });

  test('a link with no rendezvous is found, and proves the serial unasked', async () => {
    const [recorder] = RECORDERS;
    const dataDir = ['--data-dir', join(namespaces.folder, 'link')];
    const add = ['link', 'add', ...dataDir, ...bySerial(recorder)];
    assert.equal((await site.dvrViewer(add, env)).json.error, 'confirmNeeded');
    const local = ['--local', `${recorder.host}:${recorder.port}`];
    assert.equal((await site.dvrViewer([...add, ...local], env)).status, 0);
    await site.serve(['link', 'run', ...dataDir]);

    const probe = ['probe', ...bySerial(recorder)];
    assert.equal(
      (await phone.dvrViewer(probe, env)).json.serialNumber,
      recorder.serial,
    );
    const {json} = await phone.dvrViewer(probe, {DVR_PASSWORD: 'wrong'});
    assert.match(json.message, /site link refused/);
  });
});
