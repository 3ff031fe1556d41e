// The options that say where and how one of our servers listens.
import {readFileSync} from 'node:fs';
import {isLoopback} from '../../src/devices/address.js';
import {RecorderError} from '../../src/net/RecorderError.js';
import {listenPort} from './optionValues.js';

// --port is checked below: a required option would be demanded of subcommands too.
export const withServerOptions = command =>
  command
    .option('--port <port>', 'the port to listen on (required)', listenPort)
    .option('--listen <address>', 'the address to listen on', '127.0.0.1')
    .option('--cert <file>', 'the TLS certificate chain, as PEM')
    .option('--key <file>', 'its private key, as PEM')
    .option(
      '--behind-proxy',
      'one proxy in front does the TLS, and sets X-Forwarded-For',
    );

/** Gives `{port, listen, tls, behindProxy}`, where `tls` is `{cert, key}` if given. */
export const readServerOptions = ({
  port,
  listen,
  cert,
  key,
  behindProxy = false,
}) => {
  if (port === undefined) {
    throw new RecorderError('badInput', 'Give --port');
  }
  if (Boolean(cert) !== Boolean(key)) {
    throw new RecorderError('badInput', 'Give --cert and --key together');
  }
  if (!cert && !behindProxy && !isLoopback(listen)) {
    throw new RecorderError(
      'badInput',
      `Listening on ${listen} needs TLS: give --cert and --key, or --behind-proxy`,
    );
  }
  const tls = cert && {cert: readFileSync(cert), key: readFileSync(key)};
  return {port, listen, tls, behindProxy};
};

/** Secrets come from the environment, where other users cannot list them. */
export const readSecret = name => {
  if (!process.env[name]) {
    throw new RecorderError('badInput', `Set ${name}`);
  }
  return process.env[name];
};
