// discover and detect with real broadcast and multicast, on a network of namespaces with no router.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  createNamespaces,
  skipWithoutNamespaces as skip,
} from '../support/namespaces.js';

// By multicast, by a reply that is itself a broadcast, to a fixed port, and by WS-Discovery.
const RECORDERS = [
  ['hikvision', 80, 'K98765432'],
  ['hanwha', 81, null],
  ['reolink', 9000, '95270000ABCD1234'],
  ['uniview', 82, '210235C3EYA123000456'],
].map(([type, port, serialNumber], at) => ({
  type,
  host: `10.77.4.${9 + at}`,
  port,
  tls: false,
  serialNumber,
}));

test('an installer finds each recorder, and its port', {skip}, async t => {
  const namespaces = createNamespaces();
  t.after(namespaces.close);
  const laptop = namespaces.addHost('laptop');
  laptop.addSwitch('10.77.4.1');
  await Promise.all(
    RECORDERS.map(({type, host, port, serialNumber}) => {
      const recorder = namespaces.addHost(type);
      recorder.plugInto(laptop, {address: host, gateway: '10.77.4.1'});
      const command = `simulate --type ${type} --listen ${host} --port ${port} --channels 1 --serial ${serialNumber}`;
      return recorder.serve(command.split(' '), {DVR_PASSWORD: 'unknown'});
    }),
  );
  const run = async command =>
    (await laptop.dvrViewer(command.split(' '))).json;

  const found = await run('discover');
  assert.deepEqual(
    found.map(({model, ...rest}) => rest),
    RECORDERS,
  );
  assert.ok(found.every(({model}) => model));
  assert.deepEqual(await run('detect --host 10.77.4.9:8000'), {
    type: 'hikvision',
    port: 80,
    tls: false,
  });
  assert.equal((await run('detect --host 10.77.4.1')).error, 'unreachable');
});
