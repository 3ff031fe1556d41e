// rendezvous: where phones meet site links.
import {openDataFolder} from '../../services/dataFolder.js';
import {openClaims} from '../../services/rendezvous/claims.js';
import {formatHostPort} from '../../src/net/hosts.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {serialNumber, turnUrl} from './optionValues.js';
import {printJson, printProgress, serveUntilStopped} from './output.js';
import {readSecret} from './secrets.js';
import {
  readDataDir,
  readServerOptions,
  withServerOptions,
} from './serverOptions.js';

const DATA_DIR_OPTION = [
  '--data-dir <folder>',
  'where it remembers which link holds each serial number',
];

const serve = async ({dataDir, turn, ...options}) => {
  const settings = {
    ...readServerOptions(options),
    token: readSecret('DVR_RENDEZVOUS_TOKEN'),
    turn: turn && {url: turn, secret: readSecret('DVR_TURN_SECRET')},
  };
  if (!dataDir) {
    printProgress('No --data-dir: serial numbers are held for this run only.');
  }
  if (!turn) {
    printProgress('No --turn: phones and links behind NAT will not connect.');
  }
  const {startRendezvous} = await import('../../services/rendezvous/index.js');
  const {port, close} = await startRendezvous({
    ...settings,
    dataDir,
    log: printProgress,
  });
  const address = formatHostPort({host: settings.listen, port});
  serveUntilStopped(`Rendezvous listening on ${address}`, close);
};

const free = async (serial, options, command) => {
  if (!openClaims(openDataFolder(readDataDir(command))).free(serial)) {
    throw new RecorderError('badInput', `No link holds ${serial}`);
  }
  printJson({serialNumber: serial});
};

export const addRendezvousCommands = program =>
  withServerOptions(program.command('rendezvous'))
    .description('run a rendezvous; links need its DVR_RENDEZVOUS_TOKEN')
    .option(...DATA_DIR_OPTION)
    .option(
      '--turn <url>',
      'coturn, as turn:HOST:3478; its secret is DVR_TURN_SECRET',
      turnUrl,
    )
    .action(serve)
    .command('free')
    .description('let another link take a serial number')
    .argument('<serial>', 'its serial number', serialNumber)
    .option(...DATA_DIR_OPTION)
    .action(free);
