import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {mkdtempSync, readFileSync, rmSync, statSync} from 'node:fs';
import {Agent} from 'node:https';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, describe, test} from 'node:test';
import axios from 'axios';
import {addressBookClient} from '../../src/addressBook/client.js';
import {
  PASSWORD,
  spawnBookServer,
  writeCertificate,
} from '../support/bookServer.js';
import {BIN, dvrViewer} from '../support/commandLine.js';
import {skipWithout} from '../support/needs.js';
import {apiContract} from './apiContract.js';
import {processContract} from './processContract.js';

const folder = mkdtempSync(join(tmpdir(), 'address-book-'));
const newFile = () => join(folder, `${randomUUID()}.db`);
after(() => rmSync(folder, {recursive: true}));

describe('the API on SQLite', () => apiContract(newFile));
describe('processes on SQLite', () =>
  processContract(newFile, {startTogether: false}));

test(
  'it serves HTTPS from certificate files, which the client checks',
  {skip: skipWithout('openssl')},
  async t => {
    const {cert, key} = await writeCertificate(folder);
    const database = newFile();
    const {url, stop} = await spawnBookServer(
      '--database',
      database,
      '--cert',
      cert,
      '--key',
      key,
    );
    t.after(() => stop());
    const login = {email: 'owner@example.com', password: PASSWORD};
    await assert.rejects(addressBookClient.signUp(url, login), {
      code: 'unreachable',
    });
    const httpsAgent = new Agent({ca: readFileSync(cert)});
    assert.equal(
      (await axios.post(`${url}/auth/signup`, login, {httpsAgent})).status,
      201,
    );
    assert.equal(statSync(database).mode & 0o777, 0o600);
    assert.deepEqual(await stop(), [0, null]);
  },
);

test('the command says what is wrong with its options', async () => {
  for (const [args, message] of [
    [[], /Give --port/],
    [['--port', '0', '--listen', '0.0.0.0'], /needs TLS/],
    [['--port', '0', '--cert', 'cert.pem'], /together/],
    [['--port', '0', '--listen', '127.0.0.1:80'], /with no port/],
    [['--port', '0', '--cert', BIN, '--key', BIN], /must be a PEM certificate/],
    [
      ['--port', '0', '--database', 'mysql://a:secret@127.0.0.1'],
      /: it must be a file or a postgres:\/\/ URL$/,
    ],
    [['--port', '0', '--database', 'no/such/folder.db'], /no such file/],
    [
      ['reset-password', 'owner@example.com', '--database', newFile()],
      /no database at/,
    ],
  ]) {
    const {status, json} = await dvrViewer(['address-book', ...args]);
    assert.deepEqual([status, json.error], [1, 'badInput']);
    assert.match(json.message, message);
  }
});
