import assert from 'node:assert/strict';
import {isIP} from 'node:net';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  formatHostPort,
  parseHost,
  parsePort,
  parseSerial,
  splitAddress,
} from '../../src/devices/address.js';
import {createNamer, nameKey, parseName} from '../../src/devices/names.js';
import {readQrPayload, writeQrPayload} from '../../src/devices/qrPayload.js';
import {
  CONNECTION_FIELDS,
  describeErrors,
  readConnection,
  readEntry,
  RULES,
} from '../../src/devices/rules.js';
import {FAMILIES} from '../../src/families/index.js';
import {BY_SERIAL, SHOP} from '../support/sampleDevices.js';

fc.configureGlobal({seed: 4, numRuns: 500});

const anyHost = fc.oneof(fc.ipV4(), fc.ipV6(), fc.domain());
const hostLikeText = fc
  .array(fc.constantFrom(...'0179afx.:[]@/\\#?%-_ \n\t１．。한'), {
    maxLength: 14,
  })
  .map(letters => letters.join(''));

test('a host has one spelling', () => {
  for (const [typed, host] of [
    ['10.0.0.5', '10.0.0.5'],
    ['１９２．１６８．０．１０', '192.168.0.10'],
    ['192。168。0。10', '192.168.0.10'],
    [' 192.168. 0.10\n', '192.168.0.10'],
    ['\u200bShop.Example.', 'shop.example'],
    ['ｍｙーｎｖｒ.example', 'my-nvr.example'],
    ['[2001:DB8:0:0::5]', '2001:db8::5'],
    ['nvr', 'nvr'],
  ]) {
    assert.equal(parseHost(typed), host);
  }
});

test('a host that two parsers could read differently is refused', () => {
  for (const typed of [
    '',
    'a@b.example',
    'a.example/b',
    'a.example#b',
    'a.example?b',
    'a.example\\b',
    '192.168.000.010',
    '0x7f.0.0.1',
    '2130706433',
    '10.1',
    '256.0.0.1',
    '1.2.3.4.5',
    'a b.example',
    'a\r\nb.example',
    'a..example',
    '-a.example',
    'a-.example',
    'fe80::1%eth0',
    '::ffff:010.0.0.1',
    '::ffff:0x7f.0.0.1',
    'a.example:80',
    `${'a'.repeat(64)}.example`,
    5,
    null,
  ]) {
    assert.equal(parseHost(typed), null, JSON.stringify(typed));
  }
});

test('whatever passes as a host means the same to the URL standard', () => {
  fc.assert(
    fc.property(fc.oneof(anyHost, hostLikeText), typed => {
      const host = parseHost(typed);
      fc.pre(host !== null);
      assert.equal(parseHost(host), host);
      const url = new URL(`http://${formatHostPort({host, port: 81})}`);
      assert.equal(url.port, '81');
      assert.equal(parseHost(url.hostname), host);
      assert.equal(isIP(host) === 6, host.includes(':'));
    }),
  );
});

test('every real address is accepted, and survives being shown and pasted', () => {
  fc.assert(
    fc.property(anyHost, fc.integer({min: 1, max: 65535}), (typed, port) => {
      const host = parseHost(typed);
      assert.notEqual(host, null);
      assert.deepEqual(splitAddress(formatHostPort({host, port})), {
        host,
        port,
      });
    }),
  );
});

test('a pasted address is split into its fields', () => {
  for (const [pasted, fields] of [
    [
      ' http://shop.example:8080/doc/login.asp ',
      {
        host: 'shop.example',
        port: 8080,
        scheme: 'http',
        path: '/doc/login.asp',
      },
    ],
    [
      'HTTPS://shop.example/',
      {host: 'shop.example', port: 443, scheme: 'https'},
    ],
    ['[2001:db8::5]:9000', {host: '2001:db8::5', port: 9000}],
    ['2001:db8::5', {host: '2001:db8::5'}],
    ['１０．０．０．５：９０００', {host: '10.0.0.5', port: 9000}],
    ['10.0.0.5:70000', {host: '10.0.0.5', port: '70000'}],
    [
      'rtsp://viewer:Ｐ%40ss:1@cam.example/live?ch=1',
      {
        host: 'cam.example',
        port: 554,
        scheme: 'rtsp',
        path: '/live?ch=1',
        userId: 'viewer',
        password: 'Ｐ@ss:1',
      },
    ],
    ['shop.example@other.example', null],
    ['http://shop.example\\@other.example', null],
    ['http://shop.example#@other.example', null],
    ['ftp://shop.example', null],
  ]) {
    assert.deepEqual(splitAddress(pasted), fields, pasted);
  }
});

test('ports and serial numbers', () => {
  assert.deepEqual([1, '65535', ' ９０００ '].map(parsePort), [1, 65535, 9000]);
  for (const port of [
    0,
    65536,
    '70000',
    '',
    '8 0',
    '0x50',
    '1e3',
    80.5,
    true,
    [80],
  ]) {
    assert.equal(parsePort(port), null);
  }
  assert.equal(parseSerial(' ａｂ12 3456 '), 'AB123456');
  for (const serial of [
    'AB12345',
    'A'.repeat(33),
    'AB-123456',
    'straße123',
    12345678,
  ]) {
    assert.equal(parseSerial(serial), null);
  }
});

test('names are trimmed, composed and counted in characters', () => {
  assert.equal(parseName(` ${'창고'.normalize('NFD')} `), '창고');
  assert.equal(parseName('📷'.repeat(40)), '📷'.repeat(40));
  for (const name of ['', '  ', 'a'.repeat(41), 'a\nb', 7]) {
    assert.equal(parseName(name), null);
  }
});

test('names given out are valid and differ, however alike they were', () => {
  const wanted = fc.constantFrom(
    'Shop',
    'shop',
    'Shop (2)',
    '📷'.repeat(40),
    `${'a'.repeat(35)} bcde`,
  );
  fc.assert(
    fc.property(fc.array(wanted, {size: 'medium'}), names => {
      const given = names.map(createNamer([]));
      assert.deepEqual(given.map(parseName), given);
      assert.equal(new Set(given.map(nameKey)).size, names.length);
    }),
  );
});

test('each broken rule is named at its field', () => {
  const rtsp = {...SHOP, type: 'rtsp'};
  for (const [raw, errors] of [
    [{...SHOP, port: 70000}, {port: 'port'}],
    [{...SHOP, host: null}, {host: 'host'}],
    [{...SHOP, type: 'constructor'}, {type: 'type'}],
    [{...SHOP, userId: 'admin\r\nHost: x'}, {userId: 'userId'}],
    [
      {...SHOP, tls: 'yes', streamPort: 0},
      {tls: 'tls', streamPort: 'port'},
    ],
    [{...BY_SERIAL, type: 'onvif'}, {connectionMethod: 'connectionMethod'}],
    [{...BY_SERIAL, serialNumber: null}, {serialNumber: 'serialNumber'}],
    [{...BY_SERIAL, port: null}, {port: 'port'}],
    [{...rtsp, mainPath: 'rtsp://other.example/a'}, {mainPath: 'path'}],
    [{...rtsp, subPath: '/a b'}, {subPath: 'path'}],
    [
      {...rtsp, mainPath: '/a?user=admin&password=hunter2'},
      {mainPath: 'pathPassword'},
    ],
    [
      {...rtsp, mainPath: '/user=admin_password=tlJwpbo6_channel=1'},
      {mainPath: 'pathPassword'},
    ],
    [
      {...rtsp, mainPath: '/user={user}_password={password}_channel={channel}'},
      null,
    ],
    [{...BY_SERIAL, host: '', port: 0}, null],
  ]) {
    assert.deepEqual(readConnection(raw).errors, errors, JSON.stringify(raw));
  }
  assert.equal(
    describeErrors({streamPort: 'port'}),
    'streamPort must be from 1 to 65535',
  );
});

test('any data gives named errors, or a value that reads back as itself', () => {
  const near = fc.dictionary(
    fc.constantFrom(...CONNECTION_FIELDS, 'name', 'password'),
    fc.jsonValue(),
    {maxKeys: 2},
  );
  const entry = {...SHOP, name: 'Shop', groupName: 'General'};
  fc.assert(
    fc.property(
      fc.oneof(
        fc.jsonValue(),
        near.map(changes => ({...entry, ...changes})),
      ),
      raw => {
        const {value, errors} = readEntry(raw);
        if (errors) {
          assert.ok(Object.values(errors).every(rule => rule in RULES));
        } else {
          assert.deepEqual(readEntry(value).value, value);
          assert.ok(!('password' in value));
        }
      },
    ),
  );
});

test('a QR code carries any connection, in ASCII and with nothing else of the device', () => {
  const connection = fc
    .record({
      type: fc.constantFrom(...Object.keys(FAMILIES)),
      connectionMethod: fc.constantFrom('ipPort', 'p2p'),
      host: fc.option(anyHost),
      port: fc.integer({min: 1, max: 65535}),
      serialNumber: fc.option(fc.stringMatching(/^[A-Z0-9]{8,32}$/)),
      userId: fc.string({unit: 'grapheme'}),
      streamPort: fc.option(fc.integer({min: 1, max: 65535})),
      tls: fc.boolean(),
      mainPath: fc.constantFrom('', '/ch{channel}'),
    })
    .map(raw => readConnection(raw).value)
    .filter(Boolean);
  fc.assert(
    fc.property(connection, fields => {
      const text = writeQrPayload({
        ...fields,
        id: 'x',
        password: 'x',
        passwordRef: 'x',
      });
      assert.match(text, /^[ -~]+$/);
      assert.ok(
        Object.keys(JSON.parse(text)).every(key =>
          CONNECTION_FIELDS.includes(key),
        ),
      );
      assert.deepEqual(readQrPayload(text), fields);
    }),
  );
});

test('a code cannot bring an id, a password or trust', () => {
  const extras = {
    id: 'x',
    password: 'x',
    passwordRef: 'x',
    trust: {allowBasic: true},
  };
  assert.deepEqual(
    readQrPayload(`\ufeff${JSON.stringify({...SHOP, ...extras})}\r\n`),
    SHOP,
  );
});

test('a code may spell its type and method in any case', () => {
  const typed = {...BY_SERIAL, type: ' Hikvision', connectionMethod: 'P2P'};
  assert.deepEqual(readQrPayload(JSON.stringify(typed)), BY_SERIAL);
});

test('anything else is not a recorder code', () => {
  const without = field => JSON.stringify({...SHOP, [field]: undefined});
  for (const text of [
    '',
    'https://shop.example',
    'null',
    '[]',
    '7',
    '{"type"',
    ...['type', 'connectionMethod', 'host', 'port'].map(without),
  ]) {
    assert.equal(readQrPayload(text), null, text);
  }
});

test('a name or a channel count that is not valid does not spoil a code', () => {
  const camera = {...SHOP, type: 'rtsp'};
  const text = JSON.stringify({...camera, name: 7, channelCount: 'many'});
  assert.deepEqual(readQrPayload(text), camera);
});
