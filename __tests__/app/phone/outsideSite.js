// The child process of the phone's peer-to-peer test: a recorder behind a link,
// and another that answers discovery. Both are on loopback.
import {answerDiscovery} from '../../../simulator/core/discovery.js';
import {dhipSearch} from '../../../simulator/dahua/discovery.js';
import {startSimulator} from '../../../simulator/index.js';
import {randomLoopbackHost} from '../../support/loopbackUdp.js';
import {startSite} from '../../support/site.js';

const options = {type: 'dahua', channels: 2, password: process.argv[2]};
const cleanUps = [];
const site = await startSite({after: cleanUp => cleanUps.push(cleanUp)});
const linked = await site.enrol(options, await startSimulator(options));
await site.startLink();

// Discovery has one port number, so each run answers at an address of its own.
const listen = randomLoopbackHost();
const {port, recorder} = await startSimulator(options);
await answerDiscovery({...recorder, listen}, dhipSearch, {port});

process.on('disconnect', async () => {
  await Promise.all(cleanUps.map(cleanUp => cleanUp()));
  process.exit();
});
process.send({linked, bare: {host: '127.0.0.1', port}, answersAt: listen});
