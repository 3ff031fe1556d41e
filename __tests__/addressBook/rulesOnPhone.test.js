import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ipEntry, p2pEntry} from '../support/bookEntries.js';
import {runInHermes, skipWithoutHermes} from '../support/hermes.js';
import {run} from './rulesOnPhone.js';

test(
  'a book is merged, filtered and encoded in Hermes as in Node',
  {skip: skipWithoutHermes},
  async () => {
    const input = {
      entries: [
        ipEntry('차고'.normalize('NFD'), {host: '2001:DB8:0::1'}),
        ipEntry('ガレージ', {host: 'Garage.Example', groupName: '店'}),
        p2pEntry('Shop 🎥', '4L0123ABCDE'),
        ipEntry('Broken', {port: 70000}),
      ],
      query: '착',
      server: 'https://Book.Example:8443/',
    };
    const entry = new URL('rulesOnPhone.js', import.meta.url);
    const inHermes = await runInHermes(entry, input);
    assert.deepEqual(inHermes, JSON.parse(JSON.stringify(run(input))));
    assert.equal(inHermes.entries.length, 3);
    assert.deepEqual(inHermes.found, ['차고']);
  },
);
