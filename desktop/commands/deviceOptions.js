// The DEVICE options that commands share, and the device that they name.
import {
  parsePort,
  SCHEME_PORTS,
  splitAddress,
} from '../../src/devices/address.js';
import {describeErrors, readConnection} from '../../src/devices/rules.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {FAMILIES} from '../../src/families/index.js';

const OPTION_NAMES = {
  userId: 'user',
  serialNumber: 'serial',
  streamPort: 'stream-port',
  mainPath: 'main-path',
  subPath: 'sub-path',
};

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
    .option(
      '--accept-certificate <fingerprint>',
      'trust this certificate in place of the one seen before',
    )
    .option('--main-path <path>', 'RTSP path of the main stream')
    .option('--sub-path <path>', 'RTSP path of the sub stream')
    .option('--serial <serial>', 'connect peer-to-peer, by serial number')
    .option('--no-lan', 'with --serial, do not look on the local network')
    .option(
      '--local <address>',
      'with --serial, a local HOST[:PORT] at which you agree to log in',
    );

/** A fault that lies between options, where the rules would blame the wrong one. */
const mismatchIn = ({serial, port}, family, pasted) => {
  const {host, password} = pasted;
  if (password !== undefined) {
    return 'Leave the password out of --host: set DVR_PASSWORD';
  }
  const namesPort = pasted.port !== SCHEME_PORTS[pasted.scheme];
  if (namesPort && parsePort(pasted.port) !== parsePort(port)) {
    return `--host names port ${pasted.port}, and --port another: give one`;
  }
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

export const readDevice = options => {
  const type = options.type.trim().toLowerCase();
  const family = FAMILIES[type];
  const pasted = splitAddress(options.host ?? '') ?? {host: options.host};
  const port = options.port ?? pasted.port;
  const mismatch = mismatchIn({...options, port}, family, pasted);
  if (mismatch) {
    throw new RecorderError('badInput', mismatch);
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
    throw new RecorderError('badInput', describeErrors(shown, optionOf));
  }
  return {
    ...value,
    channelCount: options.channel ?? 1,
    trust: options.allowBasic ? {allowBasic: true} : {},
  };
};
