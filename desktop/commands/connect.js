// A command's connection to its recorder, and the question that may come first.
import {constants} from 'node:os';
import {parseAddress} from '../../src/devices/address.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {pinningSockets} from '../knownRecorders.js';
import {createNodeEngine} from '../nodeEngine.js';
import {nodeUdp} from '../../node/udp.js';
import {readDevice} from './deviceOptions.js';
import {askYesOrNo} from './questions.js';
import {readPassword} from './secrets.js';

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

const agreesTo = found => askYesOrNo(`${found} Send it the password?`);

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
    sockets: pinningSockets(device, options.acceptCertificate),
    udp: options.lan ? nodeUdp : null,
    ...engineOptions,
  }).createClient(device, options.trace);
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
