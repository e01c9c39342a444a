import type { DnsResolver } from '@/platform/DnsResolver';

export class FakeDnsResolver implements DnsResolver {
  readonly requestedHosts: string[] = [];
  /** The answer for every host. The defaults are reserved for documentation (RFC 5737). */
  addresses = ['192.0.2.1', '192.0.2.2', '192.0.2.3', '192.0.2.4'];
  delayMs = 0;
  shouldFail = false;

  async resolveHost(host: string): Promise<string[]> {
    this.requestedHosts.push(host);
    if (this.delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    }
    if (this.shouldFail) {
      throw new Error(`Simulated lookup failure for host "${host}"`);
    }
    return this.addresses;
  }
}
