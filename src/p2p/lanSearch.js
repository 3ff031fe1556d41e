// Asks the local network who is there. No probe names a serial number.
//
// A probe is `{port, replyPort?, group?, request(round), readReply(bytes)}`: it
// goes to `port` of its multicast `group`, or else by broadcast. `udp.open({port,
// group, onMessage(bytes, host)})` gives `{send(bytes, host, port), close()}`.
import {toBytes, toText} from '../net/bytes.js';
import {ignore} from '../core/waiting.js';

export const BROADCAST = '255.255.255.255';
// Devices miss some probes.
const PAUSES_MS = [300, 500, 700];

const LINK_QUESTION = 'dvr-viewer link? ';
// Longer than the answer, so that a forged sender gains nothing by it.
const LINK_REQUEST = LINK_QUESTION.padEnd(64);
const LINK_ANSWER = /^dvr-viewer link at (\d{1,5})$/;

export const linkProbe = {
  port: 8971,
  request: () => toBytes(LINK_REQUEST),
  readReply: bytes => {
    const [, port] = LINK_ANSWER.exec(toText(bytes)) ?? [];
    return port ? {port: Number(port)} : null;
  },
  /** What a link whose signalling is on `port` says to these bytes, or null. */
  replyTo: (bytes, port) =>
    toText(bytes) === LINK_REQUEST
      ? toBytes(`dvr-viewer link at ${port}`)
      : null,
};

/** Without case. A Hikvision label shows only a part of the serial. */
export const isSerialOf = (probe, reported, typed) =>
  probe.labelIsPartOfSerial
    ? reported.toUpperCase().includes(typed.toUpperCase())
    : reported.toUpperCase() === typed.toUpperCase();

const isPortOrAbsent = port =>
  port === undefined || (Number.isInteger(port) && port > 0 && port < 65536);

/** What these bytes say in answer to `probe`, or null. */
export const readProbeReply = (probe, bytes) => {
  try {
    const reply = probe.readReply(bytes);
    return reply && isPortOrAbsent(reply.port) ? reply : null;
  } catch {
    // Other programs use these ports too.
    return null;
  }
};

/**
 * Calls `onFound({host, ...reply})` until the search is over. `host` is the
 * sender, whatever the reply claims. `knownHosts` are also asked directly,
 * which an iPhone may do without the multicast entitlement. Replies to
 * probes that others send are heard as well, until `listensUntil` settles.
 */
export const searchLan = async ({
  udp,
  timers,
  probe,
  knownHosts,
  listensUntil,
  onFound,
  signal,
}) => {
  const onMessage = (bytes, host) => {
    const reply = readProbeReply(probe, bytes);
    if (reply && !signal.aborted) {
      onFound({...reply, host});
    }
  };
  const openOn = port => udp.open({port, group: probe.group, onMessage});
  // A maker's own tool may hold the port; some devices answer any other too.
  const socket = await openOn(probe.replyPort ?? 0)
    .catch(() => openOn(0))
    // Without a network there is no socket, and nothing to find.
    .catch(ignore);
  if (!socket) {
    return;
  }
  const hosts = [probe.group ?? BROADCAST, ...knownHosts];
  for (const [round, pauseMs] of PAUSES_MS.entries()) {
    if (!signal.aborted) {
      hosts.forEach(host =>
        socket.send(probe.request(round), host, probe.port),
      );
      await timers.sleep(pauseMs, signal).catch(ignore);
    }
  }
  await Promise.resolve(listensUntil).finally(socket.close);
};
