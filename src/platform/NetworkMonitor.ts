export interface NetworkMonitor {
  /** True on any network, validated or not: a LAN-only network can reach a time server. */
  hasNetwork(): Promise<boolean>;
}
