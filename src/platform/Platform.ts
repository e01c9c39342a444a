import type { AppLifecycle } from './AppLifecycle';
import type { BackgroundScheduler } from './BackgroundScheduler';
import type { CountdownOverlay } from './CountdownOverlay';
import type { DatabaseAdapterFactory } from './DatabaseAdapterFactory';
import type { DeviceClock } from './DeviceClock';
import type { DnsResolver } from './DnsResolver';
import type { FileSharer } from './FileSharer';
import type { Haptics } from './Haptics';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LocationProvider } from './LocationProvider';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Notifier } from './Notifier';
import type { PipPlayer } from './PipPlayer';
import type { PowerManager } from './PowerManager';
import type { RandomSource } from './RandomSource';
import type { SuLauncher } from './SuLauncher';
import type { SystemSettings } from './SystemSettings';
import type { Timer } from './Timer';
import type { UdpTransport } from './UdpTransport';

/** Every device capability that the services use. An entry point supplies the implementations. */
export interface Platform {
  appLifecycle: AppLifecycle;
  backgroundScheduler: BackgroundScheduler;
  clock: DeviceClock;
  countdownOverlay: CountdownOverlay;
  createDatabaseAdapter: DatabaseAdapterFactory;
  dnsResolver: DnsResolver;
  fileSharer: FileSharer;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  locationProvider: LocationProvider;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  pipPlayer: PipPlayer;
  powerManager: PowerManager;
  randomSource: RandomSource;
  suLauncher: SuLauncher;
  systemSettings: SystemSettings;
  timer: Timer;
  udpTransport: UdpTransport;
}
