import { randomInt, randomLcg } from 'd3-random';

import type { Unsubscribe } from '@/platform/Unsubscribe';
import { createPhoneAt } from '@tests/support/startServices';

import { InvariantMonitor } from './InvariantMonitor';
import { SimulatedProcess } from './SimulatedProcess';

/** One phone with the app installed. A job, or the user, starts a process whenever none runs. */
export class Simulation {
  readonly phone = createPhoneAt();
  readonly monitor = new InvariantMonitor(this.phone);
  readonly getRandomFraction: () => number;
  /** Only this address is ever a falseticker, so that falsetickers never form a majority. */
  readonly falsetickerAddress: string;

  private process: SimulatedProcess | null = null;
  private uiSubscriptions: Unsubscribe[] = [];

  constructor(seed: number) {
    // Consecutive integer seeds would start a linear congruential generator with similar values.
    this.getRandomFraction = randomLcg((seed * Math.SQRT2) % 1);
    this.falsetickerAddress = this.getRandomItem(this.phone.dnsResolver.addresses);
    this.phone.appLifecycle.setForeground(false);
    this.phone.backgroundScheduler.setTask((trigger) =>
      this.getServices().runBackgroundTask(trigger),
    );
  }

  /** `max` is exclusive. */
  getRandomInteger(min: number, max: number) {
    return randomInt.source(this.getRandomFraction)(min, max)();
  }

  getRandomItem<Item>(items: readonly Item[]) {
    return items[this.getRandomInteger(0, items.length)];
  }

  getServices() {
    if (this.process === null) {
      this.process = new SimulatedProcess(this.phone);
      this.monitor.observeServices(this.process.services);
    }
    return this.process.services;
  }

  /** Does what mounting the UI does. Resolves to null if the app shows its storage error screen. */
  async openApp() {
    this.closeApp();
    const services = this.getServices();
    this.phone.appLifecycle.setForeground(true);
    try {
      await services.loadState();
    } catch {
      return null;
    }
    this.uiSubscriptions = [
      services.scheduler.startMonitoring(),
      services.timeZone.startMonitoring(),
    ];
    return services;
  }

  closeApp() {
    this.phone.appLifecycle.setForeground(false);
    this.uiSubscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
  }

  killProcess() {
    this.process?.kill();
    this.process = null;
    this.closeApp();
  }

  rebootPhone(wallClockMs?: number) {
    this.killProcess();
    this.phone.clock.simulateReboot(wallClockMs);
    this.phone.backgroundScheduler.simulateBoot();
  }
}
