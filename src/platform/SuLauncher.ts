/** `output` is stdout and stderr, merged. */
export type CommandResult =
  | { status: 'completed'; exitCode: number; output: string }
  | { status: 'shellExited'; exitCode: number; output: string }
  | { status: 'timeout' };

export interface SuSession {
  /** Runs one command at a time. After `shellExited` or `timeout`, only `close` may be called. */
  runCommand(command: string, timeoutMs: number): Promise<CommandResult>;
  close(): void;
}

export interface SuLauncher {
  /**
   * Starts `su -c sh` and resolves without waiting for the grant, which the first command awaits.
   * Resolves to null if there is no `su` executable.
   */
  openSession(): Promise<SuSession | null>;
}
