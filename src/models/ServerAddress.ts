import ipaddr from 'ipaddr.js';
import { z } from 'zod';

import { findHostError } from './findHostError';

export const NTP_PORT = 123;

export interface ServerAddress {
  /** A lower-case host name, or an IP address in canonical form without brackets. */
  host: string;
  port: number;
}

export type ServerAddressResult =
  { isValid: true; address: ServerAddress } | { isValid: false; message: string };

const MAX_PORT = 65_535;

/** Soft hyphens, zero-width characters and direction marks, which pasted text can contain. */
const INVISIBLE_PATTERN = /[\u00ad\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufeff]/g;
const TYPOGRAPHIC_HYPHEN_PATTERN = /[\u2010-\u2015\u2212]/g;
const IDEOGRAPHIC_FULL_STOP_PATTERN = /\u3002/g;

/** Parses a host name or an IP address, with an optional port, as people type and paste them. */
export function parseServerAddress(input: string): ServerAddressResult {
  const text = normalizeInput(input);
  const { host, portText } = splitHostAndPort(text);
  const message = findSyntaxError(text) ?? findHostError(host) ?? findPortError(portText);
  if (message !== null) {
    return { isValid: false, message };
  }
  const canonicalHost = host.includes(':') ? ipaddr.process(host).toString() : host;
  return { isValid: true, address: { host: canonicalHost, port: Number(portText) } };
}

export function formatServerAddress({ host, port }: ServerAddress): string {
  if (port === NTP_PORT) {
    return host;
  }
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

/** `server` is canonical text, as `serverSchema` outputs it. */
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

function normalizeInput(input: string): string {
  // NFKC maps full-width letters, digits and punctuation to ASCII.
  return input
    .normalize('NFKC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(TYPOGRAPHIC_HYPHEN_PATTERN, '-')
    .replace(IDEOGRAPHIC_FULL_STOP_PATTERN, '.')
    .trim()
    .replace(/^["'`“‘<](.*)["'`”’>]$/, '$1')
    .trim()
    .toLowerCase()
    .replace(/^ntp:\/\//, '')
    .replace(/([^:/])\/+$/, '$1');
}

/** An IPv6 address takes a port only in brackets. */
function splitHostAndPort(text: string): { host: string; portText: string } {
  const match = /^\[(.*)\](?::(.*))?$/.exec(text) ?? /^([^:]*):([^:]*)$/.exec(text);
  return {
    host: (match?.[1] ?? text).replace(/\.$/, ''),
    portText: match?.[2] ?? String(NTP_PORT),
  };
}

function findSyntaxError(text: string): string | null {
  const scheme = /^[a-z][a-z0-9+-]{0,15}:\/\//.exec(text)?.[0];
  if (scheme !== undefined) {
    return `Remove “${scheme}” from the start.`;
  }
  if (/\s/.test(text)) {
    return 'Enter one server, without spaces.';
  }
  const delimiter = /[/?#]/.exec(text)?.[0];
  if (delimiter !== undefined) {
    return `Remove “${delimiter}” and what follows it.`;
  }
  if (/[[\]]/.test(text) && !/^\[[^[\]]*\](:.*)?$/.test(text)) {
    return 'Put both brackets around the address, as in [2001:db8::1]:123.';
  }
  return null;
}

function findPortError(portText: string): string | null {
  const port = Number(portText);
  const isValid = /^\d+$/.test(portText) && port >= 1 && port <= MAX_PORT;
  return isValid ? null : `The port must be a number from 1 to ${MAX_PORT}.`;
}
