export interface TzResolution {
  /** Epoch milliseconds. */
  at: number;
  lat: number;
  lon: number;
  source: 'gps' | 'network';
  zone: string;
  appliedBy: 'root' | 'user';
}
