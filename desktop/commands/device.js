// The DEVICE options that commands share, and the connection that they name.
import {constants} from 'node:os';
import {createInterface} from 'node:readline/promises';
import {parseAddress, splitAddress} from '../../src/devices/address.js';
import {describeErrors, readConnection} from '../../src/devices/rules.js';
import {RecorderError} from '../../src/net/RecorderError.js';
import {FAMILIES} from '../../src/recorder/families/index.js';
import {createNodeEngine} from '../nodeEngine.js';
import {nodeUdp} from '../nodeUdp.js';

export const withDeviceOptions = command =>
  command
    .requiredOption('--type <type>', Object.keys(FAMILIES).join(', '))
    .requiredOption(
      '--user <id>',
      'user ID; the password comes from DVR_PASSWORD or a prompt',
    )
    .option(
      '--host <host>',
      "the recorder's address; with --serial, the rendezvous",
    )
    .option('--port <port>', "its web port; the family's own if left out")
    .option('--stream-port <port>', 'the forwarded RTSP port')
    .option('--tls', 'connect over TLS')
    .option(
      '--allow-basic',
      'agree to send the password readable on the network',
    )
    .option('--main-path <path>', 'RTSP path of the main stream')
    .option('--sub-path <path>', 'RTSP path of the sub stream')
    .option('--serial <serial>', 'connect peer-to-peer, by serial number')
    .option('--no-lan', 'with --serial, do not look on the local network')
    .option(
      '--local <address>',
      'with --serial, a local HOST[:PORT] at which you agree to log in',
    );

export const readDevice = options => {
  const type = options.type.trim().toLowerCase();
  const pasted = splitAddress(options.host ?? '') ?? {host: options.host};
  if (pasted.password !== undefined) {
    throw new RecorderError(
      'badInput',
      'Leave the password out of --host: set DVR_PASSWORD',
    );
  }
  const port = options.port ?? pasted.port;
  const usesDefaults = port === undefined && !options.serial;
  const {value, errors} = readConnection({
    ...options,
    type,
    connectionMethod: options.serial ? 'p2p' : 'ipPort',
    host: pasted.host,
    // An unknown type is one mistake, and not a missing port as well.
    port: usesDefaults ? (FAMILIES[type]?.defaultPort ?? 80) : port,
    tls:
      options.tls ||
      ['https', 'rtsps'].includes(pasted.scheme) ||
      Boolean(usesDefaults && FAMILIES[type]?.defaultTls),
    mainPath: options.mainPath ?? pasted.path,
    serialNumber: options.serial,
    userId: options.user,
  });
  if (errors) {
    throw new RecorderError('badInput', describeErrors(errors));
  }
  return {
    ...value,
    channelCount: options.channel ?? 1,
    trust: options.allowBasic ? {allowBasic: true} : {},
  };
};

export const readPassword = async (message = 'Password:') => {
  if (process.env.DVR_PASSWORD !== undefined) {
    return process.env.DVR_PASSWORD;
  }
  if (!process.stdin.isTTY) {
    throw new RecorderError('passwordNeeded', 'Set DVR_PASSWORD');
  }
  const {default: prompt} = await import('@inquirer/password');
  return prompt({message}, {output: process.stderr});
};

const readLocalAddress = ({local, lan, serial}) => {
  const address = local === undefined ? undefined : parseAddress(local);
  if (local !== undefined && !(address && lan && serial)) {
    throw new RecorderError(
      'badInput',
      '--local takes HOST or HOST:PORT, with --serial and without --no-lan',
    );
  }
  return address;
};

const agreesTo = async found => {
  const terminal = createInterface(process.stdin, process.stderr);
  const answer = await terminal
    .question(`${found} Send it the password? [y/N] `)
    .finally(() => terminal.close());
  return /^y(es)?$/i.test(answer.trim());
};

/** Runs `connect(request)`, and again if the user confirms a recorder found locally. */
export const connectAsking = async (connect, options, password) => {
  try {
    return await connect({password, localAddress: readLocalAddress(options)});
  } catch (error) {
    const canAsk = error.code === 'confirmNeeded' && process.stdin.isTTY;
    if (!(canAsk && (await agreesTo(error.message)))) {
      throw error;
    }
    return connect({password, accept: error.code});
  }
};

/** Connects, gives `work` the client and the recorder's facts, and logs out whatever happens. */
export const withRecorder = async (options, work, engineOptions) => {
  const device = readDevice(options);
  const password = await readPassword();
  const client = createNodeEngine({
    udp: options.lan ? nodeUdp : null,
    ...engineOptions,
  }).createClient(device);
  // An interrupted command still gives the recorder its slots back.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    const status = 128 + constants.signals[signal];
    process.once(signal, () => client.close().then(() => process.exit(status)));
  }
  try {
    return await work(
      client,
      await connectAsking(client.connect, options, password),
    );
  } finally {
    await client.close();
  }
};
