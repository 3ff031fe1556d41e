// From a command's DEVICE options to a recorder that a link can enrol.
import {nodeSockets} from '../../node/sockets.js';
import {nodeUdp} from '../../node/udp.js';
import {checkEnrolment} from '../../services/link/enrol.js';
import {emptyPassword} from '../../services/link/passwordChange.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {systemTimers as timers} from '../../src/core/timers.js';
import {FAMILIES} from '../../src/families/index.js';
import {createBareRecorder} from '../../src/p2p/bareRecorder.js';
import {findRecorders} from '../../src/p2p/findWay.js';
import {pinningSockets} from '../knownRecorders.js';
import {connectAsking} from './connect.js';
import {readDevice} from './deviceOptions.js';
import {printProgress} from './output.js';
import {printQrCode} from './qr.js';
import {readPassword} from './secrets.js';

/** The confirmed local address of a recorder that was named by its serial number. */
const locate = async (device, options) => {
  const family = FAMILIES[device.type];
  const openAt = address => ({address});
  const bare = createBareRecorder({
    device,
    family,
    sockets: nodeSockets,
    openAt,
  });
  const seen = await findRecorders({
    udp: options.lan ? nodeUdp : null,
    timers,
    probe: family.probe,
    serial: device.serialNumber,
  });
  const choose = answer => {
    const request = {...answer, trust: {}};
    bare.hear(request);
    return request.trust.localAddress
      ? bare.open(request.trust)
      : bare.fallBack(request, seen);
  };
  return (await connectAsking(choose, options)).address;
};

/** Asks for the password, and checks it. Gives what `enrol` takes. */
export const checkRecorder = async options => {
  const device = readDevice(options);
  if (!FAMILIES[device.type].p2p) {
    throw new RecorderError('badInput', `${device.type} has no peer-to-peer`);
  }
  const password = await readPassword();
  if (password === '') {
    throw emptyPassword();
  }
  const bySerial = device.connectionMethod === 'p2p';
  const checked = await checkEnrolment({
    device: {
      ...device,
      ...(bySerial && (await locate(device, options))),
      connectionMethod: 'ipPort',
    },
    password,
    trace: options.trace,
    label: options.label ?? device.serialNumber,
    sockets: pinningSockets(device, options.acceptCertificate),
  });
  return {
    ...checked,
    name: options.name,
    server: bySerial && device.host ? device : null,
  };
};

/** Stores it, and prints the code for a phone. */
export const enrol = (store, {recorder, login, name, server}) => {
  store.enrol(recorder, login);
  const {host, port, serverKey} = server ?? store.rendezvous.read() ?? {};
  printProgress(`Enrolled ${recorder.model} as ${recorder.serial}.`);
  if (!host) {
    printProgress(
      'This code works on the local network only. For one that names a server, run "link setup", or start "link run --rendezvous" first.',
    );
  }
  return printQrCode({
    type: recorder.type,
    connectionMethod: 'p2p',
    ...{host, port, serverKey},
    serialNumber: recorder.serial,
    userId: login.userId,
    name,
  });
};
