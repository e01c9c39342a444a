import type { Settings } from '@/models/Settings';
import type { FakePlatform } from '@dev/fakes/createFakePlatform';
import type { PreviewSession } from '@dev/preview/PreviewSession';

/** A starting state of the preview. The fields apply in this order, before the first render. */
export interface Scenario {
  /** One sentence, shown in the simulation controls. */
  description: string;
  /** True time at the start, in ISO 8601. The default is 2027-01-09T13:32:37.400Z. */
  startTime?: string;
  /** Runs before the services exist. `phone` is online, exact, without root and in Europe/Berlin. */
  arrangePhone?(phone: FakePlatform): void | Promise<void>;
  /** Saved over the defaults. `firstLaunchCompleted` is true unless it is given here. */
  settings?: Partial<Settings>;
  /** Runs once the services have loaded their state. */
  arrangeApp?(session: PreviewSession): void | Promise<void>;
}

/** Each key is a value of the `scenario` URL parameter, unique across all areas. */
export type ScenarioGroup = Record<string, Scenario>;
