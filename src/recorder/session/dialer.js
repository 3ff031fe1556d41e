// A driver's `dial`: pins the certificate, and knows every socket so that none
// outlives the connection.
import {RecorderError} from '../../core/RecorderError.js';
import {cancelled, onAbort} from '../../core/waiting.js';
import {createStreamPort} from './streamPort.js';

export const createDialer = ({
  route,
  device,
  trust,
  timers,
  sightings,
  streamsOnControlPort,
}) => {
  const sockets = new Set();
  const dialling = new Set();
  const byteCounters = new WeakMap();
  let isClosed = false;
  const dialer = {reached: false, encrypted: false};

  const pin = socket => {
    const {peerKey} = socket;
    trust.peerKey ??= peerKey;
    if (peerKey !== trust.peerKey) {
      socket.destroy();
      throw new RecorderError(
        'identityChanged',
        'The recorder shows another certificate than before',
        {reason: 'certificate', peerKey},
      );
    }
  };

  const open = async (service, options, controller = new AbortController()) => {
    if (isClosed) {
      throw cancelled();
    }
    const stopListening = onAbort(options.signal, () => controller.abort());
    dialling.add(controller);
    const socket = await route
      .dial(service, {...options, signal: controller.signal})
      .finally(() => {
        stopListening();
        dialling.delete(controller);
      });
    if (controller.signal.aborted) {
      socket.destroy();
      throw cancelled();
    }
    if (socket.peerKey) {
      pin(socket);
    }
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
    return socket;
  };

  const counted = (socket, service, signal) => {
    const counter = byteCounters.get(signal);
    if (counter) {
      // Only the last port dialled carries the video.
      counter.service = service;
      socket.on(
        'data',
        ({length}) => counter.service === service && counter.count(length),
      );
    }
    return socket;
  };

  const streamPort = createStreamPort({device, timers, sightings}, (...args) =>
    open('stream', ...args),
  );

  dialer.dial = async (service, options = {}) => {
    if (service === 'stream' && !streamsOnControlPort) {
      return counted(await streamPort.dial(options), service, options.signal);
    }
    const socket = await open(service, options);
    dialer.reached = true;
    if (service !== 'media') {
      dialer.encrypted = Boolean(socket.encrypted);
    }
    return counted(socket, service, options.signal);
  };

  dialer.dialAhead = () => streamsOnControlPort || streamPort.dialAhead();

  /** `count(bytes)` hears of what arrives on the sockets that are dialled with `signal`. */
  dialer.countBytes = (signal, count) => byteCounters.set(signal, {count});

  dialer.isClosed = () => isClosed;

  dialer.close = () => {
    isClosed = true;
    dialling.forEach(controller => controller.abort());
    sockets.forEach(socket => socket.destroy());
    route.close();
  };

  return dialer;
};
