// The engine's sockets on a phone: TCP and TLS out, and a loopback listener.
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import {Platform} from 'react-native';
import TcpSocket from 'react-native-tcp-socket';
import {toBytes} from '../../net/bytes';
import {RecorderError} from '../../core/RecorderError';
import {cancelled, onAbort, throwIfAborted} from '../../core/waiting';
import {adoptSocket} from './phoneSocket';

const DEFAULT_TIMEOUT_MS = 10000;
// The native limit is a backstop. iOS also rounds it down to whole seconds.
const NATIVE_TIMEOUT_MARGIN_MS = 1000;

// Native errors arrive as text alone.
const REASONS = [
  ['refused', /refused/i],
  ['dns', /resolve host|nodename/i],
  ['tls', /ssl|tls|handshake/i],
  ['timeout', /timed out/i],
  // What iOS says while it is asking for the local network, and after a refusal.
  ...(Platform.OS === 'ios' ? [['localNetwork', /no route to host/i]] : []),
];

const reasonIn = text =>
  REASONS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'other';

// Android gives `pubkey` from version 8 on, so the modulus is preferred: a system
// update must not look like another recorder.
const keysOf = async native => {
  const {modulus, exponent, pubkey, fingerprint256} =
    await native.getPeerCertificate();
  if (Number(exponent) === 1) {
    throw new Error('Anyone could sign for a modulus with this exponent');
  }
  return {
    peerKey: bytesToHex(sha256(toBytes(modulus ?? pubkey ?? fingerprint256))),
    rsaKey: modulus && {modulus, exponent},
  };
};

const open = ({tls, ...options}) =>
  tls
    ? // Recorders sign their own certificates, so the caller pins `peerKey`.
      TcpSocket.connectTLS({...options, rejectUnauthorized: false})
    : TcpSocket.createConnection(options);

const connect = ({host, port, tls, timeoutMs = DEFAULT_TIMEOUT_MS, signal}) =>
  new Promise((resolve, reject) => {
    throwIfAborted(signal);
    const connectTimeout = timeoutMs + NATIVE_TIMEOUT_MARGIN_MS;
    const native = open({host, port, tls, connectTimeout});

    const stopWaiting = () => {
      clearTimeout(timer);
      stopWatching();
      native.off('error', onError).off('close', onClose);
    };
    const fail = reason => {
      stopWaiting();
      native.destroy();
      const message = `Cannot connect to ${host} port ${port} (${reason})`;
      reject(new RecorderError('unreachable', message, {reason}));
    };
    const onError = text => fail(reasonIn(text));
    const onClose = () => fail(tls ? 'tls' : 'other');
    const timer = setTimeout(fail, timeoutMs, 'timeout');
    // Android cannot destroy a socket that its thread has not yet made,
    // so a cancelled attempt runs on, and is closed when it ends.
    const stopWatching = onAbort(signal, () => reject(cancelled()));

    const handOver = facts => {
      stopWaiting();
      if (signal?.aborted || native.destroyed) {
        native.destroy();
      } else {
        resolve(adoptSocket(native, facts));
      }
    };

    native.on('error', onError).on('close', onClose);
    native.once('connect', () => {
      if (tls) {
        keysOf(native).then(
          keys => handOver({encrypted: true, ...keys}),
          () => fail('tls'),
        );
      } else {
        handOver();
      }
    });
  });

const listen = onSocket =>
  new Promise((resolve, reject) => {
    const accepted = new Set();
    const server = TcpSocket.createServer(native => {
      const socket = adoptSocket(native);
      accepted.add(socket);
      socket.once('close', () => accepted.delete(socket));
      onSocket(socket);
    });
    const close = async () => {
      accepted.forEach(socket => socket.destroy());
      if (server.listening) {
        server.close();
      }
    };
    server.on('error', text =>
      reject(new RecorderError('unreachable', `Cannot listen: ${text}`)),
    );
    server.once('listening', () =>
      resolve({port: server.address().port, close}),
    );
    // Without a host, the library would listen on every interface.
    server.listen({host: '127.0.0.1', port: 0});
  });

export const phoneSockets = {connect, listen};
