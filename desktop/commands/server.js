// server: the rendezvous, the address book and the relay, and the sites that use them.
import {statSync} from 'node:fs';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {INVITATION_DAYS} from '../../services/rendezvous/sites.js';
import {openServerFolder} from '../../services/server/operator.js';
import {requireCoturn} from '../../services/server/relay.js';
import {installService, requireServiceSupport} from '../../services/systemd.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {formatHostPort, isLoopback} from '../../src/net/hosts.js';
import {hostMaybeWithPort, siteName} from './optionValues.js';
import {printJson, printProgress, serveUntilStopped} from './output.js';
import {
  readCertificate,
  readDataDir,
  withServerOptions,
} from './serverOptions.js';

const DEFAULT_PORT = 8443;
const SERVICE = 'dvr-server';
const SERVICE_START_MS = 60_000;
const DATA_DIR_OPTION = [
  '--data-dir <folder>',
  'the server’s private folder (required)',
];

const explainKey = ({serverKey}) =>
  serverKey &&
  printProgress(
    `Sites and phones know this server by its own key: ${serverKey}\nThe address book is off: phones sign in only over HTTPS with a certificate that they trust. Give --cert and --key to turn it on.`,
  );

const serviceArguments = ({
  publicHost,
  port,
  listen,
  database,
  ...switches
}) => [
  ...['server', '--port', port, '--listen', listen, '--public-host'],
  publicHost.port ? formatHostPort(publicHost) : publicHost.host,
  ...(database ? ['--database', database] : []),
  ...(switches.behindProxy ? ['--behind-proxy'] : []),
  ...(switches.relay ? [] : ['--no-relay']),
  ...(switches.closed ? ['--closed'] : []),
];

const install = async options => {
  const {dataDir, cert, key} = options;
  const lastStart = () =>
    statSync(join(dataDir, 'address.json'), {throwIfNoEntry: false})?.mtimeMs;
  requireServiceSupport(dataDir);
  if (options.relay) {
    requireCoturn();
  }
  const [before, deadline] = [lastStart(), Date.now() + SERVICE_START_MS];
  installService({
    name: SERVICE,
    description: 'server',
    args: serviceArguments(options),
    dataDir,
    files: cert && {cert, key},
    settings: [
      'EnvironmentFile=-/etc/dvr-viewer/server.env',
      'AmbientCapabilities=CAP_NET_BIND_SERVICE',
    ],
  });
  while (lastStart() === before) {
    if (Date.now() > deadline) {
      throw new RecorderError(
        'badInput',
        `The service has not started: see "journalctl -u ${SERVICE}"`,
      );
    }
    await sleep(100);
  }
  explainKey(openServerFolder(dataDir).address);
  printJson({service: SERVICE});
};

const serve = async (options, command) => {
  const {publicHost, listen, behindProxy} = options;
  const dataDir = readDataDir(command);
  const tls = readCertificate(options);
  if (!publicHost) {
    throw new RecorderError(
      'badInput',
      'Give --public-host: the address by which sites and phones reach this machine',
    );
  }
  if (isLoopback(listen) && !isLoopback(publicHost.host) && !behindProxy) {
    printProgress('Only this machine can connect: add --listen 0.0.0.0.');
  }
  if (options.installService) {
    return install(options);
  }
  const {startServer} = await import('../../services/server/index.js');
  const {port, address, close} = await startServer({
    ...{dataDir, listen, tls, behindProxy},
    port: options.port,
    publicHost: publicHost.host,
    publicPort: publicHost.port,
    database: options.database,
    hasRelay: options.relay,
    isClosed: options.closed,
    token: process.env.DVR_RENDEZVOUS_TOKEN,
    log: printProgress,
  });
  explainKey(address);
  return serveUntilStopped(
    `Server listening on ${formatHostPort({host: listen, port})}`,
    close,
  );
};

const invite = (name, options, command) => {
  const server = openServerFolder(readDataDir(command));
  printProgress(
    `Give this to "dvr-viewer link setup" at the site. It works once, within ${INVITATION_DAYS} days.`,
  );
  if (server.hasJoined(name)) {
    printProgress(
      `"${name}" has a link already, which the one that uses this will replace.`,
    );
  }
  printJson({invitation: server.invite(name)});
};

const revoke = (name, options, command) => {
  openServerFolder(readDataDir(command)).revoke(name);
  printJson({site: name});
};

const status = (options, command) =>
  printJson(openServerFolder(readDataDir(command)).status());

export const addServerCommands = program => {
  const server = withServerOptions(program.command('server'), DEFAULT_PORT)
    .description('run the server for peer-to-peer and the address book')
    .option(...DATA_DIR_OPTION)
    .option(
      '--public-host <host>',
      'its address or name from outside, with :PORT if that differs (required)',
      hostMaybeWithPort,
    )
    .option(
      '--database <url>',
      'a postgres:// URL, with its password in PGPASSWORD, in place of SQLite',
    )
    .option('--no-relay', 'do not run coturn')
    .option('--closed', 'take no new address-book accounts')
    .option('--install-service', 'run it under systemd, now and at each boot')
    .action(serve);
  const command = (name, description) =>
    server
      .command(name)
      .description(description)
      .option(...DATA_DIR_OPTION);
  const site = ['<site>', 'the name that you give the site', siteName];

  command('invite', 'print a one-time invitation for a site')
    .argument(...site)
    .action(invite);
  command('revoke', 'end a site’s use of the server')
    .argument(...site)
    .action(revoke);
  command('status', 'list the sites, and when each was last seen').action(
    status,
  );
};
