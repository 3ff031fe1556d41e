// Properties of what reads stickers, pasted URLs, subnets and Hanwha's replies.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import ipaddr from 'ipaddr.js';
import {hanwhaScan} from '../../simulator/hanwha/discovery.js';
import {splitAddress} from '../../src/devices/address.js';
import {readSticker} from '../../src/devices/sticker.js';
import {hanwhaProbe} from '../../src/families/hanwha/discovery.js';
import {onvifProbe} from '../../src/families/onvif/discovery.js';
import {neighboursOf} from '../../src/recorder/nearby/sweep.js';
import {runInHermes, skipWithoutHermes} from '../support/hermes.js';
import {run} from './readersOnPhone.js';

const check = (...property) =>
  fc.assert(fc.property(...property), {seed: 15, numRuns: 300});
const matching = fc.stringMatching;

test('a label gives its serial number, and never its secret code', () =>
  check(
    matching(/^[A-Z]\d{8}$/),
    matching(/^\d[A-Z\d]{6}PA[A-Z][A-F\d]{5}$/),
    matching(/^[A-Z]{6}$/),
    fc.constantFrom('\r', '\n', '\r\n'),
    (short, long, code, lineEnd) => {
      const lines = ['www.hik-connect.com', short, code, 'DS-7608NI', ''];
      assert.deepEqual(readSticker(lines.join(lineEnd)), {
        serialNumber: short,
        type: 'hikvision',
      });
      for (const text of [
        `{SN:${long},DT:IPC-MODEL,SC:${code},NC:015}`,
        `{"RC":"${code}", "SN":"${long}"}`,
        long + lineEnd,
      ]) {
        assert.deepEqual(readSticker(text), {
          serialNumber: long,
          type: 'dahua',
        });
      }
    },
  ));

test('a bare serial number suggests its family', () => {
  for (const [text, type, serialNumber = text.toUpperCase()] of [
    ['9527000ABCDEFGH1', 'reolink'],
    ['0123456789abcdef', 'xiongmai'],
    ['210235C3EYA123000456', 'uniview'],
    ['123456789', 'hikvision'],
    ['DS-7804N-F1(C)0420230310CCRRL00000001WVU', 'hikvision', 'L00000001'],
    ['ND012010178142', null],
  ]) {
    assert.deepEqual(readSticker(text), {serialNumber, type});
  }
});

test('other codes are no stickers', () => {
  for (const text of [
    '',
    'HelloWorld',
    'ABCDEF',
    '4901234567894',
    '31V2ABCDEFGHJKLMN0123456XY',
    'WIFI:S:Shop;T:WPA;P:AB12345678;;',
    'Call me\n012345678',
    '{"type":"dahua","serialNumber":"AB12345678"}',
    '{SN:short,SC:L2000000}',
  ]) {
    assert.equal(readSticker(text), null, text);
  }
  check(fc.webUrl(), url => assert.equal(readSticker(url), null));
});

test('a pasted password arrives whole in its own field, or the URL is refused', () =>
  check(
    matching(/^[a-c0-2/?#@:&=%.\\ ]{1,12}$/),
    fc.constantFrom('10.0.0.5', 'cam.example', 'nvr', '[2001:db8::5]'),
    (password, host) => {
      const fields = {
        host: host.replace(/[[\]]/g, ''),
        port: 8554,
        scheme: 'rtsp',
        path: '/live?ch=1',
        userId: 'admin',
        password,
      };
      const split = spelt =>
        splitAddress(`rtsp://admin:${spelt}@${host}:8554/live?ch=1`);
      assert.deepEqual(split(encodeURIComponent(password)), fields);
      const mayBeAmbiguous = /@.*[/?#\\]/.test(password);
      if (
        !/%[\da-f]{2}/.test(password) &&
        (split(password) || !mayBeAmbiguous)
      ) {
        assert.deepEqual(split(password), fields);
      }
    },
  ));

test('an @ or a password in the path, and quotes around the URL', () => {
  for (const [pasted, host, path, password] of [
    ['rtsp://admin:12/34@nvr/live', 'nvr', '/live', '12/34'],
    ['rtsp://admin:p@ss/word@10.0.0.5/live', '10.0.0.5', '/live', 'p@ss/word'],
    ['rtsp://admin:50%25/x@10.0.0.5/live', '10.0.0.5', '/live', '50%25/x'],
    [
      'rtsp://a:b@10.0.0.5/live?to=me@mail.example',
      '10.0.0.5',
      '/live?to=me@mail.example',
      'b',
    ],
    ['rtsp://cam.example/live@2', 'cam.example', '/live@2'],
    [' "rtsp://a:b@10.0.0.5/live#backchannel=0" ', '10.0.0.5', '/live', 'b'],
    [
      'rtsp://10.0.0.5:554/user=admin&password=a#b@c&channel=1',
      '10.0.0.5',
      '/user=admin&password={password}&channel=1',
      'a#b@c',
    ],
    [
      'rtsp://10.0.0.5/user=admin_password=_channel=1',
      '10.0.0.5',
      '/user=admin_password=_channel=1',
    ],
    ['rtsp://admin:12/34@10.0.0.999/live'],
    ['rtsp://john.doe:12/34@cam.example/live'],
    ['admin:12/34@10.0.0.5/live'],
    ['http://shop.example:80#@other.example'],
  ]) {
    const split = splitAddress(pasted);
    assert.deepEqual(
      [split?.host, split?.path, split?.password],
      [host, path, password],
      pasted,
    );
  }
});

test('a sweep asks each other host of the subnet once, and at most a /24', () => {
  check(
    fc.nat(255),
    fc.nat(255),
    fc.integer({min: 8, max: 32}),
    (third, last, prefix) => {
      const address = `10.1.${third}.${last}`;
      const netmask = String(ipaddr.IPv4.subnetMaskFromPrefixLength(prefix));
      const cidr = `${address}/${Math.max(prefix, 24)}`;
      const notAsked = [
        address,
        ipaddr.IPv4.networkAddressFromCIDR(cidr),
        ipaddr.IPv4.broadcastAddressFromCIDR(cidr),
      ].map(String);
      const [low, high] = notAsked
        .slice(1)
        .map(end => Number(end.split('.')[3]));
      assert.deepEqual(
        neighboursOf({address, netmask}).sort(),
        Array.from(
          {length: high - low + 1},
          (_, at) => `10.1.${third}.${low + at}`,
        )
          .filter(host => !notAsked.includes(host))
          .sort(),
      );
    },
  );
  for (const address of ['203.0.113.7', '0.0.0.0', null]) {
    assert.deepEqual(neighboursOf({address, netmask: '255.255.255.0'}), []);
  }
});

test('both forms of Hanwha’s scan give the port and hardware address', () =>
  check(fc.nat(2), fc.integer({min: 1, max: 65535}), (round, port) => {
    const request = hanwhaProbe.request(round);
    assert.ok(request.subarray(1).every(byte => byte === 0));
    const reply = hanwhaScan.answer({quirks: {}}, request, {
      host: '127.0.0.1',
      port,
    });
    const {model, ...rest} = hanwhaProbe.readReply(reply);
    assert.match(model, /^[A-Z]{3}-/);
    assert.deepEqual(rest, {port, hardwareAddress: '02:00:00:00:00:06'});
  }));

test('a printer that answers WS-Discovery is no ONVIF device', () => {
  const reply =
    '<Envelope><Body><ProbeMatches><ProbeMatch><Types>wsdp:Device</Types><XAddrs>http://10.0.0.9:3911/</XAddrs></ProbeMatch></ProbeMatches></Body></Envelope>';
  assert.equal(onvifProbe.readReply(Buffer.from(reply)), null);
});

test(
  'Hermes reads and masks as Node does',
  {skip: skipWithoutHermes},
  async () =>
    assert.deepEqual(
      await runInHermes(new URL('./readersOnPhone.js', import.meta.url), {}),
      run(),
    ),
);
