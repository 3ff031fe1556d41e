import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {
  copyFileSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import {Agent} from 'node:https';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, describe, test} from 'node:test';
import {DatabaseSync} from '@photostructure/sqlite';
import axios from 'axios';
import {addressBookClient} from '../../src/addressBook/client.js';
import {manyEntries} from '../support/bookEntries.js';
import {
  call,
  PASSWORD,
  signUp,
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
      code: 'untrustedCertificate',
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

test('after a write lock outlasts an upload, later ones are committed, and a stop leaves one whole file', async t => {
  const [database, copy] = [newFile(), newFile()];
  const {url, stop} = await spawnBookServer('--database', database);
  t.after(() => stop());
  const {token} = await signUp(url);
  const upload = async count =>
    (
      await call(url, 'PUT /addressbook', {
        token,
        body: {entries: manyEntries(count)},
      })
    ).status;
  const entriesIn = opened =>
    JSON.parse(opened.prepare('SELECT json FROM books').get().json).entries;

  const other = new DatabaseSync(database);
  other.exec('BEGIN IMMEDIATE');
  assert.equal(await upload(5), 500);
  other.exec('COMMIT');
  assert.equal(await upload(30), 200);
  assert.equal(entriesIn(other).length, 30);

  await stop('SIGTERM');
  copyFileSync(database, copy);
  assert.equal(entriesIn(new DatabaseSync(copy)).length, 30);
});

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
