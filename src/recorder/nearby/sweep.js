// Asks each address of the phone's own subnet in turn, for an iPhone, which may
// neither send a broadcast nor hear one.
import ipaddr from 'ipaddr.js';
import {ignore} from '../../core/waiting.js';

const SMALLEST_PREFIX = 24;
const LOCAL_RANGES = ['private', 'linkLocal', 'carrierGradeNat', 'loopback'];
// 254 addresses take 3.3 s, with under 40 being asked at once: iOS holds a
// thread, of about 64, for each TCP connection that is being made.
const HOST_EVERY_MS = 13;
const ANSWER_MS = 500;
const KNOCK_PORT = 80;
// Where makers' recorders are as they ship, and where installers like to put them.
const LIKELY_OCTETS = [64, 108, 10, 13, 30, 100, 200];

/** The other hosts of a private subnet, or of its /24 if it is larger, likeliest first. */
export const neighboursOf = ({address, netmask}) => {
  const isLocal =
    [address, netmask].every(
      text => text && ipaddr.IPv4.isValidFourPartDecimal(text),
    ) && LOCAL_RANGES.includes(ipaddr.IPv4.parse(address).range());
  if (!isLocal) {
    return [];
  }
  const {octets} = ipaddr.IPv4.parse(address);
  const own = octets.pop();
  const prefix = ipaddr.IPv4.parse(netmask).prefixLengthFromSubnetMask();
  const size = 2 ** (32 - Math.max(prefix, SMALLEST_PREFIX));
  const first = own - (own % size) + 1;
  // A router hands addresses out in a run, so others are near the phone's own.
  const distanceOf = octet =>
    LIKELY_OCTETS.includes(octet) ? 0 : Math.abs(octet - own);
  return Array.from({length: Math.max(0, size - 2)}, (_, at) => first + at)
    .filter(octet => octet !== own)
    .sort((a, b) => distanceOf(a) - distanceOf(b))
    .map(octet => [...octets, octet].join('.'));
};

/**
 * Sends each of `probes` to each neighbour; `onMessage(bytes, host)` hears the
 * replies. `onPresent(host)` hears of each host that is there at all, since
 * some families answer only a broadcast.
 */
export const sweepSubnet = async (
  {udp, sockets, timers, signal},
  {probes, onMessage, onPresent},
) => {
  const knock = host =>
    sockets
      .connect({host, port: KNOCK_PORT, timeoutMs: ANSWER_MS, signal})
      .then(
        socket => {
          socket.destroy();
          onPresent(host);
        },
        error => error.details?.reason === 'refused' && onPresent(host),
      );

  // A socket for each host: iOS closes one after any send that fails, as a
  // send to an empty address can, and drops whatever was to follow.
  const sendProbes = async host => {
    const socket = await udp.open({port: 0, isForOneHost: true, onMessage});
    probes.forEach(probe => socket.send(probe.request(0), host, probe.port));
    await timers.sleep(ANSWER_MS, signal).finally(socket.close);
  };

  const subnet = await udp.subnetToSweep?.();
  const asks = [];
  for (const host of subnet ? neighboursOf(subnet) : []) {
    if (!signal.aborted) {
      // A host that cannot be asked is like one that does not answer.
      asks.push(sendProbes(host).catch(ignore), knock(host));
      await timers.sleep(HOST_EVERY_MS, signal).catch(ignore);
    }
  }
  await Promise.all(asks);
};
