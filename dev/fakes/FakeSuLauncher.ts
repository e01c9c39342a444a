import type { CommandResult, SuLauncher, SuSession } from '@/platform/SuLauncher';

import type { FakeDeviceClock } from './FakeDeviceClock';
import { FakeRootCommands } from './FakeRootCommands';
import type { FakeSystemSettings } from './FakeSystemSettings';

/** `hidden`: `su` exits 127, as under KernelSU. `unanswered`: the prompt stays open. */
export type FakeRootAccess = 'absent' | 'hidden' | 'granted' | 'denied' | 'unanswered';

/** A simulated `su`. The latencies are functions, so that they can follow a distribution. */
export class FakeSuLauncher implements SuLauncher {
  readonly programs: FakeRootCommands;
  /** Every command that a granted shell has run. */
  readonly executedCommands: string[] = [];
  access: FakeRootAccess = 'absent';
  /** A hung shell is granted, and then finishes no further command. */
  isShellHung = false;
  launchCount = 0;
  openSessionCount = 0;

  /** From the launch to the grant or refusal, the prompt included. */
  getStartupLatencyMs = (): number => 80;
  /** From sending a command to its effect. */
  getCommandLatencyMs = (): number => 20;
  /** From the effect of a command to its result. */
  getExitLatencyMs = (): number => 2;
  /** A benchmark replaces this to advance a simulated clock by fractions of a millisecond. */
  waitForDelay = (delayMs: number): Promise<void> =>
    new Promise((resolve) => setTimeout(resolve, delayMs));

  constructor(clock: FakeDeviceClock, systemSettings: FakeSystemSettings) {
    this.programs = new FakeRootCommands(clock, systemSettings);
  }

  async openSession(): Promise<SuSession | null> {
    this.launchCount += 1;
    if (this.access === 'absent') {
      return null;
    }
    this.openSessionCount += 1;
    let state: 'starting' | 'ready' | 'ended' | 'closed' = 'starting';
    const isClosed = (): boolean => state === 'closed';

    const runCommand = async (command: string, timeoutMs: number): Promise<CommandResult> => {
      if (state === 'ended' || state === 'closed') {
        throw new Error(`runCommand("${command}") was called on a session that is ${state}`);
      }
      const isStarting = state === 'starting';
      const failure = await (isStarting ? this.startShell(timeoutMs) : this.checkShell(timeoutMs));
      if (!isClosed()) {
        state = failure === null ? 'ready' : 'ended';
      }
      return failure ?? this.executeCommand(command, isClosed);
    };
    const close = (): void => {
      this.openSessionCount -= isClosed() ? 0 : 1;
      state = 'closed';
    };
    return { runCommand, close };
  }

  /** Resolves to null once the shell is granted. */
  private async startShell(timeoutMs: number): Promise<CommandResult | null> {
    const latencyMs = this.access === 'unanswered' ? Infinity : this.getStartupLatencyMs();
    await this.waitForDelay(Math.min(latencyMs, timeoutMs));
    if (latencyMs > timeoutMs) {
      return { status: 'timeout' };
    }
    if (this.access === 'hidden') {
      return { status: 'shellExited', exitCode: 127, output: 'su: inaccessible or not found' };
    }
    if (this.access !== 'granted') {
      return { status: 'shellExited', exitCode: 13, output: 'Permission denied' };
    }
    return null;
  }

  /** Resolves to null unless the shell is hung. */
  private async checkShell(timeoutMs: number): Promise<CommandResult | null> {
    if (!this.isShellHung) {
      return null;
    }
    await this.waitForDelay(timeoutMs);
    return { status: 'timeout' };
  }

  private async executeCommand(command: string, isClosed: () => boolean): Promise<CommandResult> {
    await this.waitForDelay(this.getCommandLatencyMs());
    if (isClosed()) {
      return { status: 'shellExited', exitCode: 137, output: '' };
    }
    this.executedCommands.push(command);
    const exit = this.programs.executeCommand(command);
    await this.waitForDelay(this.getExitLatencyMs());
    return { status: 'completed', ...exit };
  }
}
