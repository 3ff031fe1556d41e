// simulate: a recorder on this machine, to try the app or a script against.
import {Option} from 'commander';
import {formatHostPort, isLoopback} from '../../src/net/hosts.js';
import {FAMILIES} from '../../src/families/index.js';
import {countUpTo, listenAddress, listenPort} from './optionValues.js';
import {serveUntilStopped} from './output.js';
import {readPassword} from './secrets.js';

const MAX_SIMULATED_CHANNELS = 128;

const simulate = async options => {
  const {startSimulator} = await import('../../simulator/index.js');
  const password = await readPassword('Password for the simulator:');
  const {port, streamPort, close} = await startSimulator({
    ...options,
    password,
    discovery: !isLoopback(options.listen),
  });
  const streams =
    streamPort && streamPort !== port ? `, stream port ${streamPort}` : '';
  serveUntilStopped(
    `Simulated ${options.type} recorder listening on ${formatHostPort({host: options.listen, port})}${streams}`,
    close,
  );
};

export const addSimulateCommand = program =>
  program
    .command('simulate')
    .description('run a simulated recorder; its password is DVR_PASSWORD')
    .addOption(
      new Option('--type <type>')
        .choices(Object.keys(FAMILIES))
        .makeOptionMandatory(),
    )
    .requiredOption('--port <port>', 'its web port', listenPort)
    .option(
      '--stream-port <port>',
      'its RTSP port; any free one if left out',
      listenPort,
    )
    .option(
      '--listen <address>',
      'the address to listen on',
      listenAddress,
      '127.0.0.1',
    )
    .option(
      '--tls',
      'serve the web port over TLS, with a self-signed certificate',
    )
    .option(
      '--channels <count>',
      'how many cameras',
      countUpTo(MAX_SIMULATED_CHANNELS),
      16,
    )
    .option('--serial <serial>', 'its serial number')
    .option('--user <id>', 'its user ID', 'admin')
    .action(simulate);
