// The child process of the phone's peer-to-peer test: a recorder behind a link,
// and another that answers discovery. Both are on loopback.
import {X509Certificate} from 'node:crypto';
import {makeCertificate} from '../../../node/certificate.js';
import {answerDiscovery} from '../../../simulator/core/discovery.js';
import {dhipSearch} from '../../../simulator/dahua/discovery.js';
import {startSimulator} from '../../../simulator/index.js';
import {fingerprintOf} from '../../../src/p2p/pinnedTransport.js';
import {randomLoopbackHost} from '../../support/loopbackUdp.js';
import {startSite} from '../../support/site.js';

const options = {type: 'dahua', channels: 2, password: process.argv[2]};
const cleanUps = [];
const tls = makeCertificate('server', 'rsa');
const serverKey = fingerprintOf(new X509Certificate(tls.cert).toLegacyObject());
const site = await startSite(
  {after: cleanUp => cleanUps.push(cleanUp)},
  {tls, listen: '127.0.0.1'},
);
const linked = {
  ...(await site.enrol(options, await startSimulator(options))),
  serverKey,
};
await site.startLink({rendezvous: {...site.address, serverKey}});

// Discovery has one port number, so each run answers at an address of its own.
const listen = randomLoopbackHost();
const {port, recorder} = await startSimulator(options);
await answerDiscovery({...recorder, listen}, dhipSearch, {port});

process.on('disconnect', async () => {
  await Promise.all(cleanUps.map(cleanUp => cleanUp()));
  process.exit();
});
process.send({linked, bare: {host: '127.0.0.1', port}, answersAt: listen});
