import type {
  BackgroundSchedule,
  BackgroundScheduler,
  BackgroundTrigger,
} from '@/platform/BackgroundScheduler';

import type { FakeDeviceClock } from './FakeDeviceClock';
import type { FakeNetworkMonitor } from './FakeNetworkMonitor';

type BackgroundTask = (trigger: BackgroundTrigger) => Promise<void>;
type JobId = BackgroundTrigger | 'retry';

interface Job {
  trigger: BackgroundTrigger;
  dueMonotonicMs: number;
}

/** Android's JobScheduler: each job counts elapsed time, and then waits for a network. */
export class FakeBackgroundScheduler implements BackgroundScheduler {
  schedule: BackgroundSchedule = { intervalMs: null, syncOnBoot: false };

  private readonly clock: FakeDeviceClock;
  private readonly networkMonitor: FakeNetworkMonitor;
  private readonly pendingJobs = new Map<JobId, Job>();
  private task: BackgroundTask | null = null;
  private isDozing = false;
  private timeoutHandle: ReturnType<typeof setTimeout> | undefined;

  constructor(clock: FakeDeviceClock, networkMonitor: FakeNetworkMonitor) {
    this.clock = clock;
    this.networkMonitor = networkMonitor;
    networkMonitor.changeListeners.addListener(() => this.restartTimeout());
  }

  async setSchedule(schedule: BackgroundSchedule): Promise<void> {
    const hasIntervalChanged = schedule.intervalMs !== this.schedule.intervalMs;
    this.schedule = schedule;
    for (const [jobId, { trigger }] of this.pendingJobs) {
      if (!this.isTriggerEnabled(trigger)) {
        this.removeJob(jobId);
      }
    }
    if (hasIntervalChanged) {
      this.addIntervalJob();
    }
  }

  async restartInterval(): Promise<void> {
    this.addIntervalJob();
  }

  async scheduleRetry(trigger: BackgroundTrigger, delayMs: number): Promise<void> {
    if (this.isTriggerEnabled(trigger)) {
      this.addJob('retry', trigger, delayMs);
    }
  }

  async cancelRetry(): Promise<void> {
    this.removeJob('retry');
  }

  async getNextRunMonotonicMs(): Promise<number | null> {
    return this.getEarliestDueMs();
  }

  /** Registers what a job runs, as the phone entry does with `services.runBackgroundTask`. */
  setTask(task: BackgroundTask): void {
    this.task = task;
  }

  /** Runs the task at once, whatever the network and the schedule, and resolves when it ends. */
  async runTaskNow(trigger: BackgroundTrigger = 'interval'): Promise<void> {
    await this.task?.(trigger);
  }

  /** Doze defers every job until it ends. */
  setDozing(isDozing: boolean): void {
    this.isDozing = isDozing;
    this.restartTimeout();
  }

  /** Does what the boot receiver does. Call it after `clock.simulateReboot`. */
  simulateBoot(): void {
    this.removeJob('retry');
    this.addIntervalJob();
    if (this.schedule.syncOnBoot) {
      this.addJob('boot', 'boot', 0);
    }
  }

  private isTriggerEnabled(trigger: BackgroundTrigger): boolean {
    return trigger === 'boot' ? this.schedule.syncOnBoot : this.schedule.intervalMs !== null;
  }

  private addIntervalJob(): void {
    if (this.schedule.intervalMs !== null) {
      this.addJob('interval', 'interval', this.schedule.intervalMs);
    }
  }

  private addJob(jobId: JobId, trigger: BackgroundTrigger, delayMs: number): void {
    this.pendingJobs.set(jobId, { trigger, dueMonotonicMs: this.clock.getMonotonicMs() + delayMs });
    this.restartTimeout();
  }

  private removeJob(jobId: JobId): void {
    this.pendingJobs.delete(jobId);
    this.restartTimeout();
  }

  private getEarliestDueMs(): number | null {
    const dueTimesMs = [...this.pendingJobs.values()].map((job) => job.dueMonotonicMs);
    return dueTimesMs.length === 0 ? null : Math.min(...dueTimesMs);
  }

  private restartTimeout(): void {
    clearTimeout(this.timeoutHandle);
    const dueMonotonicMs = this.getEarliestDueMs();
    if (dueMonotonicMs !== null && this.networkMonitor.isConnected && !this.isDozing) {
      const delayMs = Math.max(0, Math.ceil(dueMonotonicMs - this.clock.getMonotonicMs()));
      this.timeoutHandle = setTimeout(() => this.startDueJobs(), delayMs);
    }
  }

  private startDueJobs(): void {
    const nowMs = this.clock.getMonotonicMs();
    const dueJobs = [...this.pendingJobs].filter(([, job]) => job.dueMonotonicMs <= nowMs);
    for (const [jobId, { trigger }] of dueJobs) {
      this.pendingJobs.delete(jobId);
      if (jobId === 'interval') {
        this.addIntervalJob();
      }
      // As on Android, a task that fails ends its own job and leaves the schedule intact.
      this.runTaskNow(trigger).catch(() => undefined);
    }
    this.restartTimeout();
  }
}
