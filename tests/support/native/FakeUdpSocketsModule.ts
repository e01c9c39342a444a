import ipaddr from 'ipaddr.js';
import { DeviceEventEmitter } from 'react-native';

import type { Datagram, UdpSocket, UdpTransport } from '@/platform/UdpTransport';
import { getIpFamily } from '@/services/ntp/ipAddress';

type Callback = (error?: { key: string; message: string } | null, result?: object) => void;

/** `NativeModules.UdpSockets` as react-native-udp's UdpSockets.java behaves, over `network`. */
export class FakeUdpSocketsModule {
  readonly clients = new Map<number, UdpSocket | null>();
  /** How long an event waits for the JS thread after the native thread has timestamped it. */
  eventDelayMs = 0;

  private network!: UdpTransport;

  resetState(network: UdpTransport) {
    this.network = network;
    this.clients.clear();
    this.eventDelayMs = 0;
  }

  createSocket(id: number) {
    this.clients.set(id, null);
  }

  bind(id: number, port: number, address: string, _options: object, callback: Callback) {
    this.network
      .openSocket(getIpFamily(address), (datagram) => this.emitDatagram(id, datagram))
      .then(
        (socket) => {
          this.clients.set(id, socket);
          callback(null, { address, port });
        },
        ({ message }) => callback({ key: 'socketAlreadyBoundError', message }),
      );
  }

  send(id: number, base64: string, port: number, address: string, callback: Callback) {
    const socket = this.clients.get(id);
    if (!socket) {
      callback({ key: 'clientNotFound', message: `no client found with id ${id}` });
      return;
    }
    socket.sendDatagram(Buffer.from(base64, 'base64'), address, port).then(
      () => callback(),
      ({ message }) => callback({ key: 'sendError', message }),
    );
  }

  close(id: number, callback: Callback) {
    if (!this.clients.has(id)) {
      callback({ key: 'clientNotFound', message: `no client found with id ${id}` });
      return;
    }
    this.clients.get(id)?.close();
    callback();
    this.clients.delete(id);
  }

  private emitDatagram(id: number, { bytes, address, port, receivedAtWallClockMs }: Datagram) {
    const event = {
      data: Buffer.from(bytes).toString('base64'),
      address: ipaddr.parse(address).toNormalizedString(),
      port,
      ts: String(receivedAtWallClockMs),
    };
    const emitEvent = () => DeviceEventEmitter.emit(`udp-${id}-data`, event);
    if (this.eventDelayMs === 0) {
      emitEvent();
    } else {
      setTimeout(emitEvent, this.eventDelayMs);
    }
  }
}
