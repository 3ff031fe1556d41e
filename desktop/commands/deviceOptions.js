// The DEVICE options that commands share, and the device that they name.
import {
  parseHost,
  parsePort,
  SCHEME_PORTS,
  splitAddress,
} from '../../src/devices/address.js';
import {describeErrors, readConnection} from '../../src/devices/rules.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {FAMILIES} from '../../src/families/index.js';
import {withTraceOption} from './traceFile.js';

const OPTION_NAMES = {
  userId: 'user',
  serialNumber: 'serial',
  streamPort: 'stream-port',
  mainPath: 'main-path',
  subPath: 'sub-path',
  serverKey: 'server-key',
};

export const withDeviceOptions = command =>
  withTraceOption(command)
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
    .option(
      '--accept-certificate <fingerprint>',
      'trust this certificate in place of the one seen before',
    )
    .option('--main-path <path>', 'RTSP path of the main stream')
    .option('--sub-path <path>', 'RTSP path of the sub stream')
    .option('--serial <serial>', 'connect peer-to-peer, by serial number')
    .option(
      '--server-key <fingerprint>',
      'with --serial, the key of a server that has no certificate',
    )
    .option('--no-lan', 'with --serial, do not look on the local network')
    .option(
      '--local <address>',
      'with --serial, a local HOST[:PORT] at which you agree to log in',
    );

const badInput = message => new RecorderError('badInput', message);

/** The parts of --host, which may be a URL, with --port among them. */
const splitHostOption = options => {
  const pasted = splitAddress(options.host ?? '') ?? {host: options.host};
  const port = options.port ?? pasted.port;
  if (pasted.password !== undefined || /:.*@/.test(pasted.host)) {
    throw badInput('Leave the password out of --host: set DVR_PASSWORD');
  }
  const namesPort = pasted.port !== SCHEME_PORTS[pasted.scheme];
  if (namesPort && parsePort(pasted.port) !== parsePort(port)) {
    throw badInput(
      `--host names port ${pasted.port}, and --port another: give one`,
    );
  }
  return {...pasted, port};
};

/** A fault that lies between options, where the rules would blame the wrong one. */
const mismatchIn = ({serial}, family, {host, port}) => {
  if (!serial) {
    return host ? null : 'Give --host, or --serial';
  }
  if (family && !family.p2p) {
    return 'This type has no peer-to-peer: give --host in place of --serial';
  }
  return Boolean(host) === Boolean(port)
    ? null
    : 'With --serial, --host and --port name the rendezvous: give both or neither';
};

const optionOf = field => `--${OPTION_NAMES[field] ?? field}`;

/** `{host, port?}` from --host and --port alone. */
export const readAddress = options => {
  const typed = splitHostOption(options);
  const address = {
    host: parseHost(typed.host),
    port: typed.port === undefined ? undefined : parsePort(typed.port),
  };
  const field = Object.keys(address).find(name => address[name] === null);
  if (field) {
    throw badInput(describeErrors({[field]: field}, optionOf));
  }
  return address;
};

export const readDevice = options => {
  const type = options.type.trim().toLowerCase();
  const family = FAMILIES[type];
  const pasted = splitHostOption(options);
  const {port} = pasted;
  const mismatch = mismatchIn(options, family, pasted);
  if (mismatch) {
    throw badInput(mismatch);
  }
  const usesDefaults = port === undefined && !options.serial;
  const {value, errors} = readConnection({
    ...options,
    type,
    connectionMethod: options.serial ? 'p2p' : 'ipPort',
    host: pasted.host,
    port: usesDefaults ? family?.defaultPort : port,
    tls:
      options.tls ||
      ['https', 'rtsps'].includes(pasted.scheme) ||
      Boolean(usesDefaults && family?.defaultTls),
    mainPath: options.mainPath ?? pasted.path,
    serialNumber: options.serial,
    userId: options.user,
  });
  if (errors) {
    // The other rules depend on the type.
    const shown = errors.type ? {type: errors.type} : errors;
    throw badInput(describeErrors(shown, optionOf));
  }
  return {
    ...value,
    channelCount: options.channel ?? 1,
    trust: options.allowBasic ? {allowBasic: true} : {},
  };
};
