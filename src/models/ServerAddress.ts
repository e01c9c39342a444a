import ipaddr from 'ipaddr.js';
import { z } from 'zod';

export const NTP_PORT = 123;

export interface ServerAddress {
  /** A lower-case host name, or an IP address in canonical form without brackets. */
  host: string;
  port: number;
}

export type ServerAddressResult =
  { isValid: true; address: ServerAddress } | { isValid: false; message: string };

const HOST_LABEL_PATTERN = /^[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?$/;

/** Parses a host name or an IP address, with an optional port, as people type and paste them. */
export function parseServerAddress(input: string): ServerAddressResult {
  const text = input
    .trim()
    .toLowerCase()
    .replace(/^ntp:\/\//, '')
    .replace(/\/+$/, '');
  if (text === '') {
    return { isValid: false, message: 'Enter a host name or IP address.' };
  }
  const match = /^\[(.+)\](?::(.*))?$/.exec(text) ?? /^([^:]+):([^:]*)$/.exec(text);
  const host = (match?.[1] ?? text).replace(/\.$/, '');
  const port = Number(match?.[2] ?? NTP_PORT);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    return { isValid: false, message: 'The port must be a number from 1 to 65535.' };
  }
  if (ipaddr.IPv6.isValid(host)) {
    return { isValid: true, address: { host: ipaddr.IPv6.parse(host).toString(), port } };
  }
  if (!host.split('.').every((label) => HOST_LABEL_PATTERN.test(label))) {
    return { isValid: false, message: 'A host name has only letters, digits, hyphens and dots.' };
  }
  return { isValid: true, address: { host, port } };
}

export function formatServerAddress({ host, port }: ServerAddress): string {
  if (port === NTP_PORT) {
    return host;
  }
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

export function isNtpPoolServer(server: string): boolean {
  return /(^|\.)pool\.ntp\.org(:\d+)?$/.test(server);
}

/** Accepts what `parseServerAddress` accepts, and outputs the canonical text. */
export const serverSchema = z.string().transform((input, context): string => {
  const result = parseServerAddress(input);
  if (!result.isValid) {
    context.addIssue({ code: 'custom', message: result.message });
    return z.NEVER;
  }
  return formatServerAddress(result.address);
});
