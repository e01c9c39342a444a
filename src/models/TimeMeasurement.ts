export interface TimeMeasurement {
  /** Reference time minus device time: positive when the phone is behind. */
  offsetMs: number;
  rttMs: number;
  /** The true offset lies within `offsetMs` ± `errorBoundMs`. */
  errorBoundMs: number;
  ip: string;
  stratum: number;
  refId: string;
  leap: number;
  version: number;
  precisionLog2: number;
  rootDelayMs: number;
  rootDispersionMs: number;
  pollLog2: number;
}
