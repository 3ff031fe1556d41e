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
    [{serial: 'short'}, /^--serial must be/],
    [{host: 'shop.example', streamPort: 'x'}, /^--stream-port must be/],
  ]) {
    assert.throws(
      () => readDevice({type: 'dahua', user: 'admin', ...options}),
      {code: 'badInput', message},
    );
  }
});
