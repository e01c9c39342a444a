import * as fc from 'fast-check';

import { createNtpClient } from '@tests/support/createNtpClient';
import { createPhoneAt } from '@tests/support/startServices';

describe('a measurement', () => {
  it('holds the offset, the round trip and the server’s details', async () => {
    const { phone, network, runQuery } = createNtpClient();
    phone.clock.stepWallClock(-42_000);
    network.configureAllServers({
      replyFields: { leap: 1, precisionLog2: -10, rootDelayMs: 31.25, rootDispersionMs: 7.8125 },
    });

    expect(await runQuery('sntp')).toEqual({
      offsetMs: 42_000,
      rttMs: 18,
      errorBoundMs: 34.4140625,
      ip: '192.0.2.1',
      stratum: 2,
      refId: '198.51.100.7',
      leap: 1,
      version: 4,
      precisionLog2: -10,
      rootDelayMs: 31.25,
      rootDispersionMs: 7.8125,
      pollLog2: 6,
    });
  });

  it('comes from the sample with the smallest round trip under ntp', async () => {
    const { network, runQuery } = createNtpClient();
    network.configureServer('192.0.2.3', { offsetMs: 4, rttMs: 11 });

    expect(await runQuery('ntp')).toMatchObject({ offsetMs: 4, rttMs: 11, ip: '192.0.2.3' });
  });

  it('pairs the fastest request with the fastest reply under burst', async () => {
    const { network, runQuery } = createNtpClient();
    network.configureAllServers({ rttMs: 90, asymmetryMs: 30 });
    network.queueBehaviors({ rttMs: 50, asymmetryMs: -30 }, { rttMs: 70, asymmetryMs: 50 });

    expect(await runQuery('burst')).toMatchObject({ offsetMs: 0, rttMs: 50 });
  });

  it.each([
    ['1970-01-01T00:00:00Z', '2027-01-01T00:00:00Z', 1_798_761_600_000],
    ['2100-01-01T00:00:00Z', '2027-01-01T00:00:00Z', -2_303_683_200_000],
    ['1970-01-01T00:00:00Z', '2100-01-01T00:00:00Z', 4_102_444_800_000],
    ['2036-02-07T06:28:14.980Z', '2036-02-07T06:28:15.980Z', 1000],
  ])('is right with the phone at %s and the server at %s', async (device, server, expected) => {
    const { phone, runQuery } = createNtpClient(createPhoneAt(server));
    phone.clock.setWallClock(Date.parse(device));

    expect(await runQuery('ntp')).toMatchObject({ offsetMs: expected, rttMs: 18 });
  });

  it('contains the true offset within its error bound, on any link', async () => {
    const delayMs = fc.double({ min: 0, max: 900, noNaN: true });
    const property = fc.asyncProperty(
      fc.constantFrom('sntp', 'ntp', 'burst'),
      fc.array(fc.tuple(delayMs, delayMs), { minLength: 24, maxLength: 24 }),
      fc.double({ min: -1e12, max: 1e12, noNaN: true }),
      async (protocol, delays, clockErrorMs) => {
        const { phone, network, runQuery } = createNtpClient();
        phone.clock.stepWallClock(clockErrorMs);
        for (const [uplinkMs, downlinkMs] of delays) {
          network.queueBehaviors({
            rttMs: uplinkMs + downlinkMs,
            asymmetryMs: uplinkMs - downlinkMs,
          });
        }
        network.configureAllServers({ replyFields: { rootDelayMs: 0, rootDispersionMs: 0 } });

        const { offsetMs, errorBoundMs } = await runQuery(protocol);

        expect(Math.abs(offsetMs + clockErrorMs)).toBeLessThanOrEqual(errorBoundMs);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 150 });
  });
});

describe('a step of the wall clock', () => {
  it('discards the sample during which it happens', async () => {
    const { phone, runQuery } = createNtpClient();
    setTimeout(() => phone.clock.stepWallClock(600_000), 5);

    expect(await runQuery('sntp')).toMatchObject({ offsetMs: -600_000, ip: '192.0.2.2' });
  });

  it('is applied to the samples taken before it', async () => {
    const { phone, network, runQuery } = createNtpClient();
    network.queueBehaviors({ rttMs: 6 });
    setTimeout(() => phone.clock.stepWallClock(-7000), 1000);

    expect(await runQuery('ntp', { host: '192.0.2.1' })).toMatchObject({
      offsetMs: 7000,
      rttMs: 6,
    });
  });

  it('does not change the timeout', async () => {
    const { phone, network, runQuery, getElapsedMs } = createNtpClient();
    network.configureAllServers({ response: 'silent' });
    setTimeout(() => phone.clock.stepWallClock(3_600_000), 100);

    await expect(runQuery('ntp')).rejects.toMatchObject({ code: 'timeout' });
    expect(getElapsedMs()).toBe(5000);
  });

  it('is named as the cause if no other sample follows', async () => {
    const { phone, runQuery } = createNtpClient();
    setTimeout(() => phone.clock.stepWallClock(50), 5);

    await expect(runQuery('sntp', { host: '192.0.2.1', timeoutMs: 500 })).rejects.toThrow(
      'The phone’s clock changed during the sync',
    );
  });
});

describe('with no network', () => {
  it('sends nothing, not even a DNS query', async () => {
    const { phone, network, runQuery } = createNtpClient();
    phone.networkMonitor.setConnected(false);

    await expect(runQuery('ntp')).rejects.toMatchObject({
      code: 'noNetwork',
      message: 'No network connection',
    });
    expect(phone.dnsResolver.requestedHosts).toEqual([]);
    expect(network.sentDatagrams).toEqual([]);
  });
});

describe('sockets and timers', () => {
  it.each(['valid', 'silent', 'unsynchronized', 'wrongOrigin', 'RATE'] as const)(
    'are released after a query whose servers are %s',
    async (response) => {
      const { phone, network, runQuery } = createNtpClient();
      phone.dnsResolver.addresses = ['2001:db8::1', '192.0.2.1'];
      network.configureAllServers({ response });

      await Promise.allSettled([runQuery('ntp')]);

      expect(network.openSocketCount).toBe(0);
      expect(phone.timer.pendingCount).toBe(0);
    },
  );

  it('are released if a socket opens after the timeout', async () => {
    const { network, runQuery } = createNtpClient();
    const socket = await network.openSocket('ipv4', jest.fn());
    network.openSocket = () => new Promise((resolve) => setTimeout(resolve, 6000, socket));

    await expect(runQuery('ntp')).rejects.toMatchObject({ code: 'timeout' });
    await jest.advanceTimersByTimeAsync(1000);

    expect(network.openSocketCount).toBe(0);
  });
});
