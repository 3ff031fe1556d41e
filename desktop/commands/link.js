// link: the program at the site that makes its recorders reachable by serial number.
import {nodeUdp} from '../../node/udp.js';
import {forgetPhone, listPhones} from '../../services/link/phones.js';
import {openLinkStore} from '../../services/link/store.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {withDeviceOptions} from './deviceOptions.js';
import {checkRecorder, enrol} from './enrolment.js';
import {setUp} from './linkSetup.js';
import {hostAndPort, serialNumber} from './optionValues.js';
import {printJson, printProgress, serveUntilStopped} from './output.js';
import {NAME_OPTION} from './qr.js';
import {readSecret} from './secrets.js';

const add = async options =>
  enrol(openLinkStore(options.dataDir), await checkRecorder(options));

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

const phones = ({dataDir}) => printJson(listPhones(openLinkStore(dataDir)));

const forget = (typed, {dataDir}) => {
  const id = typed.normalize('NFKC').trim().toLowerCase();
  if (!forgetPhone(openLinkStore(dataDir), id)) {
    throw new RecorderError(
      'badInput',
      'No paired phone has that ID: see "link phones"',
    );
  }
  printProgress('It can pair again until the recorder’s password is changed.');
  printJson({id});
};

const run = async ({dataDir, rendezvous, lan}) => {
  if (!rendezvous && !lan && !openLinkStore(dataDir).membership.read()) {
    throw new RecorderError(
      'badInput',
      'With --no-lan, run "link setup" first, or give --rendezvous',
    );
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

  const enrolling = (...named) =>
    withDeviceOptions(command(...named))
      .option(
        '--label <serial>',
        'the serial number on its label',
        serialNumber,
      )
      .option(...NAME_OPTION);

  enrolling(
    'setup',
    'join a server by DVR_INVITATION, and enrol the recorders nearby or the one named',
  )
    .option('--install-service', 'run the link under systemd without asking')
    .action(setUp)
    .options.filter(({long}) => long !== '--data-dir')
    .forEach(option => option.makeOptionMandatory(false));
  enrolling('add', 'check a login, enrol it, and print its QR code').action(
    add,
  );
  command('list', 'list the enrolled recorders').action(list);
  command('remove', 'drop a recorder, and disconnect its phones')
    .argument('<serial>', 'its serial number', serialNumber)
    .action(remove);
  command('phones', 'list the paired phones').action(phones);
  command('forget', 'disconnect a phone, and end its pairing')
    .argument('<id>', 'its ID in "link phones"')
    .action(forget);
  command('run', 'serve the enrolled recorders')
    .option(
      '--rendezvous <host:port>',
      'register there with DVR_RENDEZVOUS_TOKEN, and not at the server joined',
      hostAndPort,
    )
    .option('--no-lan', 'take no calls from the local network')
    .action(run);
};
