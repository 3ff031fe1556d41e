// One end of a tunnel: a few WebRTC peer connections, set up by sealed messages
// on a line, which live and die together.
import EventEmitter from 'eventemitter3';
import {isLoopback} from '../net/hosts.js';
import {ignore} from '../core/waiting.js';
import {createChannelSocket} from './channelSocket.js';

// Channels on one connection share one congestion window, which loss keeps small.
export const PEER_COUNT = 4;
const HEARTBEAT_MS = 1000;
const FIRST_SILENT_HEARTBEATS = 30;
const GOODBYE = 'goodbye';
const HEARD_GOODBYE_MS = 100;
const SAID_GOODBYE_MS = 1000;

const addressIn = candidate => candidate.split(' ')[4];

/**
 * Emits 'open' (peer), 'socket' (socket, label) for a channel that the other end
 * made, and 'close', also when the other end falls silent.
 * Ends that are `bothOnLoopback`, with no relay, name no other address.
 */
export const createPeers = ({
  PeerConnection,
  timers,
  line,
  cipher,
  iceServers,
  bothOnLoopback,
}) => {
  const events = new EventEmitter();
  const peers = [];
  let servers = iceServers;
  let silence = 0;
  let silentHeartbeats = FIRST_SILENT_HEARTBEATS;
  let isClosed = false;
  let cancelRelease;
  let onReleased;
  const released = new Promise(resolve => {
    onReleased = resolve;
  });

  const signal = value => line.send({type: 'sealed', box: cipher.seal(value)});
  const heard = () => {
    silence = 0;
  };

  const sayToAll = text =>
    peers.forEach(({heartbeat}) => {
      try {
        heartbeat.send(text);
      } catch {
        // Not open yet, or no longer.
      }
    });

  const release = () => {
    cancelRelease();
    peers.splice(0).forEach(({connection}) => connection.close());
    onReleased();
  };

  const stop = releaseMs => {
    isClosed = true;
    stopHeartbeat();
    line.close();
    peers.forEach(({sockets}) => sockets.forEach((_, one) => one.abandon()));
    cancelRelease = timers.after(releaseMs, release);
    events.emit('close');
  };

  // The other end closes the connections first, once both have stopped sending.
  const close = () => {
    if (!isClosed) {
      sayToAll(GOODBYE);
      stop(SAID_GOODBYE_MS);
    }
    return released;
  };

  // ICE takes half a minute to give up on a peer that has lost power.
  const stopHeartbeat = timers.every(HEARTBEAT_MS, () =>
    ++silence > silentHeartbeats ? close() : sayToAll('.'),
  );

  const adopt = (peer, channel, isOpener = false) => {
    const socket = createChannelSocket(channel, {isOpener});
    channel.addEventListener('message', heard);
    peer.sockets.set(socket, channel.label);
    socket.once('close', () => peer.sockets.delete(socket));
    return socket;
  };

  const addPeer = index => {
    // react-native-webrtc rewrites the objects that it is given.
    const connection = new PeerConnection({
      iceServers: servers.map(server => ({...server})),
    });
    const heartbeat = connection.createDataChannel('heartbeat', {
      negotiated: true,
      id: 0,
    });
    const peer = {
      connection,
      heartbeat,
      sockets: new Map(),
      isOpen: false,
      steps: Promise.resolve(),
      openSocket: label =>
        adopt(peer, connection.createDataChannel(label), true),
    };
    const onLost = () => {
      if (peer.isOpen && !isClosed) {
        stop(HEARD_GOODBYE_MS);
      }
    };

    heartbeat.addEventListener('open', () => {
      peer.isOpen = true;
      heard();
      events.emit('open', peer);
    });
    heartbeat.addEventListener('close', () =>
      isClosed ? timers.after(0, release) : onLost(),
    );
    heartbeat.addEventListener('message', ({data}) =>
      data === GOODBYE ? onLost() : heard(),
    );
    connection.addEventListener('connectionstatechange', () => {
      if (connection.connectionState === 'failed') {
        onLost();
      }
    });
    connection.addEventListener('datachannel', ({channel}) => {
      const socket = adopt(peer, channel);
      if (isClosed) {
        socket.abandon();
      } else if (!events.emit('socket', socket, channel.label)) {
        socket.destroy();
      }
    });
    connection.addEventListener('icecandidate', event => {
      const {candidate, sdpMid, sdpMLineIndex} = event.candidate ?? {};
      const loopbackOnly = bothOnLoopback && servers.length === 0;
      if (candidate && (!loopbackOnly || isLoopback(addressIn(candidate)))) {
        signal({index, candidate: {candidate, sdpMid, sdpMLineIndex}});
      }
    });
    peers[index] = peer;
    return peer;
  };

  // Sent before it is set, so that it goes ahead of its candidates.
  const describe = (index, {type, sdp}) => {
    signal({index, description: {type, sdp}});
    return peers[index].connection.setLocalDescription({type, sdp});
  };

  // A step that fails ends the tunnel, which its user hears of as 'close'.
  const inTurn = (peer, step) => {
    peer.steps = peer.steps.then(() => isClosed || step()).catch(close);
  };

  const onSignal = ({index, description, candidate}) => {
    if (!Number.isInteger(index) || index < 0 || index >= PEER_COUNT) {
      throw new Error('No such peer connection');
    }
    const peer = peers[index] ?? addPeer(index);
    const {connection} = peer;
    inTurn(peer, async () => {
      if (candidate) {
        // The other end may name a kind of address that this one cannot use.
        await connection.addIceCandidate(candidate).catch(ignore);
        return;
      }
      await connection.setRemoteDescription(description);
      if (description.type === 'offer') {
        await describe(index, await connection.createAnswer());
      }
    });
  };

  // The tunnel outlives its line, and so a restart of the rendezvous.
  const readLine = async () => {
    for (;;) {
      const message = await line.next();
      if (isClosed || message.type === 'ended') {
        line.close();
        return;
      }
      if (message.type === 'ice') {
        servers = message.iceServers;
      } else {
        onSignal(cipher.open(message.box));
      }
    }
  };
  // A message that does not open was forged or lost, and none after it can.
  readLine().catch(close);

  return Object.assign(events, {
    close,
    allowSilence: seconds => {
      silentHeartbeats = seconds;
    },
    opened: () => peers.filter(peer => peer.isOpen),
    offer: () => {
      for (let index = 0; index < PEER_COUNT; index++) {
        const peer = addPeer(index);
        inTurn(peer, async () =>
          describe(index, await peer.connection.createOffer()),
        );
      }
    },
  });
};
