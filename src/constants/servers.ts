export const SERVER_PRESETS = [
  { name: 'NTP Pool', server: 'pool.ntp.org' },
  { name: 'Cloudflare', server: 'time.cloudflare.com' },
] as const;

/** The NTP Pool asks a simple client for at most one query in this many minutes. */
export const POOL_ADVISED_INTERVAL_MIN = 30;

/** The server input, as First launch and Settings both show it. */
export const SERVER_FIELD_PROPS = {
  label: 'Host name or IP address',
  hint: 'Add a port only if it is not 123.',
  keyboardType: 'url',
} as const;
