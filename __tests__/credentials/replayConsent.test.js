// No address here is dialled.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {checkReplayConsent} from '../../src/credentials/replayConsent.js';
import {BY_SERIAL, SHOP} from '../support/sampleDevices.js';

const check = (host, trust = {}) =>
  checkReplayConsent({device: {...SHOP, host}, trust});

test('a login that can be replayed goes outside the local network once agreed', () => {
  for (const host of [
    'shop.example',
    'local.example',
    '203.0.113.5',
    '172.32.0.1',
    '2001:db8::5',
    '::ffff:203.0.113.5',
  ]) {
    assert.throws(() => check(host), {
      code: 'consentNeeded',
      details: {reason: 'replay'},
    });
    check(host, {allowBasic: true});
  }
});

test('inside it, or by serial number, nothing is asked', () => {
  for (const host of [
    ...['127.0.0.1', '10.0.0.5', '172.16.0.1', '192.168.1.64', '169.254.0.9'],
    ...['::1', 'fd00::5', 'fe80::5', 'dvr', 'dvr.local', 'dvr.home.arpa'],
  ]) {
    assert.doesNotThrow(() => check(host), host);
  }
  assert.doesNotThrow(() => checkReplayConsent({device: BY_SERIAL, trust: {}}));
});
