import type { ReadonlyStore } from '@/services/ReadonlyStore';

export type RootAccess = 'granted' | 'denied' | 'absent';

/** `applied`: the change was read back. `failed`: the shell was granted, but the change was not. */
export type RootCommandOutcome = 'applied' | 'failed' | 'denied' | 'absent';

export interface RootState {
  /** The last answer from `su`, or null before the first call. */
  access: RootAccess | null;
  /** True from a refusal in root mode until the user answers the offer to switch to rootless. */
  isRootlessOfferPending: boolean;
}

/** While `access` is `denied` or `absent`, only `probe` calls `su`; the others return that value. */
export interface RootShell extends ReadonlyStore<RootState> {
  loadState(): Promise<void>;
  /** Can show the superuser prompt, so it must follow a user's request or the first launch. */
  probe(): Promise<RootAccess>;
  /** `epochMs` is the reference time at the moment of the call. */
  setTime(epochMs: number): Promise<RootCommandOutcome>;
  setTimeZone(zoneId: string): Promise<RootCommandOutcome>;
  disableAutoTime(): Promise<RootCommandOutcome>;
  disableAutoTimeZone(): Promise<RootCommandOutcome>;
  dismissRootlessOffer(): Promise<void>;
}
