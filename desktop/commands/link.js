// link: the program at the site that makes its recorders reachable by serial number.
import {RecorderError} from '../../src/core/RecorderError.js';
import {createBareRecorder} from '../../src/p2p/bareRecorder.js';
import {findRecorders} from '../../src/p2p/findWay.js';
import {FAMILIES} from '../../src/families/index.js';
import {openLinkStore} from '../../services/link/store.js';
import {nodeSockets} from '../../node/sockets.js';
import {nodeUdp} from '../../node/udp.js';
import {pinningSockets} from '../knownRecorders.js';
import {connectAsking} from './connect.js';
import {readDevice, withDeviceOptions} from './deviceOptions.js';
import {hostAndPort, serialNumber} from './optionValues.js';
import {printJson, printProgress, serveUntilStopped} from './output.js';
import {NAME_OPTION, printQrCode} from './qr.js';
import {readPassword, readSecret} from './secrets.js';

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

const add = async options => {
  const device = readDevice(options);
  if (!FAMILIES[device.type].p2p) {
    throw new RecorderError('badInput', `${device.type} has no peer-to-peer`);
  }
  const password = await readPassword();
  if (password === '') {
    throw new RecorderError(
      'badInput',
      'Anyone with the serial number could get in: give the recorder a password first',
    );
  }
  const bySerial = device.connectionMethod === 'p2p';
  const {checkEnrolment} = await import('../../services/link/enrol.js');
  const {recorder, login} = await checkEnrolment({
    device: {
      ...device,
      ...(bySerial && (await locate(device, options))),
      connectionMethod: 'ipPort',
    },
    password,
    label: options.label ?? device.serialNumber,
    sockets: pinningSockets(device, options.acceptCertificate),
  });
  const store = openLinkStore(options.dataDir);
  store.enrol(recorder, login);

  const {host, port} =
    bySerial && device.host ? device : (store.rendezvous.read() ?? {});
  printProgress(`Enrolled ${recorder.model} as ${recorder.serial}.`);
  if (!host) {
    printProgress(
      'This code works on the local network only. For one that names a rendezvous, start "link run --rendezvous" first, or use "dvr-viewer qr".',
    );
  }
  await printQrCode({
    type: device.type,
    connectionMethod: 'p2p',
    host,
    port,
    serialNumber: recorder.serial,
    userId: device.userId,
    name: options.name,
  });
};

const list = ({dataDir}) =>
  printJson(
    openLinkStore(dataDir)
      .recorders.read()
      .map(({serial, type, model, host, port, streamPort, tls, logins}) => ({
        serialNumber: serial,
        ...{type, model, host, port, streamPort, tls},
        userIds: logins.map(({userId}) => userId),
      })),
  );

const remove = (serial, {dataDir}) => {
  if (!openLinkStore(dataDir).remove(serial)) {
    throw new RecorderError('badInput', `${serial} is not enrolled`);
  }
  printJson({serialNumber: serial});
};

const run = async ({dataDir, rendezvous, lan}) => {
  if (!rendezvous && !lan) {
    throw new RecorderError('badInput', 'With --no-lan, give --rendezvous');
  }
  const {startLink} = await import('../../services/link/index.js');
  const {close} = await startLink({
    dataDir,
    rendezvous,
    token: rendezvous && readSecret('DVR_RENDEZVOUS_TOKEN'),
    udp: lan ? nodeUdp : null,
    log: printProgress,
  });
  serveUntilStopped('Link ready', close);
};

export const addLinkCommands = program => {
  const link = program
    .command('link')
    .description('make the recorders at this site reachable by serial number');
  const command = (name, description) =>
    link
      .command(name)
      .description(description)
      .requiredOption('--data-dir <folder>', 'the link’s private folder');

  withDeviceOptions(
    command('add', 'check a login, enrol it, and print its QR code'),
  )
    .option('--label <serial>', 'the serial number on its label', serialNumber)
    .option(...NAME_OPTION)
    .action(add);
  command('list', 'list the enrolled recorders').action(list);
  command('remove', 'drop a recorder, and disconnect its phones')
    .argument('<serial>', 'its serial number', serialNumber)
    .action(remove);
  command('run', 'serve the enrolled recorders')
    .option(
      '--rendezvous <host:port>',
      'register there, with DVR_RENDEZVOUS_TOKEN',
      hostAndPort,
    )
    .option('--no-lan', 'take no calls from the local network')
    .action(run);
};
