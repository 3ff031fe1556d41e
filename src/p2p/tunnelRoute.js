// The phone's end of a tunnel, as a route: `dial` opens a channel that names a
// service. The link alone knows which address and port that is.
import {RecorderError} from '../core/RecorderError.js';
import {ignore, throwIfAborted, unlessAborted} from '../core/waiting.js';
import {recorderUnreachable} from './callFailures.js';
import {createPeers, PEER_COUNT} from './peers.js';

const OPEN_SECONDS = 10;
const DIAL_TIMEOUT_MS = 10000;
const OTHER_PEERS_WAIT_MS = 1500;
const SILENCE_SECONDS = 7;

const noPath = () =>
  new RecorderError(
    'unreachable',
    'The site link answered, but no network path to it was found',
    {reason: 'noPath'},
  );

const tunnelLost = () =>
  new RecorderError('linkOffline', 'The site link stopped answering');

const isRelayed = async ({connection}) => {
  const stats = new Map();
  (await connection.getStats()).forEach(entry => stats.set(entry.id, entry));
  const transport = [...stats.values()].find(({type}) => type === 'transport');
  const pair = stats.get(transport.selectedCandidatePairId);
  return [pair.localCandidateId, pair.remoteCandidateId]
    .map(id => stats.get(id))
    .some(end => end.candidateType === 'relay' || end.relayProtocol);
};

/** Video is spread evenly, whatever idle connections of the other service there are. */
const leastBusy = (peers, service) => {
  const load = ({sockets}) =>
    [...sockets.values()].reduce(
      (sum, label) => sum + (label === service ? 1 : 0.01),
      0,
    );
  return peers.reduce((best, peer) => (load(peer) < load(best) ? peer : best));
};

const untilConnected = socket =>
  new Promise((resolve, reject) => {
    socket.once('notice', ({connected, failed}) =>
      connected ? resolve() : reject(recorderUnreachable(failed)),
    );
    socket.once('close', () => reject(recorderUnreachable()));
  });

/** `call` is an accepted one; see linkCall.js. The route's `lost` resolves when it dies. */
export const openTunnelRoute = async ({isLocal, ...call}) => {
  const {timers} = call;
  const peers = createPeers(call);
  let isLost = false;
  const lost = new Promise(resolve => peers.once('close', resolve)).then(() => {
    isLost = true;
  });
  const whenOpen = count =>
    new Promise(resolve =>
      peers.on('open', () => peers.opened().length >= count && resolve()),
    );
  const firstOpen = whenOpen(1);
  const allOpen = whenOpen(PEER_COUNT);

  // Counted in heartbeats, so that a stalled thread is not taken for a closed network.
  peers.allowSilence(OPEN_SECONDS);
  try {
    peers.offer();
    await Promise.race([firstOpen, lost]);
    if (isLost) {
      throw noPath();
    }
  } catch (error) {
    peers.close();
    throw error;
  }
  peers.allowSilence(SILENCE_SECONDS);
  timers
    .settledWithin(Promise.race([allOpen, lost]), OPEN_SECONDS * 1000)
    .then(call.line.close);
  const spreadable = timers.settledWithin(
    Promise.race([allOpen, lost]),
    OTHER_PEERS_WAIT_MS,
  );

  const route = {kind: isLocal ? 'local' : 'direct', lost, close: peers.close};

  // ICE may begin on the relay and then find a direct path. The kind is only a
  // label, so statistics that cannot be read leave it as it is.
  const refreshKind = async () => {
    if (!isLocal) {
      route.kind = (await isRelayed(peers.opened()[0])) ? 'relay' : 'direct';
    }
  };
  await refreshKind().catch(ignore);
  spreadable.then(() => isLost || refreshKind()).catch(ignore);

  route.dial = async (service, {signal} = {}) => {
    // A stream stays on the connection that it is given.
    if (leastBusy(peers.opened(), service).sockets.size > 1) {
      await unlessAborted(spreadable, signal);
    }
    throwIfAborted(signal);
    if (isLost) {
      throw tunnelLost();
    }
    const socket = leastBusy(peers.opened(), service).openSocket(service);
    // Nothing is sent before the link answers: its library can reorder the first
    // messages of a channel that it is still setting up.
    try {
      await unlessAborted(
        timers.withDeadline(
          untilConnected(socket),
          DIAL_TIMEOUT_MS,
          tunnelLost,
        ),
        signal,
      );
    } catch (error) {
      socket.destroy();
      throw isLost ? tunnelLost() : error;
    }
    return socket;
  };

  return route;
};
