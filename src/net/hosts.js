// What the engine and the device list both need to know about a host.
import ipaddr from 'ipaddr.js';

/** Whether a host, as `parseHost` spells it, is this machine itself. */
export const isLoopback = host =>
  host === 'localhost' ||
  (ipaddr.isValid(host) && ipaddr.parse(host).range() === 'loopback');

export const formatHostPort = ({host, port}) =>
  `${host.includes(':') ? `[${host}]` : host}:${port}`;
