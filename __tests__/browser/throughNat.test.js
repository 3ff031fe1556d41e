// The whole way, between two NATs: address book, password, live video, playback.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {skipWithoutBrowser} from '../support/browser.js';
import {createNamespaces} from '../support/namespaces.js';
import {buildNatBed, skipWithoutNat} from '../support/natBed.js';

const skip = skipWithoutNat || skipWithoutBrowser;
const PHONE = fileURLToPath(
  new URL('../support/phoneBehindNat.js', import.meta.url),
);

for (const [network, nat, type, route] of [
  ['NATs that keep ports', 'plain', 'hikvision', 'Direct connection'],
  ['NATs that pick ports at random', 'random', 'dahua', 'Through a relay'],
  ['a network that blocks UDP', 'noUdp', 'xiongmai', 'Through a relay'],
]) {
  test(`a downloaded entry plays behind ${network}`, {skip}, async t => {
    const namespaces = createNamespaces();
    t.after(namespaces.close);
    const bed = await buildNatBed(namespaces, nat);
    const link = await bed.startLink();
    const code = await bed.addRecorder(type);
    await link.until(new RegExp(`Registered.*${code.serialNumber}`));

    const {json} = await bed.phone.node([PHONE, JSON.stringify(code)], bed.env);
    assert.deepEqual(json.errors, []);
    assert.deepEqual(json.live.channels, [1, 2, 3, 4]);
    assert.deepEqual(json.playback.channels, [1, 2, 3, 4]);
    assert.ok(json.live.text.includes(route), json.live.text);
  });
}
