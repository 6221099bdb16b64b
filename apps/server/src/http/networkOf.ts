import ipaddr from 'ipaddr.js';

/** What counts as one caller. With IPv6 that is a /64, since each home or phone is given one. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';

  const address = ipaddr.process(ip);
  const network =
    address.kind() === 'ipv4' ? address : ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`);
  return network.toString();
}
