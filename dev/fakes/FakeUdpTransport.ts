import type { Datagram, IpFamily, UdpSocket, UdpTransport } from '@/platform/UdpTransport';
import { getIpFamily } from '@/services/ntp/ipAddress';
import { createReply, DEFAULT_SERVER_BEHAVIOR, type ServerBehavior } from '@dev/ntp/ServerBehavior';

import type { FakeDeviceClock } from './FakeDeviceClock';

interface SentDatagram {
  bytes: Uint8Array;
  address: string;
  port: number;
  trueTimeMs: number;
}

/** A network on which every address is an in-process NTP server that keeps true time. */
export class FakeUdpTransport implements UdpTransport {
  readonly sentDatagrams: SentDatagram[] = [];
  /** `openSocket` rejects for these families. */
  readonly unsupportedFamilies = new Set<IpFamily>();
  /** `sendDatagram` rejects for these families. */
  readonly unroutableFamilies = new Set<IpFamily>();
  /** Maps each reply to the datagrams that arrive, to corrupt, forge or duplicate it. */
  interceptReply: (datagram: Datagram) => Datagram[] = (datagram) => [datagram];

  private readonly clock: FakeDeviceClock;
  private readonly openSockets = new Set<UdpSocket>();
  private readonly addressBehaviors = new Map<string, Partial<ServerBehavior>>();
  private queuedBehaviors: Partial<ServerBehavior>[] = [];
  private commonBehavior = DEFAULT_SERVER_BEHAVIOR;

  constructor(clock: FakeDeviceClock) {
    this.clock = clock;
  }

  get openSocketCount(): number {
    return this.openSockets.size;
  }

  configureAllServers(changes: Partial<ServerBehavior>): void {
    this.commonBehavior = { ...this.commonBehavior, ...changes };
  }

  /** Takes precedence over `configureAllServers`. */
  configureServer(address: string, changes: Partial<ServerBehavior>): void {
    this.addressBehaviors.set(address, { ...this.addressBehaviors.get(address), ...changes });
  }

  /** Applies one entry to each of the next requests, on top of the server's configuration. */
  queueBehaviors(...behaviors: Partial<ServerBehavior>[]): void {
    this.queuedBehaviors.push(...behaviors);
  }

  resetServers(): void {
    this.commonBehavior = DEFAULT_SERVER_BEHAVIOR;
    this.addressBehaviors.clear();
    this.queuedBehaviors = [];
  }

  async openSocket(family: IpFamily, onDatagram: (datagram: Datagram) => void): Promise<UdpSocket> {
    if (this.unsupportedFamilies.has(family)) {
      throw new Error(`Simulated bind failure for family "${family}"`);
    }
    const replyTimeouts: ReturnType<typeof setTimeout>[] = [];
    const socket: UdpSocket = {
      sendDatagram: async (bytes, address, port) => {
        const isRoutable = getIpFamily(address) === family && !this.unroutableFamilies.has(family);
        if (!isRoutable || !this.openSockets.has(socket)) {
          throw new Error(`Simulated send failure for address "${address}"`);
        }
        const request = { bytes, address, port, trueTimeMs: this.clock.getTrueTimeMs() };
        this.sentDatagrams.push(request);
        const behavior = this.takeBehavior(address);
        if (behavior.response !== 'silent') {
          const deliverReply = (): void =>
            this.interceptReply(this.createDatagram(request, behavior)).forEach(onDatagram);
          replyTimeouts.push(setTimeout(deliverReply, Math.ceil(behavior.rttMs)));
        }
      },
      close: () => {
        replyTimeouts.forEach((handle) => clearTimeout(handle));
        this.openSockets.delete(socket);
      },
    };
    this.openSockets.add(socket);
    return socket;
  }

  private takeBehavior(address: string): ServerBehavior {
    return {
      ...this.commonBehavior,
      ...this.addressBehaviors.get(address),
      ...this.queuedBehaviors.shift(),
    };
  }

  private createDatagram(request: SentDatagram, behavior: ServerBehavior): Datagram {
    return {
      bytes: createReply(request.bytes, behavior, request.trueTimeMs, this.clock.getTrueTimeMs()),
      address: request.address,
      port: request.port,
      receivedAtWallClockMs: this.clock.getWallClockMs(),
    };
  }
}
