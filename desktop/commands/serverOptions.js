// The options that say where and how one of our servers listens.
import {readFileSync} from 'node:fs';
import {createSecureContext} from 'node:tls';
import {isLoopback} from '../../src/devices/address.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {listenAddress, listenPort} from './optionValues.js';

// --port is checked below: a required option would be demanded of subcommands too.
export const withServerOptions = (command, defaultPort) =>
  command
    .option(
      '--port <port>',
      `the port to listen on${defaultPort ? '' : ' (required)'}`,
      listenPort,
      defaultPort,
    )
    .option(
      '--listen <address>',
      'the address to listen on',
      listenAddress,
      '127.0.0.1',
    )
    .option('--cert <file>', 'the TLS certificate chain, as PEM')
    .option('--key <file>', 'its private key, as PEM')
    .option(
      '--behind-proxy',
      'one proxy in front does the TLS, and sets X-Forwarded-For',
    );

/** `--data-dir`, which may stand before or after a subcommand. */
export const readDataDir = command => {
  const {dataDir} = command.optsWithGlobals();
  if (!dataDir) {
    throw new RecorderError('badInput', 'Give --data-dir');
  }
  return dataDir;
};

/** `{cert, key}` as read from their files, if given. */
export const readCertificate = ({cert, key}) => {
  if (Boolean(cert) !== Boolean(key)) {
    throw new RecorderError('badInput', 'Give --cert and --key together');
  }
  if (!cert) {
    return undefined;
  }
  const tls = {cert: readFileSync(cert), key: readFileSync(key)};
  try {
    createSecureContext(tls);
  } catch (error) {
    throw new RecorderError(
      'badInput',
      `--cert and --key must be a PEM certificate and its private key: ${error.reason ?? error.message}`,
    );
  }
  return tls;
};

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
  const tls = readCertificate({cert, key});
  if (!tls && !behindProxy && !isLoopback(listen)) {
    throw new RecorderError(
      'badInput',
      `Listening on ${listen} needs TLS: give --cert and --key, or --behind-proxy`,
    );
  }
  return {port, listen, tls, behindProxy};
};
