import type {
  Coordinates,
  LocationProvider,
  LocationSource,
  PositionResult,
} from '@/platform/LocationProvider';
import type { PermissionStatus } from '@/platform/PermissionStatus';

export const SAMPLE_POSITIONS = {
  Berlin: { lat: 52.52, lon: 13.405 },
  Kathmandu: { lat: 27.717, lon: 85.324 },
  Kyiv: { lat: 50.45, lon: 30.523 },
  Tokyo: { lat: 35.682, lon: 139.759 },
  Toronto: { lat: 43.653, lon: -79.383 },
  /** In Spain, 6 km from Portugal, which is one hour behind. */
  Badajoz: { lat: 38.879, lon: -6.97 },
} satisfies Record<string, Coordinates>;

export class FakeLocationProvider implements LocationProvider {
  permission: PermissionStatus = 'undetermined';
  /** What the simulated user answers to the permission prompt. */
  promptResponse: PermissionStatus = 'granted';
  promptCount = 0;
  /** Empty simulates location switched off. */
  enabledSources: LocationSource[] = ['gps', 'network'];
  /** A request to one of these never settles, like GPS indoors. */
  unresponsiveSources: LocationSource[] = [];
  hasPlayServices = true;
  /** Null simulates a request that ends with no fix. */
  position: Coordinates | null = SAMPLE_POSITIONS.Tokyo;
  readonly requestedSources: LocationSource[] = [];

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined' || this.permission === 'denied') {
      this.promptCount += 1;
      this.permission = this.promptResponse;
    }
    return this.permission;
  }

  async getEnabledSources(): Promise<LocationSource[]> {
    return this.enabledSources;
  }

  async getPosition(source: LocationSource): Promise<PositionResult> {
    this.requestedSources.push(source);
    if (!this.hasPlayServices) {
      return { status: 'noPlayServices' };
    }
    if (this.unresponsiveSources.includes(source)) {
      return new Promise(() => undefined);
    }
    return this.position === null ? { status: 'noFix' } : { status: 'ok', ...this.position };
  }
}
