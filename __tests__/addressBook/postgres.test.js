import assert from 'node:assert/strict';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {startAddressBook} from '../../services/address-book/index.js';
import {call, signUp} from '../support/bookServer.js';
import {startDvrViewer} from '../support/commandLine.js';
import {skipWithoutPostgres, startPostgres} from '../support/postgres.js';
import {until} from '../support/until.js';
import {apiContract} from './apiContract.js';
import {processContract} from './processContract.js';

describe('on PostgreSQL', {skip: skipWithoutPostgres}, () => {
  let postgres;
  before(async () => {
    postgres = await startPostgres();
  });
  after(() => postgres.close());

  describe('the API', () => apiContract(() => postgres.createDatabase()));
  describe('processes', () =>
    processContract(() => postgres.createDatabase(), {startTogether: true}));

  test('`server` keeps its accounts there when told to', async t => {
    const folder = mkdtempSync(join(tmpdir(), 'dvr-server-'));
    const database = await postgres.createDatabase();
    const server = await startDvrViewer([
      ...'server --public-host 127.0.0.1 --port 0 --no-relay'.split(' '),
      ...['--data-dir', folder, '--database', database],
    ]);
    const other = await startAddressBook({database});
    t.after(async () => {
      await Promise.all([server.stop(), other.close()]);
      rmSync(folder, {recursive: true});
    });
    const port = Number(server.line.split(':').pop());
    const {token} = await signUp(`http://127.0.0.1:${port}`);
    const reply = await call(other.url, 'GET /addressbook', {token});
    assert.equal(reply.status, 200);
  });

  test('the server outlives the loss of its connections', async t => {
    const {url, close} = await startAddressBook({
      database: await postgres.createDatabase(),
    });
    t.after(close);
    const {token} = await signUp(url);
    const {rowCount} = await postgres.query(
      "select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname like 'book%'",
    );
    assert.ok(rowCount > 0);
    await until(
      async () => (await call(url, 'GET /addressbook', {token})).status === 200,
    );
  });
});
