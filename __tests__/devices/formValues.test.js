import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  createDevice,
  createEmptyList,
  putDevice,
} from '../../src/devices/listEdits.js';
import {readQrPayload, writeQrPayload} from '../../src/devices/qrPayload.js';
import {connectionOf} from '../../src/devices/rules.js';
import {
  afterAddress,
  afterScan,
  afterTypeChange,
  readValues,
  valuesOf,
} from '../../src/forms/deviceValues.js';
import {BY_SERIAL, SHOP} from '../support/sampleDevices.js';

const list = putDevice(
  createEmptyList(),
  createDevice({...SHOP, name: 'Shop'}),
);
const read = (changes, id) =>
  readValues({...valuesOf(), host: 'nvr.example', ...changes}, list, id);

test('a device comes back from an untouched form as it was', () => {
  for (const connection of [
    {...SHOP, streamPort: 10554, tls: true, serialNumber: 'AB12345678'},
    {...SHOP, type: 'rtsp', mainPath: '/a', subPath: '/b'},
    {...SHOP, type: 'rtsp', streamPort: 10554},
    BY_SERIAL,
    {...BY_SERIAL, host: null, port: null},
  ]) {
    const {fields} = readValues(
      valuesOf(createDevice({...connection, name: 'A'})),
      list,
    );
    assert.deepEqual(connectionOf(fields), connection);
  }
});

test('a name is unique in its group, and a blank one becomes the address', () => {
  assert.equal(read({name: ' SHOP '}).errors.name, 'nameTaken');
  assert.equal(read({name: 'SHOP'}, list.devices[0].id).fields.name, 'SHOP');
  assert.equal(read({name: 'x'.repeat(41)}).errors.name, 'name');
  assert.equal(read({}).fields.name, 'nvr.example');
  assert.equal(read({host: 'shop'}).fields.name, 'shop (2)');
});

test('a type brings its port unless one was typed, and may force IP', () => {
  const values = {...valuesOf(), connectionMethod: 'p2p'};
  assert.deepEqual(afterTypeChange(values, 'reolink'), {
    type: 'reolink',
    port: '443',
    tls: true,
  });
  assert.deepEqual(afterTypeChange({...values, port: '9000'}, 'onvif'), {
    type: 'onvif',
    connectionMethod: 'ipPort',
  });
});

test("a recorder's address never becomes its rendezvous", () => {
  const {fields} = read({connectionMethod: 'p2p', serialNumber: 'ab12345678'});
  assert.deepEqual(
    [fields.host, fields.port, fields.name],
    [null, null, 'AB12345678'],
  );
});

test('a pasted RTSP address leaves its password in the password field only', () => {
  assert.deepEqual(
    afterAddress('host', 'rtsp://viewer:hunter2@cam.example:8554/live'),
    {
      host: 'cam.example',
      port: '8554',
      tls: false,
      type: 'rtsp',
      mainPath: '/live',
      userId: 'viewer',
      password: 'hunter2',
    },
  );
  const path = mainPath =>
    read({type: 'rtsp', mainPath, password: 'password'}).errors.mainPath;
  assert.equal(path('/admin/password/1'), 'pathPassword');
  assert.equal(path('/admin/{password}/1'), undefined);
});

test('a scan clears the password and every advanced field that it does not set', () => {
  const before = {
    ...valuesOf(),
    password: 'half',
    keepsPassword: true,
    streamPort: '1',
    tls: true,
  };
  const {password, keepsPassword, streamPort, tls} = {
    ...before,
    ...afterScan(SHOP, before),
  };
  assert.deepEqual(
    [password, keepsPassword, streamPort, tls],
    ['', false, '', false],
  );
  assert.equal(afterScan({...SHOP, port: 443}, before).tls, true);
});

const scan = (device, values, saved) => ({
  ...values,
  ...afterScan(readQrPayload(writeQrPayload(device)), values, saved),
});

test("a device's own code changes nothing, and keeps its password", () => {
  for (const [connection, code = connection] of [
    [SHOP],
    [BY_SERIAL],
    [{...SHOP, port: 443}],
    [
      {...SHOP, streamPort: 10554, tls: true},
      {...SHOP, userId: ''},
    ],
    [BY_SERIAL, {...BY_SERIAL, host: null, port: null}],
  ]) {
    const saved = createDevice({...connection, name: 'A', passwordRef: 'ref'});
    const values = valuesOf(saved);
    assert.deepEqual(scan({...code, name: 'B'}, values, saved), values);
    for (const moved of [
      {userId: 'guest'},
      {host: 'other.example', port: 80},
    ]) {
      assert.ok(!scan({...code, ...moved}, values, saved).keepsPassword);
    }
  }
});

test('a code brings its channels, and its name unless one was typed', () => {
  const encoder = {...SHOP, type: 'rtsp', name: '창고', channelCount: 4};
  const first = scan(encoder, valuesOf());
  assert.deepEqual([first.name, first.channelCount], ['창고', '4']);
  assert.equal(scan({...SHOP, name: 'Shop'}, first).name, 'Shop');
  assert.equal(scan(encoder, {...first, name: 'Mine'}).name, 'Mine');
});

test('TLS that came with a type goes with it, even from another port', () => {
  const reolink = {...valuesOf(), ...afterTypeChange(valuesOf(), 'reolink')};
  const after = (values, type) => ({
    ...values,
    ...afterTypeChange(values, type),
  });
  assert.equal(after({...reolink, port: '8080'}, 'dahua').tls, false);
  assert.equal(
    after({...valuesOf(), port: '8443', tls: true}, 'dahua').tls,
    true,
  );
});

test('a password that a pasted URL repeats in its path is taken out of it', () =>
  assert.equal(
    afterAddress('host', 'rtsp://admin:gate/12@cam.example/gate%2F12/1')
      .mainPath,
    '/{password}/1',
  ));
