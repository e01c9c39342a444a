import type { FakeDeviceClock } from './FakeDeviceClock';
import type { FakeSystemSettings } from './FakeSystemSettings';

/** `ignored`: the command exits 0 and changes nothing. */
type CommandBehavior = 'working' | 'failing' | 'ignored';

interface CommandExit {
  exitCode: number;
  output: string;
}

const SILENT_SUCCESS: CommandExit = { exitCode: 0, output: '' };
const DATE_ARGUMENT_PATTERN = /^(\d\d)(\d\d)(\d\d)(\d\d)(\d{4})\.(\d\d)$/;

/** The programs of a root shell. They act on the simulated clock and system settings. */
export class FakeRootCommands {
  alarmBehavior: CommandBehavior = 'working';
  /** `keepsFraction`: sets the seconds only, as toybox 0.7.4 to 0.8.0 does. */
  dateBehavior: CommandBehavior | 'keepsFraction' = 'working';

  private readonly clock: FakeDeviceClock;
  private readonly systemSettings: FakeSystemSettings;

  constructor(clock: FakeDeviceClock, systemSettings: FakeSystemSettings) {
    this.clock = clock;
    this.systemSettings = systemSettings;
  }

  executeCommand(command: string): CommandExit {
    const [, program = command, argument = ''] = /^(.+) (\S+)$/.exec(command) ?? [];
    switch (program) {
      case 'id':
        return { exitCode: 0, output: 'uid=0(root) gid=0(root) groups=0(root)' };
      case 'cmd alarm set-time':
        return this.callAlarmService(() => this.clock.setWallClock(Number(argument)));
      case 'cmd alarm set-timezone':
        return this.callAlarmService(() => this.setKnownZone(argument));
      case 'date -u':
        return this.runDate(argument);
      case 'settings put global auto_time':
        this.systemSettings.autoTime = argument !== '0';
        return SILENT_SUCCESS;
      case 'settings put global auto_time_zone':
        this.systemSettings.autoTimeZone = argument !== '0';
        return SILENT_SUCCESS;
      default:
        return { exitCode: 127, output: `sh: ${command}: inaccessible or not found` };
    }
  }

  private callAlarmService(applyChange: () => void): CommandExit {
    if (this.alarmBehavior === 'failing') {
      return { exitCode: 2, output: 'cmd: Failure calling service alarm: Failed transaction' };
    }
    if (this.alarmBehavior === 'working') {
      applyChange();
    }
    return SILENT_SUCCESS;
  }

  private setKnownZone(zoneId: string): void {
    if (this.systemSettings.getZoneOffsetMin(zoneId, this.clock.getWallClockMs()) !== null) {
      this.systemSettings.setTimeZoneId(zoneId);
    }
  }

  private runDate(argument: string): CommandExit {
    if (!DATE_ARGUMENT_PATTERN.test(argument)) {
      return { exitCode: 1, output: `date: bad date '${argument}'` };
    }
    const epochMs = Date.parse(argument.replace(DATE_ARGUMENT_PATTERN, '$5-$1-$2T$3:$4:$6Z'));
    // toybox prints the requested date even when it could not set it.
    const output = new Date(epochMs).toUTCString();
    if (this.dateBehavior === 'failing') {
      return { exitCode: 1, output: `date: cannot set date: Operation not permitted\n${output}` };
    }
    if (this.dateBehavior === 'working') {
      this.clock.setWallClock(epochMs);
    } else if (this.dateBehavior === 'keepsFraction') {
      this.clock.setWallClock(epochMs + (this.clock.getWallClockMs() % 1000));
    }
    return { exitCode: 0, output };
  }
}
