// Asks the local network who is there. No probe names a serial number.
//
// A probe is `{port, replyPort?, group?, request(), readReply(bytes)}`: it goes
// to `port` of its multicast `group`, or else by broadcast. `udp.open({port,
// group, onMessage(bytes, host)})` gives `{send(bytes, host, port), close()}`.
import {systemTimers as timers} from '../core/timers.js';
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

/**
 * Calls `onFound({host, ...reply})` until the search is over. `host` is the
 * sender, whatever the reply claims. `knownHosts` are also asked directly,
 * which an iPhone may do without the multicast entitlement.
 */
export const searchLan = async ({udp, probe, knownHosts, onFound, signal}) => {
  const onMessage = (bytes, host) => {
    let reply = null;
    try {
      reply = probe.readReply(bytes);
    } catch {
      // Other programs use these ports too.
    }
    if (reply && isPortOrAbsent(reply.port) && !signal.aborted) {
      onFound({...reply, host});
    }
  };
  const openOn = port => udp.open({port, group: probe.group, onMessage});
  // A maker's own tool may hold the port; some devices answer any other too.
  const socket = await openOn(probe.replyPort ?? 0)
    .catch(() => openOn(0))
    .catch(ignore);
  if (!socket) {
    return;
  }
  const hosts = [probe.group ?? BROADCAST, ...knownHosts];
  for (const pauseMs of PAUSES_MS) {
    if (!signal.aborted) {
      hosts.forEach(host => socket.send(probe.request(), host, probe.port));
      await timers.sleep(pauseMs, signal).catch(ignore);
    }
  }
  socket.close();
};
