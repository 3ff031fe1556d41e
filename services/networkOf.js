// What a server counts a client's tries under.
import ipaddr from 'ipaddr.js';

// One IPv6 customer has a whole /64 to choose addresses from.
export const networkOf = ip => {
  const address = ipaddr.isValid(ip) ? ipaddr.process(ip) : null;
  return address?.kind() === 'ipv6'
    ? address.parts.slice(0, 4).join(':')
    : String(address);
};
