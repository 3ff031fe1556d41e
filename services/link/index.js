// The site link: runs beside the recorders, and carries a phone's connections
// to them over WebRTC, with no port forwarded.
import {
  guardAgainstMiscount,
  loadNodePeerConnection,
} from '../../node/webRtc.js';
import {isLoopback} from '../../src/net/hosts.js';
import {ignore} from '../../src/core/waiting.js';
import {createPeers} from '../../src/p2p/peers.js';
import {createAdmission} from './admit.js';
import {forward} from './forward.js';
import {createGuessLimit} from './guesses.js';
import {listenOnLan} from './lanListener.js';
import {keepRegistered} from './registration.js';
import {openLinkStore} from './store.js';

const MAX_TUNNELS = 64;
const MAX_CHANNELS_A_TUNNEL = 256;

/** `rendezvous` is `{host, port}`, if any. Without `udp`, it keeps off the local network. */
export const startLink = async ({
  dataDir,
  rendezvous = null,
  token,
  udp,
  log = ignore,
}) => {
  const PeerConnection = await loadNodePeerConnection();
  guardAgainstMiscount(PeerConnection);
  const store = openLinkStore(dataDir);
  const tunnels = new Map();
  let recorders = store.recorders.read();
  let isClosed = false;

  const findRecorder = serial => recorders.find(one => one.serial === serial);
  const isStillEnrolled = ({recorder, login}) =>
    findRecorder(recorder.serial)?.logins.some(
      ({pairingSeed}) => pairingSeed === login.pairingSeed,
    );
  const guesses = createGuessLimit({file: store.guesses, log});
  const admit = createAdmission({findRecorder, guesses, log});

  const serve = async (line, signallingHost) => {
    const caller = await admit(line, {isLoopback: isLoopback(signallingHost)});
    if (!caller || isClosed || !isStillEnrolled(caller)) {
      line.close();
      return;
    }
    if (tunnels.size >= MAX_TUNNELS) {
      const [oldest] = tunnels.keys();
      oldest.close();
    }
    const peers = createPeers({
      ...caller,
      PeerConnection,
      line,
      iceServers: [],
    });
    let channelCount = 0;
    tunnels.set(peers, caller);
    peers.on('close', () => tunnels.delete(peers));
    peers.on('socket', (channel, label) => {
      channel.once('close', () => channelCount--);
      return ++channelCount > MAX_CHANNELS_A_TUNNEL
        ? channel.destroy()
        : forward(channel, label, findRecorder(caller.recorder.serial));
    });
  };
  const onLine = (line, host) => serve(line, host).catch(line.close);

  store.rendezvous.write(rendezvous);
  const secretKey = store.secretKey();
  const lan = udp && (await listenOnLan({udp, onLine}));
  const registration =
    rendezvous &&
    keepRegistered({
      address: rendezvous,
      token,
      secretKey,
      serials: () => recorders.map(({serial}) => serial),
      onLine: line => onLine(line, rendezvous.host),
      log,
    });

  const stopWatching = store.recorders.watch(() => {
    try {
      recorders = store.recorders.read();
    } catch (error) {
      log(error.message);
    }
    tunnels.forEach(
      (caller, peers) => isStillEnrolled(caller) || peers.close(),
    );
    registration?.renew();
  });

  const close = async () => {
    isClosed = true;
    stopWatching();
    registration?.close();
    lan?.close();
    await Promise.all([...tunnels.keys()].map(peers => peers.close()));
  };

  // A rendezvous that is down may come up, but a wrong token stays wrong.
  const failure = await registration?.firstTry;
  if (failure?.details?.reason === 'token') {
    await close();
    throw failure;
  }
  return {close};
};
