// The route to a recorder saved by host and port. Only that host is ever dialled.

const CONNECT_TIMEOUT_MS = 10000;
const DEFAULT_STREAM_PORT = 554;

export const openAddressRoute = ({sockets, device, streamsOnControlPort}) => ({
  kind: 'ip',
  dial: (service, {reportedPort, signal}) => {
    const onControlPort =
      service === 'control' || (service === 'stream' && streamsOnControlPort);
    const otherPort =
      service === 'media' ? reportedPort : streamPortOf(device, reportedPort);
    return sockets.connect({
      host: device.host,
      port: onControlPort ? device.port : otherPort,
      tls: Boolean(onControlPort && device.tls),
      timeoutMs: CONNECT_TIMEOUT_MS,
      signal,
    });
  },
  close: () => {},
});

export const streamPortOf = (device, reportedPort) =>
  device.streamPort ?? reportedPort ?? DEFAULT_STREAM_PORT;
