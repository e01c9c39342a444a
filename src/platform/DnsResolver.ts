export interface DnsResolver {
  /** Resolves to IP address literals in the system's order. Rejects on failure; has no timeout. */
  resolveHost(host: string): Promise<string[]>;
}
