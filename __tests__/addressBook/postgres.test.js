import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {startAddressBook} from '../../services/address-book/index.js';
import {call, signUp} from '../support/bookServer.js';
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
