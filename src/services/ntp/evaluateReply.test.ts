import { createNtpClient } from '@tests/support/createNtpClient';

const SERVER_TIME_MS = Date.parse('2027-01-01T00:00:00.009Z');

describe('a reply', () => {
  it.each([
    [{ stratum: 0 }, 'Server’s own clock is not synchronised'],
    [{ stratum: 16 }, 'Server’s own clock is not synchronised'],
    [{ leap: 3 }, 'Server’s own clock is not synchronised'],
    [{ rootDelayMs: 16_000, rootDispersionMs: 8000 }, 'Server’s own clock is not synchronised'],
    [{ precisionLog2: 127 }, 'Server’s own clock is not synchronised'],
    [{ mode: 3 }, 'Server did not reply with the time'],
    [{ mode: 5 }, 'Server did not reply with the time'],
    [{ version: 0 }, 'Server did not reply with the time'],
    [{ transmitEpochMs: null }, 'Server sent an invalid time'],
    [{ receiveEpochMs: null }, 'Server sent an invalid time'],
    [{ transmitEpochMs: SERVER_TIME_MS - 2 }, 'Server sent an invalid time'],
    [{ transmitEpochMs: SERVER_TIME_MS + 20 }, 'Server sent an invalid time'],
  ])('with %j is rejected', async (replyFields, message) => {
    const { network, runQuery } = createNtpClient();
    network.configureAllServers({ replyFields });

    await expect(runQuery('ntp', { host: '192.0.2.1' })).rejects.toMatchObject({
      code: 'badReply',
      message,
    });
  });

  it.each([{ stratum: 1 }, { stratum: 15 }, { leap: 2 }, { version: 3 }])(
    'with %j is accepted',
    async (replyFields) => {
      const { network, runQuery } = createNtpClient();
      network.configureAllServers({ replyFields });

      expect(await runQuery('sntp')).toMatchObject(replyFields);
    },
  );

  it('from a server with a coarse clock never gives a negative round trip', async () => {
    const { network, runQuery } = createNtpClient();
    network.configureAllServers({
      replyFields: { precisionLog2: -5, transmitEpochMs: SERVER_TIME_MS + 31 },
    });

    expect(await runQuery('sntp')).toMatchObject({ rttMs: 13 });
  });

  it('that is rejected ends a single-address query at once', async () => {
    const { network, runQuery, getElapsedMs } = createNtpClient();
    network.configureAllServers({ response: 'unsynchronized' });

    await expect(runQuery('ntp', { host: '192.0.2.1' })).rejects.toThrow();
    expect(getElapsedMs()).toBe(18);
  });

  it.each(['sntp', 'ntp', 'burst'] as const)(
    'at stratum 0 makes %s use the host’s other address',
    async (protocol) => {
      const { phone, network, runQuery } = createNtpClient();
      phone.dnsResolver.addresses = ['192.0.2.1', '192.0.2.2'];
      network.configureServer('192.0.2.1', { rttMs: 2, replyFields: { stratum: 0 } });

      expect(await runQuery(protocol)).toMatchObject({ ip: '192.0.2.2', offsetMs: 0 });
    },
  );
});
