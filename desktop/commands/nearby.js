// discover and detect: which recorders there are, and of which family. Neither sends a login.
import {nodeUdp} from '../../node/udp.js';
import {formatHostPort} from '../../src/net/hosts.js';
import {createNodeEngine} from '../nodeEngine.js';
import {readAddress} from './deviceOptions.js';
import {printJson, printProgress} from './output.js';

const byAddress = (a, b) => a.host.localeCompare(b.host, 'en', {numeric: true});

const listNearby = async () => {
  let toldCount = 0;
  const finder = createNodeEngine({udp: nodeUdp}).createFinder();
  finder.subscribe(({recorders}) => {
    recorders
      .slice(toldCount)
      .forEach(found => printProgress(`Found ${formatHostPort(found)}`));
    toldCount = recorders.length;
  });
  const recorders = await finder.discover();
  printJson(
    recorders.sort(byAddress).map(({hardwareAddress, ...found}) => found),
  );
};

export const addNearbyCommands = program => {
  program
    .command('discover')
    .description('list the recorders on the local network')
    .action(listNearby);
  program
    .command('detect')
    .description("tell a recorder's type and port, without logging in")
    .requiredOption('--host <host>', "the recorder's address")
    .option('--port <port>', 'the port to ask; the usual ones if left out')
    .action(async options =>
      printJson(
        await createNodeEngine().createFinder().detect(readAddress(options)),
      ),
    );
};
