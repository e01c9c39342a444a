import ipaddr from 'ipaddr.js';

const MAX_HOST_NAME_LENGTH = 253;
const MAX_LABEL_LENGTH = 63;
const NON_UNICAST_RANGES = ['unspecified', 'broadcast', 'multicast'];

/** Returns a message for the user, or null if the lower-case `host` can name a server. */
export function findHostError(host: string): string | null {
  if (host === '') {
    return 'Enter a host name or IP address.';
  }
  if (host.includes(':')) {
    return findIpv6Error(host) ?? findRangeError(host);
  }
  if (/^\d[\d.]*$/.test(host)) {
    return findIpv4Error(host) ?? findRangeError(host);
  }
  return findHostNameError(host);
}

/** Resolvers read 1.2.3 as 1.2.0.3 and 010 as octal, which would query an unintended address. */
function findIpv4Error(host: string): string | null {
  if (!/^\d+(\.\d+){3}$/.test(host)) {
    return 'An IPv4 address has four numbers, as in 192.168.1.10.';
  }
  const octets = host.split('.');
  if (octets.some((octet) => Number(octet) > 255)) {
    return 'Each number in an IPv4 address is from 0 to 255.';
  }
  if (octets.some((octet) => /^0\d/.test(octet))) {
    return 'Remove the leading zeros from the IPv4 address.';
  }
  return null;
}

function findIpv6Error(host: string): string | null {
  if (!/^[0-9a-f]*:/.test(host)) {
    return 'Use only one colon, before the port.';
  }
  if (!ipaddr.IPv6.isValid(host)) {
    return 'This is not a complete IPv6 address, such as 2001:db8::1.';
  }
  const embeddedIpv4 = /:([^:%]*\.[^:%]*)/.exec(host)?.[1];
  return embeddedIpv4 === undefined ? null : findIpv4Error(embeddedIpv4);
}

function findRangeError(ip: string): string | null {
  const isUnicast = !NON_UNICAST_RANGES.includes(ipaddr.process(ip).range());
  return isUnicast ? null : 'This is not the address of a single server.';
}

function findHostNameError(host: string): string | null {
  if (/[^!-~]/.test(host)) {
    return 'Use only the letters a–z. Enter an international name in its xn-- form.';
  }
  const invalidCharacter = /[^a-z0-9.-]/.exec(host)?.[0];
  if (invalidCharacter !== undefined) {
    return `A host name cannot contain “${invalidCharacter}”.`;
  }
  if (host.length > MAX_HOST_NAME_LENGTH) {
    return `A host name has at most ${MAX_HOST_NAME_LENGTH} characters.`;
  }
  const labels = host.split('.');
  if (labels.includes('')) {
    return 'Remove the extra dot.';
  }
  if (labels.some((label) => label.length > MAX_LABEL_LENGTH)) {
    return `Each part of a host name has at most ${MAX_LABEL_LENGTH} characters.`;
  }
  if (labels.some((label) => label.startsWith('-') || label.endsWith('-'))) {
    return 'No part of a host name can start or end with a hyphen.';
  }
  // Resolvers read such a name, for example 0x7f.1, as an IPv4 address.
  if (/(^|\.)(\d+|0x[0-9a-f]+)$/.test(host)) {
    return 'The last part of a host name cannot be a number.';
  }
  return null;
}
