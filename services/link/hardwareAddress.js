// The hardware address to which this machine's packets for a host really go. A
// discovery reply names one too, but that is only the sender's word.
import {existsSync, readFileSync} from 'node:fs';

const NEIGHBOURS = '/proc/net/arp';
const IS_RESOLVED = 0x2;

/** Undefined for a host beyond a router, and on any system but Linux. */
export const hardwareAddressOf = ipAddress =>
  (existsSync(NEIGHBOURS) ? readFileSync(NEIGHBOURS, 'utf8') : '')
    .split('\n')
    .map(line => line.split(/\s+/))
    .find(
      ([address, , flags]) => address === ipAddress && flags & IS_RESOLVED,
    )?.[3];
