/** The zone in which the app shows times. */
export interface DisplayZone {
  /** An IANA ID such as "Europe/Berlin", or a custom offset such as "UTC+05:45". */
  name: string;
  /** Minutes east of UTC. */
  getOffsetMin(epochMs: number): number;
  /** A short label such as "CET", or "UTC+04:00" where the zone has no abbreviation. */
  getAbbreviation(epochMs: number): string;
}
