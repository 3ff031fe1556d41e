// Stands in for react-native-tcp-socket's native module, on Node sockets, under
// the library's own JavaScript. It follows TcpSocketModule.java and TcpSockets.m,
// their faults included, and dials nothing but 127.0.0.1.
import net from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import tls from 'node:tls';

const ANDROID_READ_BYTES = 65536;
const FIRST_ACCEPTED_ID = 5000;
const BATCH_SPACING_MS = 8;

const ERROR_TEXTS = {
  android: {
    ECONNREFUSED:
      'failed to connect to /127.0.0.1 (port 1) from /127.0.0.1 (port 2) after 11000ms: isConnected failed: ECONNREFUSED (Connection refused)',
    ENOTFOUND:
      'Unable to resolve host "x": No address associated with hostname',
    ERR_SSL_WRONG_VERSION_NUMBER: 'Unable to parse TLS packet header',
  },
  ios: {
    ECONNREFUSED: 'Connection refused',
    ENOTFOUND: 'nodename nor servname provided, or not known',
    ERR_SSL_WRONG_VERSION_NUMBER:
      'The operation couldn’t be completed. (kCFStreamErrorDomainSSL error -9847.)',
  },
};

const addressesOf = ({localAddress, localPort, remoteAddress, remotePort}) => ({
  localAddress,
  localPort,
  remoteAddress,
  remotePort,
});

const inBatches = emitToJavaScript => {
  const events = [];
  let spacing = Promise.resolve();
  return (name, event) => {
    if (events.push({...event, name}) === 1) {
      spacing.then(() => {
        spacing = sleep(BATCH_SPACING_MS);
        emitToJavaScript('tcpEvents', {events: events.splice(0)});
      });
    }
  };
};

export const createNativeTcpSockets = (platform, emitToJavaScript) => {
  const emit = inBatches(emitToJavaScript);
  const isAndroid = platform === 'android';
  const sockets = new Map();
  const tlsIds = new Set();
  /** Calls that Android lost, since the socket's thread had not yet made it. */
  const lostCalls = [];
  let nextAcceptedId = FIRST_ACCEPTED_ID;

  const emitError = (id, {code, message}) =>
    emit('error', {id, error: ERROR_TEXTS[platform][code] ?? message});

  /** A call on a socket, which takes effect after the caller's turn. */
  const method =
    effect =>
    (id, ...args) => {
      setImmediate(() => {
        if (sockets.has(id)) {
          effect(sockets.get(id), id, ...args);
        } else if (isAndroid) {
          lostCalls.push(`No socket with id ${id}`);
        } else {
          emitError(id, {message: `no client found with id ${id}`});
        }
      });
    };

  const adopt = (id, socket) => {
    sockets.set(id, socket);
    socket.on('data', bytes => {
      const size = isAndroid ? ANDROID_READ_BYTES : bytes.length;
      for (let at = 0; at < bytes.length; at += size) {
        emit('data', {id, data: bytes.toString('base64', at, at + size)});
      }
    });
    socket.on('error', error => emitError(id, error));
    // Android sends 'close' only when asked to close a socket that is open.
    socket.on('end', () => (isAndroid ? emit('end', {id}) : socket.destroy()));
    socket.on('close', hadError => {
      if (!isAndroid) {
        emit('close', {id, hadError});
        sockets.delete(id);
      }
    });
  };

  const dial = (id, host, port, {connectTimeout}) => {
    const options = {port, allowHalfOpen: true, rejectUnauthorized: false};
    const socket =
      host === '127.0.0.1'
        ? (tlsIds.has(id) ? tls : net).connect({...options, host})
        : new net.Socket().destroy(
            Object.assign(new Error(host), {code: 'ENOTFOUND'}),
          );
    adopt(id, socket);
    return new Promise(resolve => {
      const giveUp = () => socket.destroy(new Error('Read timed out'));
      const timer = connectTimeout && setTimeout(giveUp, connectTimeout);
      const finish = () => resolve(clearTimeout(timer));
      socket.once('close', finish);
      socket.once(tlsIds.has(id) ? 'secureConnect' : 'connect', () => {
        socket.isOpen = true;
        emit('connect', {id, connection: addressesOf(socket)});
        finish();
      });
    });
  };

  const destroy = method((socket, id) => {
    if (isAndroid && (socket.isOpen || !socket.destroyed)) {
      emit('close', {id, hadError: false});
    }
    socket.isOpen = false;
    socket.destroy();
  });

  const write = method((socket, id, base64, msgId) =>
    socket.write(Buffer.from(base64, 'base64'), () =>
      emit('written', {id, msgId}),
    ),
  );

  const nativeModule = {
    addListener: () => {},
    removeListeners: () => {},
    startTLS: id => tlsIds.add(id),
    connect: (id, ...args) =>
      setImmediate(() => {
        if (sockets.has(id)) {
          emitError(id, {message: 'connect() called twice with the same id.'});
        } else if (isAndroid) {
          // A pool thread starts later than the module's next call.
          setImmediate(dial, id, ...args);
        } else {
          dial(id, ...args);
        }
      }),
    listen: (id, {host, port}) => {
      const server = net.createServer({allowHalfOpen: true}, socket => {
        const info = {
          id: nextAcceptedId++,
          connection: addressesOf(socket),
        };
        emit('connection', {id, info});
        adopt(info.id, Object.assign(socket, {isOpen: true}));
      });
      if (host !== '127.0.0.1') {
        throw new Error(`Would listen on ${host}`);
      }
      server.listen(port, host, () => {
        sockets.set(id, server);
        const localPort = server.address().port;
        emit('listening', {id, connection: {localAddress: host, localPort}});
      });
    },
    close: method((server, id) => {
      server.close();
      sockets.delete(id);
      emit('close', {id, hadError: false});
    }),
    writeAll: writes =>
      writes.forEach(({id, data, msgId}) => write(id, data, msgId)),
    end: isAndroid ? destroy : method(socket => socket.destroySoon()),
    destroy,
    pause: method(socket => socket.pause()),
    resume: method(socket => socket.resume()),
    setNoDelay: method((socket, id, isOn) => socket.setNoDelay(isOn)),
    getPeerCertificate: async id => {
      const {modulus, exponent, pubkey, fingerprint256} = sockets
        .get(id)
        .getPeerCertificate();
      return {
        modulus,
        exponent,
        pubkey: pubkey.toString('base64'),
        ...(isAndroid && {fingerprint256}),
      };
    },
  };

  const openCount = () =>
    [...sockets.values()].filter(one => one.listening ?? !one.destroyed).length;

  const closeAll = () =>
    sockets.forEach(one => (one.close ?? one.destroy).call(one));

  return {nativeModule, lostCalls, openCount, closeAll};
};
