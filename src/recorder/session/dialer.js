// A driver's `dial`: pins the certificate, tries a closed stream port once for
// all tiles, and knows every socket so that none outlives the connection.
import {RecorderError} from '../../core/RecorderError.js';
import {cancelled, ignore, onAbort, unlessAborted} from '../../core/waiting.js';
import {streamPortOf} from './addressRoute.js';

// A port that is not forwarded is often silent, and stills should not wait 10 s.
const STREAM_PORT_TIMEOUT_MS = 4000;
const CLOSED_PORT_MEMORY_MS = 30000;

export const createDialer = ({
  route,
  device,
  trust,
  timers,
  streamsOnControlPort,
}) => {
  const sockets = new Set();
  const closing = new AbortController();
  let streamPortTrial = null;
  let closedPort = null;
  const dialer = {reached: false, encrypted: false, streamPortWorked: false};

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
    const stops = [closing.signal, options.signal].map(signal =>
      onAbort(signal, () => controller.abort()),
    );
    const socket = await route
      .dial(service, {...options, signal: controller.signal})
      .finally(() => stops.forEach(stop => stop()));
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

  const openStreamPort = async options => {
    const port = streamPortOf(device, options.reportedPort);
    const isClosed = () =>
      new RecorderError('streamPortClosed', `Stream port ${port} is closed`, {
        port,
      });
    const controller = new AbortController();
    try {
      const socket = await timers.withDeadline(
        open('stream', options, controller),
        STREAM_PORT_TIMEOUT_MS,
        isClosed,
      );
      dialer.streamPortWorked = true;
      return socket;
    } catch (error) {
      controller.abort();
      if (!['unreachable', 'streamPortClosed'].includes(error.code)) {
        throw error;
      }
      // A port that has worked is forwarded: the recorder or the network is down.
      if (dialer.streamPortWorked) {
        throw new RecorderError(
          'unreachable',
          'The recorder stopped answering',
        );
      }
      closedPort = {error: isClosed(), at: timers.steadyNow()};
      throw closedPort.error;
    }
  };

  const dialStream = async options => {
    while (streamPortTrial) {
      await unlessAborted(streamPortTrial, options.signal);
    }
    if (
      closedPort &&
      timers.steadyNow() - closedPort.at < CLOSED_PORT_MEMORY_MS
    ) {
      throw closedPort.error;
    }
    const opening = openStreamPort(options);
    if (!dialer.streamPortWorked) {
      streamPortTrial = opening.catch(ignore).then(() => {
        streamPortTrial = null;
      });
    }
    return opening;
  };

  dialer.dial = async (service, options = {}) => {
    if (service === 'stream' && !streamsOnControlPort) {
      return dialStream(options);
    }
    const socket = await open(service, options);
    dialer.reached = true;
    dialer.encrypted = Boolean(socket.encrypted);
    return socket;
  };

  dialer.close = () => {
    closing.abort();
    sockets.forEach(socket => socket.destroy());
    route.close();
  };

  return dialer;
};
