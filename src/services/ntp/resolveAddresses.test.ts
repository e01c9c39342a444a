import { createNtpClient } from '@tests/support/createNtpClient';

const IPV4_ADDRESSES = ['192.0.2.1', '192.0.2.2', '192.0.2.3', '192.0.2.4'];
const IPV6_ADDRESSES = ['2001:db8::1', '2001:db8::2', '2001:db8::3', '2001:db8::4'];

describe('the DNS lookup', () => {
  it('happens once in a query', async () => {
    const { phone, runQuery } = createNtpClient();

    await runQuery('burst', { host: 'time.example:1123' });

    expect(phone.dnsResolver.requestedHosts).toEqual(['time.example']);
  });

  it('is skipped for an IP address', async () => {
    const { phone, network, runQuery } = createNtpClient();

    await runQuery('sntp', { host: '[2001:db8::7]:1123' });

    expect(phone.dnsResolver.requestedHosts).toEqual([]);
    expect(network.sentDatagrams).toMatchObject([{ address: '2001:db8::7', port: 1123 }]);
  });

  it('supplies the first four distinct addresses', async () => {
    const { phone, runQuery, getDestinations } = createNtpClient();
    phone.dnsResolver.addresses = ['192.0.2.1', ...IPV4_ADDRESSES, '192.0.2.5'];

    await runQuery('burst');

    expect([...new Set(getDestinations())]).toEqual(IPV4_ADDRESSES);
  });

  it('is not part of the round trip', async () => {
    const { phone, runQuery } = createNtpClient();
    phone.dnsResolver.delayMs = 800;

    expect(await runQuery('sntp')).toMatchObject({ offsetMs: 0, rttMs: 18 });
  });

  it.each([4990, 60_000])('counts towards the timeout when it takes %d ms', async (delayMs) => {
    const { phone, runQuery, getElapsedMs } = createNtpClient();
    phone.dnsResolver.delayMs = delayMs;

    await expect(runQuery('ntp')).rejects.toMatchObject({ code: 'timeout' });
    expect(getElapsedMs()).toBe(5000);
  });

  it('names the host when it fails', async () => {
    const { phone, runQuery } = createNtpClient();
    phone.dnsResolver.shouldFail = true;

    await expect(runQuery('ntp')).rejects.toMatchObject({
      code: 'noNetwork',
      message: 'Could not find time.example',
    });
  });
});

describe('the last good address', () => {
  async function restartAfterSync() {
    const { phone, network, runQuery } = createNtpClient();
    network.configureServer('192.0.2.3', { rttMs: 6 });
    await runQuery('ntp');
    phone.clock.simulateReboot(0);
    return createNtpClient(phone);
  }

  it('is used when the lookup fails', async () => {
    const { phone, runQuery } = await restartAfterSync();
    phone.dnsResolver.shouldFail = true;

    expect(await runQuery('ntp')).toMatchObject({ ip: '192.0.2.3', offsetMs: 1_798_761_600_060 });
  });

  it('is used when the lookup takes half of the timeout', async () => {
    const { phone, runQuery, getElapsedMs } = await restartAfterSync();
    phone.dnsResolver.delayMs = 60_000;

    expect(await runQuery('sntp')).toMatchObject({ ip: '192.0.2.3' });
    expect(getElapsedMs()).toBe(2506);
  });

  it('is not used for another host', async () => {
    const { phone, runQuery } = await restartAfterSync();
    phone.dnsResolver.shouldFail = true;

    await expect(runQuery('ntp', { host: 'other.example' })).rejects.toThrow(
      'Could not find other.example',
    );
  });
});

describe('a host that lists four IPv6 addresses before its IPv4 addresses', () => {
  function createDualStackClient() {
    const client = createNtpClient();
    client.phone.dnsResolver.addresses = [...IPV6_ADDRESSES, ...IPV4_ADDRESSES];
    return client;
  }

  it('is measured over IPv4 if IPv6 packets are dropped', async () => {
    const { network, runQuery } = createDualStackClient();
    IPV6_ADDRESSES.forEach((ip) => network.configureServer(ip, { response: 'silent' }));

    expect(await runQuery('ntp')).toMatchObject({ ip: '192.0.2.1' });
  });

  it.each(['unroutableFamilies', 'unsupportedFamilies'] as const)(
    'is measured over IPv4 without delay if IPv6 is among the %s',
    async (failure) => {
      const { network, runQuery, getElapsedMs } = createDualStackClient();
      network[failure].add('ipv6');

      expect(await runQuery('sntp')).toMatchObject({ ip: '192.0.2.1' });
      expect(getElapsedMs()).toBe(18);
    },
  );

  it('fails if no socket can be opened', async () => {
    const { network, runQuery } = createDualStackClient();
    network.unsupportedFamilies.add('ipv4').add('ipv6');

    await expect(runQuery('ntp')).rejects.toMatchObject({
      code: 'noNetwork',
      message: 'Could not use the network',
    });
  });
});
