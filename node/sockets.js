// The engine's sockets on Node: TCP and TLS out, and a loopback listener.
import {X509Certificate, createHash} from 'node:crypto';
import {once} from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import {cancelled, onAbort, throwIfAborted} from '../src/core/waiting.js';
import {RecorderError} from '../src/core/RecorderError.js';

const DEFAULT_TIMEOUT_MS = 10000;
const READ_BYTES = 64 * 1024;
const REASONS = {
  ECONNREFUSED: 'refused',
  ETIMEDOUT: 'timeout',
  ENOTFOUND: 'dns',
  EAI_AGAIN: 'dns',
};

const adopt = socket =>
  Object.assign(
    socket.setNoDelay().on('error', () => {}),
    {encrypted: Boolean(socket.encrypted)},
  );

const peerKeyOf = socket =>
  createHash('sha256')
    .update(
      new X509Certificate(socket.getPeerCertificate().raw).publicKey.export({
        type: 'spki',
        format: 'der',
      }),
    )
    .digest('hex');

const rsaKeyOf = socket => {
  const {modulus, exponent} = socket.getPeerCertificate();
  return modulus && {modulus, exponent};
};

const readBuffer = Buffer.allocUnsafeSlow(READ_BYTES);

// Node would allocate 64 KiB for each read and pass it through its stream queue,
// which is needed only while nobody is reading.
const connectTcp = (host, port) => {
  const callback = length => {
    const bytes = Buffer.from(readBuffer.subarray(0, length));
    if (!socket.readableFlowing || socket.readableLength > 0) {
      return socket.push(bytes);
    }
    socket.emit('data', bytes);
    return true;
  };
  const socket = net.connect({
    host,
    port,
    onread: {buffer: readBuffer, callback},
  });
  return socket;
};

// Recorders sign their own certificates, so the caller pins `peerKey` instead.
const connectTls = (host, port) =>
  tls.connect({
    host,
    port,
    servername: net.isIP(host) ? undefined : host,
    rejectUnauthorized: false,
  });

const connect = ({
  host,
  port,
  tls: useTls,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  signal,
}) =>
  new Promise((resolve, reject) => {
    throwIfAborted(signal);
    const socket = useTls ? connectTls(host, port) : connectTcp(host, port);
    let reached = false;

    const stopWaiting = () => {
      clearTimeout(timer);
      stopWatching();
      socket.off('error', onError);
      adopt(socket);
    };
    const fail = error => {
      stopWaiting();
      socket.destroy();
      reject(error);
    };
    const unreachable = reason =>
      fail(
        new RecorderError(
          'unreachable',
          `Cannot connect to ${host} port ${port} (${reason})`,
          {reason},
        ),
      );
    const onError = error =>
      unreachable(reached ? 'tls' : (REASONS[error.code] ?? 'other'));
    const timer = setTimeout(unreachable, timeoutMs, 'timeout');
    const stopWatching = onAbort(signal, () => fail(cancelled()));

    socket.on('error', onError);
    socket.once('connect', () => {
      reached = true;
    });
    socket.once(useTls ? 'secureConnect' : 'connect', () => {
      try {
        socket.peerKey = useTls ? peerKeyOf(socket) : undefined;
        socket.rsaKey = useTls ? rsaKeyOf(socket) : undefined;
      } catch {
        unreachable('tls');
        return;
      }
      stopWaiting();
      resolve(socket);
    });
  });

const listen = async onSocket => {
  const open = new Set();
  const server = net.createServer(socket => {
    open.add(socket);
    socket.once('close', () => open.delete(socket));
    onSocket(adopt(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: server.address().port,
    close: () =>
      new Promise(resolve => {
        server.close(() => resolve());
        open.forEach(socket => socket.destroy());
      }),
  };
};

export const nodeSockets = {connect, listen};
