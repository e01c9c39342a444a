import { NativeModules } from 'react-native';

import { createNtpTimeSource } from '@/services/ntp/createNtpTimeSource';
import { FakeUdpSocketsModule } from '@tests/support/native/FakeUdpSocketsModule';
import { advanceUntilSettled, createPhoneAt } from '@tests/support/startServices';

// The library's own JS runs here. It reads its native module on import, so that comes first.
const nativeModule = new FakeUdpSocketsModule();
NativeModules.UdpSockets = nativeModule;
const { createUdpTransport } =
  jest.requireActual<typeof import('./createUdpTransport')>('./createUdpTransport');

function setUpTransport() {
  const phone = createPhoneAt();
  nativeModule.resetState(phone.udpTransport);
  const udpTransport = createUdpTransport();
  const timeSource = createNtpTimeSource({ ...phone, udpTransport });
  const queryServer = (host: string) => advanceUntilSettled(timeSource.query(host, 'sntp', 5000));
  return { phone, udpTransport, queryServer };
}

beforeEach(() => {
  // The library logs each bind and close in a development build.
  jest.spyOn(console, 'log').mockImplementation();
});

describe('createUdpTransport', () => {
  it.each(['192.0.2.1', '2001:db8::1', 'fe80::1%wlan0'])('queries %s', async (ip) => {
    const { phone, queryServer } = setUpTransport();
    phone.clock.stepWallClock(-3000);

    expect(await queryServer(ip)).toMatchObject({ ip, offsetMs: 3000, rttMs: 18 });
  });

  it.each([0, 0.25, 0.5, 0.99])(
    'errs by at most 1 ms when the JS thread is blocked for 100 ms, %d ms into a clock tick',
    async (phaseMs) => {
      const { phone, queryServer } = setUpTransport();
      phone.clock.stepWallClock(phaseMs);
      nativeModule.eventDelayMs = 100;

      const { offsetMs } = await queryServer('192.0.2.1');

      expect(Math.abs(offsetMs - phone.clock.getTrueOffsetMs())).toBeLessThanOrEqual(1);
    },
  );

  it('moves the offset by 0.25 ms when the JS thread is blocked for 100 ms', async () => {
    const { queryServer } = setUpTransport();
    const unblocked = await queryServer('192.0.2.1');
    nativeModule.eventDelayMs = 100;

    const blocked = await queryServer('192.0.2.1');

    expect(blocked.offsetMs - unblocked.offsetMs).toBe(-0.25);
  });

  it('passes a datagram to the native module synchronously', async () => {
    const { phone, udpTransport } = setUpTransport();
    const socket = await udpTransport.openSocket('ipv4', jest.fn());

    socket.sendDatagram(Uint8Array.of(1, 2, 3), '192.0.2.1', 1123);

    expect(phone.udpTransport.sentDatagrams).toMatchObject([
      { bytes: Buffer.of(1, 2, 3), address: '192.0.2.1', port: 1123 },
    ]);
  });

  it('rejects a failed send with an Error', async () => {
    const { phone, udpTransport } = setUpTransport();
    phone.udpTransport.unroutableFamilies.add('ipv6');
    const socket = await udpTransport.openSocket('ipv6', jest.fn());

    await expect(socket.sendDatagram(Uint8Array.of(1), '2001:db8::1', 123)).rejects.toThrow(
      'UDP send to address "2001:db8::1" failed: Simulated send failure',
    );
  });

  it('releases the native socket when binding fails', async () => {
    const { phone, udpTransport } = setUpTransport();
    phone.udpTransport.unsupportedFamilies.add('ipv6');

    await expect(udpTransport.openSocket('ipv6', jest.fn())).rejects.toThrow(
      'UDP bind to address "::" failed',
    );
    expect(nativeModule.clients.size).toBe(0);
  });

  it('releases the native socket after a query', async () => {
    const { queryServer } = setUpTransport();

    await queryServer('192.0.2.1');

    expect(nativeModule.clients.size).toBe(0);
  });

  it('does not throw when the native close fails', async () => {
    const { udpTransport } = setUpTransport();
    const socket = await udpTransport.openSocket('ipv4', jest.fn());
    nativeModule.clients.clear();

    expect(() => socket.close()).not.toThrow();
  });
});
