import type { Platform } from '@/platform/Platform';
import { createServices, type Services } from '@/services/createServices';
import type { FakePlatform } from '@dev/fakes/createFakePlatform';

function createPendingPromise() {
  return new Promise<never>(() => undefined);
}

function isClosable(value: unknown): value is { close(): void } {
  return typeof value === 'object' && value !== null && 'close' in value;
}

/** The real service graph in a process that can be killed at any instant. */
export class SimulatedProcess {
  readonly services: Services;
  isAlive = true;

  private readonly resourceReleases: (() => void)[] = [];

  constructor(phone: FakePlatform) {
    const capabilities = Object.entries(phone).map(([name, value]) => [
      name,
      this.guardCalls(value),
    ]);
    const platform: Platform = {
      ...Object.fromEntries(capabilities),
      clock: phone.clock,
      createDatabaseAdapter: (options) => this.guardCalls(phone.createDatabaseAdapter(options)),
    };
    this.services = createServices(platform);
  }

  /** Releases what the system would: timers, listeners, locks, sockets and shells. */
  kill() {
    this.isAlive = false;
    this.resourceReleases.splice(0).forEach((releaseResource) => releaseResource());
  }

  /** After `kill`, no call reaches `target`, and no pending call settles. */
  private guardCalls<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get: (_, key) => {
        const member: unknown = Reflect.get(target, key);
        if (typeof member !== 'function') {
          return member;
        }
        return (...args: unknown[]) =>
          this.isAlive ? this.trackResult(member.apply(target, args)) : createPendingPromise();
      },
    });
  }

  /** A platform call hands over a resource as a release function or as an object with `close`. */
  private trackResult(result: unknown): unknown {
    if (result instanceof Promise) {
      return result
        .then((value) => this.trackResult(value))
        .finally(() => (this.isAlive ? undefined : createPendingPromise()));
    }
    if (typeof result === 'function') {
      this.trackResource(() => result());
    }
    if (isClosable(result)) {
      this.trackResource(() => result.close());
      return this.guardCalls(result);
    }
    return result;
  }

  private trackResource(releaseResource: () => void) {
    if (this.isAlive) {
      this.resourceReleases.push(releaseResource);
    } else {
      releaseResource();
    }
  }
}
