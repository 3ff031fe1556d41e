// Lists the recorders on the local network, each once and under its own family.
import pLimit from 'p-limit';
import {ignore, onAbort} from '../../core/waiting.js';
import {FAMILIES} from '../../families/index.js';
import {readProbeReply, searchLan} from '../../p2p/lanSearch.js';
import {detect} from './detect.js';
import {sweepSubnet} from './sweep.js';

/**
 * @typedef {object} Nearby What a device says of itself, which proves nothing.
 * @property {string} type
 * @property {string} host The address that answered.
 * @property {number} port
 * @property {boolean} tls
 * @property {string | null} model
 * @property {string | null} serialNumber As on its label, in upper case.
 * @property {string | null} hardwareAddress Its MAC, as `02:00:00:00:00:0a`.
 */

const MAX_HOSTS = 512;
const MAX_TEXT_LENGTH = 64;
const DETECTIONS_AT_ONCE = 4;
const DETECTION_MS = 1200;
// A device's own protocol says more of it than ONVIF's, or an open port.
const OWN_REPLY_MS = 150;
const LONGEST_SEARCH_MS = 10000;

// A family that answers WS-Discovery is told from other ONVIF devices by its web port.
const PROBED = Object.entries(FAMILIES).filter(
  ([type, {probe}]) =>
    probe && (type === 'onvif' || probe.port !== FAMILIES.onvif.probe.port),
);

const printable = text =>
  text
    ?.replace(/[^ -~\u00a1-\u1fff\u3000-\ud7ff]/g, '')
    .trim()
    .slice(0, MAX_TEXT_LENGTH) || null;

const spellHardwareAddress = (text = '') => {
  const digits = text.toLowerCase().replace(/[:-]/g, '');
  return /^[\da-f]{12}$/.test(digits) ? digits.match(/../g).join(':') : null;
};

/** @returns {Nearby} */
const toNearby = ({type, host, port, tls, ...said}) => {
  const {defaultPort, defaultTls, probe} = FAMILIES[type];
  const serial = printable(said.serialNumber)?.toUpperCase() ?? null;
  return {
    type,
    host,
    port: port ?? defaultPort,
    tls: Boolean(port ? tls : defaultTls),
    model: printable(said.model),
    serialNumber: serial && (probe?.labelOf?.(serial) ?? serial),
    hardwareAddress: spellHardwareAddress(said.hardwareAddress),
  };
};

/**
 * Gives all that answered. `onChange(list)` hears the list so far each time it
 * changes; entries keep their places. No login is sent, and nothing without `udp`.
 * @returns {Promise<Nearby[]>}
 */
export const discover = async (
  {udp, sockets, timers, signal: outer},
  onChange = ignore,
) => {
  if (!udp) {
    return [];
  }
  const searching = new AbortController();
  const {signal} = searching;
  const stop = () => searching.abort();
  const stops = [onAbort(outer, stop), timers.after(LONGEST_SEARCH_MS, stop)];
  const services = {udp, sockets, timers, signal};
  const inTurn = pLimit(DETECTIONS_AT_ONCE);
  /** By host: its `own` and `onvif` replies, and what was detected at its ports. */
  const sightings = new Map();
  const listed = new Map();
  const detections = new Map();

  const note = (host, news) => {
    const before = sightings.get(host);
    if ((!before && sightings.size >= MAX_HOSTS) || outer?.aborted) {
      return;
    }
    const sighting = {...news, ...before};
    sightings.set(host, sighting);
    const {own, onvif, atOnvifPort, atUsualPort} = sighting;
    const ofMaker = [atOnvifPort, atUsualPort].find(
      detected => detected && detected.type !== 'onvif',
    );
    const place = own ?? ofMaker ?? atOnvifPort ?? atUsualPort;
    if (place) {
      const {port, tls, ...said} = onvif ?? {};
      const stated = place.port || place.type !== atUsualPort?.type;
      const entry = toNearby({
        ...said,
        ...place,
        ...(!stated && atUsualPort),
        host,
      });
      if (JSON.stringify(entry) !== JSON.stringify(listed.get(host))) {
        onChange([...listed.set(host, entry).values()]);
      }
    }
  };

  const isPlaced = host => Boolean(sightings.get(host)?.own?.port);

  /** Once for each address. `onDetected` gets undefined if that came to nothing. */
  const lookAt = (address, onDetected) => {
    const key = `${address.host} ${address.port}`;
    if (detections.has(key) || detections.size >= MAX_HOSTS) {
      return;
    }
    const ask = () =>
      isPlaced(address.host)
        ? undefined
        : detect({...services, waitMs: DETECTION_MS}, address);
    const looking = timers
      .sleep(OWN_REPLY_MS, signal)
      .then(() => inTurn(ask))
      // Most hosts are no recorder.
      .catch(ignore)
      .then(onDetected);
    detections.set(key, looking);
  };

  // Televisions and speakers speak RTSP too.
  const onPresent = host =>
    lookAt({host}, atUsualPort => {
      if (atUsualPort && atUsualPort.type !== 'rtsp') {
        note(host, {atUsualPort});
      }
    });

  const onReply = (type, {host, ...reply}) => {
    if (type === 'onvif') {
      const {port = FAMILIES.onvif.defaultPort, tls} = reply;
      note(host, {onvif: reply});
      lookAt({host, port}, (atOnvifPort = {type, port, tls}) =>
        note(host, {atOnvifPort}),
      );
    } else {
      note(host, {own: {type, ...reply}});
      if (!reply.port) {
        onPresent(host);
      }
    }
  };

  const onMessage = (bytes, host) =>
    PROBED.forEach(([type, {probe}]) => {
      const reply = readProbeReply(probe, bytes);
      if (reply) {
        onReply(type, {...reply, host});
      }
    });

  const probes = PROBED.map(([, {probe}]) => probe);
  const swept = sweepSubnet(services, {probes, onMessage, onPresent});
  try {
    await Promise.all([
      swept,
      ...PROBED.map(([type, {probe}]) =>
        searchLan({
          ...services,
          probe,
          knownHosts: [],
          listensUntil: swept,
          onFound: reply => onReply(type, reply),
        }),
      ),
    ]);
    await Promise.all(detections.values());
  } finally {
    stops.forEach(each => each());
  }
  return [...listed.values()];
};
