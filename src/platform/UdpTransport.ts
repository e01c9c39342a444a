export type IpFamily = 'ipv4' | 'ipv6';

export interface Datagram {
  bytes: Uint8Array;
  /** The sender's IP address literal, not necessarily in canonical form. */
  address: string;
  port: number;
  /** The device's wall clock when the datagram arrived, at `wallClockResolutionMs`. */
  receivedAtWallClockMs: number;
}

export interface UdpSocket {
  /** `address` must be an IP address literal, so that no DNS lookup delays the datagram. */
  sendDatagram(bytes: Uint8Array, address: string, port: number): Promise<void>;
  close(): void;
}

export interface UdpTransport {
  /** Resolves once the socket is bound to an ephemeral port. */
  openSocket(family: IpFamily, onDatagram: (datagram: Datagram) => void): Promise<UdpSocket>;
}
