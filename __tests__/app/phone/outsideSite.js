// The child process of the phone's peer-to-peer test: a recorder behind a link,
// and another that answers discovery. Both are on loopback.
import {randomInt} from 'node:crypto';
import {startSimulator} from '../../../simulator/index.js';
import {startSite} from '../../support/site.js';

const options = {type: 'dahua', channels: 2, password: process.argv[2]};
const cleanUps = [];
const site = await startSite({after: cleanUp => cleanUps.push(cleanUp)});
const linked = await site.enrol(options, await startSimulator(options));
await site.startLink();

const host = `127.${randomInt(1, 255)}.${randomInt(255)}.${randomInt(1, 255)}`;
const {port} = await startSimulator({
  ...options,
  listen: host,
  discovery: true,
});

process.on('disconnect', async () => {
  await Promise.all(cleanUps.map(cleanUp => cleanUp()));
  process.exit();
});
process.send({linked, bare: {host, port}});
