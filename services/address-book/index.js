// The address-book server. It keeps nothing in memory between requests, so any
// number of these can share one PostgreSQL database.
import cors from '@fastify/cors';
import Fastify from 'fastify';
import {formatHostPort} from '../../src/devices/address.js';
import {createAccounts} from './accounts.js';
import {createBooks} from './books.js';
import {openDatabase} from './database.js';
import {addRoutes} from './routes.js';

const MAX_LOGIN_BYTES = 8 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;
const CLEAN_UP_EVERY_MS = 15 * 60_000;

/** `tls` is `{cert, key}`. `isClosed` stops sign-ups. Gives `{url, server, close}`. */
export const startAddressBook = async ({
  database,
  port = 0,
  listen = '127.0.0.1',
  tls,
  behindProxy = false,
  isClosed = false,
  now = Date.now,
}) => {
  const app = Fastify({
    https: tls,
    // Only the address that the proxy itself appended; a client can forge the rest.
    trustProxy: behindProxy && ((address, hop) => hop === 0),
    bodyLimit: MAX_LOGIN_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    ajv: {customOptions: {removeAdditional: false, coerceTypes: false}},
    logger: {level: 'error', stream: process.stderr},
  });
  const db = await openDatabase(database);
  const accounts = createAccounts(db, now);
  const cleanUp = () =>
    accounts.removeExpired().catch(error => app.log.error(error.message));
  const timer = setInterval(cleanUp, CLEAN_UP_EVERY_MS);
  app.addHook('onClose', () => {
    clearInterval(timer);
    return db.destroy();
  });

  // The desktop viewer is a page on another origin. There are no cookies to abuse.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['ETag', 'Retry-After'],
  });
  addRoutes(app, {accounts, books: createBooks(db, now), isClosed});

  try {
    await cleanUp();
    await app.listen({port, host: listen});
  } catch (error) {
    await app.close();
    throw error;
  }
  const address = formatHostPort({
    host: listen,
    port: app.server.address().port,
  });
  return {
    url: `${tls ? 'https' : 'http'}://${address}`,
    server: app.server,
    close: () => app.close(),
  };
};
