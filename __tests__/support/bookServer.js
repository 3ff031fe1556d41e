// Runs and calls the address-book server, for tests and benchmarks.
import {execFile} from 'node:child_process';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {startDvrViewer} from './commandLine.js';

export const PASSWORD = 'correct horse';

/** `dvr-viewer address-book` in a process of its own. Gives `{url, stop(signal)}`. */
export const spawnBookServer = async (...args) => {
  const {line, stop} = await startDvrViewer([
    'address-book',
    '--port',
    0,
    ...args,
  ]);
  return {url: line.split(' ').pop(), stop};
};

/** `call(url, 'PUT /addressbook', {token, body, headers})`. A string body goes as it is. */
export const call = async (url, route, {token, body, headers} = {}) => {
  const [method, path] = route.split(' ');
  const reply = await fetch(url + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && {Authorization: `Bearer ${token}`}),
      ...headers,
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  const text = await reply.text();
  return {
    status: reply.status,
    headers: reply.headers,
    etag: reply.headers.get('ETag'),
    body: text && JSON.parse(text),
  };
};

let accountCount = 0;

/** A new account: `{email, token, uid}`. */
export const signUp = async url => {
  const email = `owner${++accountCount}@example.com`;
  const {body} = await call(url, 'POST /auth/signup', {
    body: {email, password: PASSWORD},
  });
  return {email, ...body};
};

/** Writes a self-signed certificate for an address, and gives the paths `{cert, key}`. */
export const writeCertificate = async (folder, address = '127.0.0.1') => {
  const [cert, key] = ['cert.pem', 'key.pem'].map(name => join(folder, name));
  await promisify(execFile)('openssl', [
    ...[
      'req',
      '-x509',
      '-newkey',
      'ec',
      '-pkeyopt',
      'ec_paramgen_curve:P-256',
      '-nodes',
    ],
    ...['-subj', '/CN=address-book', '-addext', `subjectAltName=IP:${address}`],
    ...['-out', cert, '-keyout', key],
  ]);
  return {cert, key};
};
