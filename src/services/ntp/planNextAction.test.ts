import { createNtpClient } from '@tests/support/createNtpClient';

describe('the sampling schedule', () => {
  it.each([
    ['sntp', 4, 1],
    ['ntp', 4, 4],
    ['burst', 4, 24],
    ['burst', 2, 16],
    ['burst', 1, 8],
  ] as const)('of %s on %d addresses has %d requests', async (protocol, addressCount, expected) => {
    const { phone, network, runQuery } = createNtpClient();
    phone.dnsResolver.addresses = phone.dnsResolver.addresses.slice(0, addressCount);

    await runQuery(protocol);

    expect(network.sentDatagrams).toHaveLength(expected);
  });

  it('uses the addresses in turn', async () => {
    const { phone, runQuery, getDestinations } = createNtpClient();
    phone.dnsResolver.addresses = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];

    await runQuery('ntp');

    expect(getDestinations()).toEqual(['192.0.2.1', '192.0.2.2', '192.0.2.3', '192.0.2.1']);
  });

  it('sends the next request on a reply, or after 500 ms without one', async () => {
    const { network, runQuery, getSendTimesMs } = createNtpClient();
    network.configureServer('192.0.2.2', { response: 'silent' });

    await runQuery('ntp');

    expect(getSendTimesMs()).toEqual([0, 18, 518, 536]);
  });

  it('leaves over 2 s between requests to one address', async () => {
    const { runQuery, getSendTimesMs } = createNtpClient();

    await runQuery('ntp', { host: '192.0.2.1' });

    expect(getSendTimesMs()).toEqual([0, 2050, 4100, 6150]);
  });

  it('exceeds the request count until the first valid reply', async () => {
    const { network, runQuery, getSendTimesMs } = createNtpClient();
    network.queueBehaviors({ response: 'silent' }, { response: 'silent' });

    await runQuery('sntp');

    expect(getSendTimesMs()).toEqual([0, 500, 1000]);
  });

  it('ends in bounded time if every request after the first is lost', async () => {
    const { network, runQuery, getElapsedMs } = createNtpClient();
    network.configureAllServers({ response: 'silent' });
    network.queueBehaviors({ response: 'valid', offsetMs: 12 });

    expect(await runQuery('ntp', { timeoutMs: 30_000 })).toMatchObject({ offsetMs: 12 });
    expect(getElapsedMs()).toBe(1518);
  });

  it.each(['sntp', 'ntp'] as const)(
    'of %s waits on a slow link for the replies that confirm a large offset',
    async (protocol) => {
      const { network, runQuery } = createNtpClient();
      network.configureAllServers({ rttMs: 3000, offsetMs: 60_000 });

      expect(await runQuery(protocol)).toMatchObject({ offsetMs: 60_000, rttMs: 3000 });
    },
  );
});

describe('the timeout', () => {
  it.each([
    [500, 'Server did not answer in 500 ms'],
    [2250, 'Server did not answer in 2.25 s'],
    [5000, 'Server did not answer in 5 s'],
    [30_000, 'Server did not answer in 30 s'],
  ])('ends a query to a silent server after %d ms', async (timeoutMs, message) => {
    const { network, runQuery, getElapsedMs } = createNtpClient();
    network.configureAllServers({ response: 'silent' });

    await expect(runQuery('ntp', { timeoutMs })).rejects.toMatchObject({
      code: 'timeout',
      message,
    });
    expect(getElapsedMs()).toBe(timeoutMs);
  });

  it('stops applying after the first valid reply', async () => {
    const { runQuery, getElapsedMs } = createNtpClient();

    await runQuery('ntp', { host: '192.0.2.1', timeoutMs: 500 });

    expect(getElapsedMs()).toBe(6168);
  });

  it('ends a query whose every send fails', async () => {
    const { network, runQuery } = createNtpClient();
    network.unroutableFamilies.add('ipv4');

    await expect(runQuery('ntp')).rejects.toMatchObject({ code: 'timeout' });
  });
});

describe('progress', () => {
  it('reports the best estimate after each sample', async () => {
    const { network, runQuery, progressReports } = createNtpClient();
    network.queueBehaviors({ offsetMs: 5, rttMs: 40 }, { offsetMs: 9, rttMs: 60 });

    await runQuery('ntp');

    expect(progressReports).toEqual([
      { sampleCount: 1, plannedSampleCount: 4, offsetMs: 5, rttMs: 40 },
      { sampleCount: 2, plannedSampleCount: 4, offsetMs: 5, rttMs: 40 },
      { sampleCount: 3, plannedSampleCount: 4, offsetMs: 0, rttMs: 18 },
      { sampleCount: 4, plannedSampleCount: 4, offsetMs: 0, rttMs: 18 },
    ]);
  });

  it('plans 8 samples for burst on a single address', async () => {
    const { runQuery, progressReports } = createNtpClient();

    await runQuery('burst', { host: '192.0.2.1' });

    expect(progressReports[0]).toMatchObject({ sampleCount: 1, plannedSampleCount: 8 });
  });
});
