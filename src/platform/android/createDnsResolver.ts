import type { DnsResolver } from '@/platform/DnsResolver';

import { DnsResolverModule } from '../../../modules/dns-resolver';

export function createDnsResolver(): DnsResolver {
  return { resolveHost: (host) => DnsResolverModule.resolveHost(host) };
}
