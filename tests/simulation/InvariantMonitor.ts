import { SECOND_MS } from '@/constants/time';
import type { NewSyncEvent, SyncEvent } from '@/models/SyncEvent';
import type { Services } from '@/services/createServices';
import { isRootRefused } from '@/services/root/isRootRefused';
import type { SyncOutcome } from '@/services/sync/SyncService';
import type { FakePlatform } from '@dev/fakes/createFakePlatform';

/** Covers one uncompensated command, and is far below the error of every faulty server. */
export const CLOCK_TOLERANCE_MS = 50;

/** The error of the server that sends valid replies with a wrong time. */
export const FALSETICKER_OFFSET_MS = 355_000;

const SET_CLOCK_PATTERN = /^(cmd alarm set-time|date -u) /;
const MIN_ADDRESS_COUNT_FOR_MAJORITY = 3;

function isNear(actualMs: number, expectedMs: number) {
  return Math.abs(actualMs - expectedMs) <= CLOCK_TOLERANCE_MS;
}

function getEventKey({ bootCount, monotonicMs, kind, result, correctedMs }: NewSyncEvent) {
  return JSON.stringify({ bootCount, monotonicMs, kind, result, correctedMs });
}

/** Compares what every process does to the phone with the simulation's true state. */
export class InvariantMonitor {
  readonly violations: string[] = [];
  /** Every event that a run reported as stored, oldest first. */
  readonly storedEvents: NewSyncEvent[] = [];
  /** True from the user's request for a root check until its answer. */
  isRootCheckRequested = false;

  private readonly phone: FakePlatform;
  private runStartDatagramIndex = 0;
  /** Null until the current run has accepted a measurement. */
  private trueOffsetAtMeasurementMs: number | null = null;

  constructor(phone: FakePlatform) {
    this.phone = phone;
    const { suLauncher } = phone;
    const openSession = suLauncher.openSession.bind(suLauncher);
    const executeCommand = suLauncher.programs.executeCommand.bind(suLauncher.programs);

    suLauncher.openSession = () => {
      this.checkSuLaunch();
      return openSession();
    };
    suLauncher.programs.executeCommand = (command) => {
      const previousOffsetMs = phone.clock.getTrueOffsetMs();
      const exit = executeCommand(command);
      if (SET_CLOCK_PATTERN.test(command)) {
        this.checkClockCommand(command, previousOffsetMs);
      }
      return exit;
    };
  }

  observeServices({ referenceClock, sync }: Services) {
    referenceClock.subscribeToSnapshots(() => {
      this.trueOffsetAtMeasurementMs = this.phone.clock.getTrueOffsetMs();
    });
    sync.subscribe(({ activeTrigger, lastOutcome }, previousState) => {
      if (activeTrigger !== null && previousState.activeTrigger === null) {
        this.runStartDatagramIndex = this.phone.udpTransport.sentDatagrams.length;
        this.trueOffsetAtMeasurementMs = null;
      }
      if (activeTrigger === null && previousState.activeTrigger !== null) {
        this.checkOutcome(lastOutcome === previousState.lastOutcome ? null : lastOutcome);
      }
    });
  }

  /** Call it only while no run is in progress and the UI is closed. */
  checkForLeaks() {
    const { powerManager, suLauncher, timer, udpTransport } = this.phone;
    const openCounts = {
      sockets: udpTransport.openSocketCount,
      timers: timer.pendingCount,
      wakeLocks: powerManager.wakeLocks.size,
      shells: suLauncher.openSessionCount,
    };
    if (Object.values(openCounts).some((count) => count !== 0)) {
      this.reportViolation(`An idle process holds ${JSON.stringify(openCounts)}`);
    }
  }

  checkHistory(history: SyncEvent[]) {
    const historyKeys = new Set(history.map(getEventKey));
    for (const eventKey of this.storedEvents.map(getEventKey)) {
      if (!historyKeys.has(eventKey)) {
        this.reportViolation(`The stored event ${eventKey} is missing from the history`);
      }
    }
  }

  reportViolation(message: string) {
    this.violations.push(`${new Date().toISOString()} ${message}`);
  }

  /**
   * The client accepts a falseticker's valid reply without confirmation in two cases: it could ask
   * fewer than three addresses, or the phone's clock already agreed with it within 1 s.
   */
  private isExplainedByServer(serverOffsetMs: number) {
    const requests = this.phone.udpTransport.sentDatagrams.slice(this.runStartDatagramIndex);
    const addressCount = new Set(requests.map(({ address }) => address)).size;
    const measuredOffsetMs = (this.trueOffsetAtMeasurementMs ?? NaN) + FALSETICKER_OFFSET_MS;
    const isUndetectable =
      addressCount < MIN_ADDRESS_COUNT_FOR_MAJORITY || Math.abs(measuredOffsetMs) <= SECOND_MS;
    return (
      isNear(serverOffsetMs, 0) || (isUndetectable && isNear(serverOffsetMs, FALSETICKER_OFFSET_MS))
    );
  }

  private checkSuLaunch() {
    const record = this.phone.keyValueStorage.items.get('rootAccess');
    const storedAccess = record === undefined ? null : JSON.parse(record).values.access;
    if (isRootRefused(storedAccess) && !this.isRootCheckRequested) {
      this.reportViolation(`su was called although the stored access is "${storedAccess}"`);
    }
  }

  private checkClockCommand(command: string, previousOffsetMs: number) {
    const offsetMs = this.phone.clock.getTrueOffsetMs();
    if (this.trueOffsetAtMeasurementMs === null) {
      this.reportViolation(`"${command}" ran without an accepted measurement`);
    }
    if (offsetMs !== previousOffsetMs && !this.isExplainedByServer(-offsetMs)) {
      this.reportViolation(`"${command}" left an offset of ${offsetMs} ms`);
    }
  }

  private checkOutcome(outcome: SyncOutcome | null) {
    if (outcome === null) {
      this.reportViolation('A run ended with an exception');
      return;
    }
    const { event, isStored } = outcome;
    const expectedMs = this.trueOffsetAtMeasurementMs ?? NaN;
    if (event.applied && !this.isExplainedByServer(event.correctedMs - expectedMs)) {
      this.reportViolation(`correctedMs is ${event.correctedMs}, expected ${expectedMs}`);
    }
    if (isStored) {
      this.storedEvents.push(event);
    }
  }
}
