/** Zones without daylight saving time, by their offset in minutes east of UTC. */
const FRACTIONAL_OFFSET_ZONE_IDS = new Map([
  [-570, 'Pacific/Marquesas'],
  [210, 'Asia/Tehran'],
  [270, 'Asia/Kabul'],
  [330, 'Asia/Kolkata'],
  [345, 'Asia/Kathmandu'],
  [390, 'Asia/Yangon'],
  [525, 'Australia/Eucla'],
  [570, 'Australia/Darwin'],
]);

/** Android accepts only zone IDs. Returns one that stays at `offsetMin` all year, or null. */
export function getFixedZoneId(offsetMin: number): string | null {
  if (offsetMin % 60 !== 0) {
    return FRACTIONAL_OFFSET_ZONE_IDS.get(offsetMin) ?? null;
  }
  if (offsetMin === 0) {
    return 'Etc/UTC';
  }
  // These IDs use the POSIX sign: Etc/GMT-5 is five hours east of UTC.
  return `Etc/GMT${offsetMin > 0 ? '-' : '+'}${Math.abs(offsetMin) / 60}`;
}
