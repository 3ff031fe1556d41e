import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readDevice} from '../../desktop/commands/deviceOptions.js';

const serial = 'ABCD12345';

test('a fault in DEVICE is told by the options that were typed', () => {
  for (const [options, message] of [
    [{}, /^Give --host/],
    [{type: 'dahau', serial}, /^--type must be [^;]*$/],
    [{type: 'hanwha', serial}, /no peer-to-peer/],
    [{serial, port: '8443'}, /both or neither/],
    [{serial, host: 'meet.example'}, /both or neither/],
    [{host: 'shop.example:8080', port: '81'}, /port 8080, and --port another/],
    [{serial: 'short'}, /^--serial must be/],
    [{host: 'shop.example', streamPort: 'x'}, /^--stream-port must be/],
  ]) {
    assert.throws(
      () => readDevice({type: 'dahua', user: 'admin', ...options}),
      {code: 'badInput', message},
    );
  }
});

test('--port goes with a pasted address that names no other', () => {
  for (const host of ['http://shop.example/', 'shop.example:81']) {
    const {port} = readDevice({type: 'dahua', user: 'admin', host, port: '81'});
    assert.equal(port, 81);
  }
});
