import ipaddr from 'ipaddr.js';

import type { IpFamily } from '@/platform/UdpTransport';

export function getIpFamily(ip: string): IpFamily {
  return ip.includes(':') ? 'ipv6' : 'ipv4';
}

/** Compresses IPv6, unwraps an IPv4-mapped address and removes a zone such as `%wlan0`. */
export function normalizeIp(ip: string): string {
  return ipaddr.process(ip.replace(/%.*/, '')).toString();
}

/**
 * Alternates between the IP families, starting with that of the first address (RFC 8305), so that
 * a family without connectivity cannot occupy every address that a query uses.
 */
export function interleaveFamilies(ips: readonly string[]): string[] {
  const families = [...new Set(ips.map(getIpFamily))];
  const familyLists = families.map((family) => ips.filter((ip) => getIpFamily(ip) === family));
  return ips.flatMap((_, index) => familyLists.flatMap((list) => list[index] ?? []));
}
