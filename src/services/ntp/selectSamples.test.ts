import { createNtpClient } from '@tests/support/createNtpClient';

describe('the majority vote', () => {
  function createPoolWithFalseticker() {
    const client = createNtpClient();
    client.phone.dnsResolver.addresses = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];
    client.network.configureServer('192.0.2.1', { offsetMs: 355_000, rttMs: 8 });
    client.network.configureServer('192.0.2.2', { offsetMs: 12, rttMs: 30 });
    client.network.configureServer('192.0.2.3', { offsetMs: 15, rttMs: 35 });
    return client;
  }

  it.each([
    ['ntp', 12],
    ['burst', 12.25],
  ] as const)(
    'under %s discards a falseticker with the fastest reply',
    async (protocol, offsetMs) => {
      const { runQuery } = createPoolWithFalseticker();

      expect(await runQuery(protocol)).toMatchObject({ offsetMs, ip: '192.0.2.2' });
    },
  );

  it('fails if the addresses are evenly split', async () => {
    const { network, runQuery } = createNtpClient();
    network.configureServer('192.0.2.1', { offsetMs: 219 });
    network.configureServer('192.0.2.2', { offsetMs: 219 });

    await expect(runQuery('ntp')).rejects.toMatchObject({
      code: 'badReply',
      message: 'Servers disagree about the time',
    });
  });

  it('counts addresses as agreeing if their intervals, widened by 100 ms, touch', async () => {
    const { network, runQuery } = createNtpClient();
    network.configureServer('192.0.2.3', { offsetMs: 218 });
    network.configureServer('192.0.2.4', { offsetMs: 218 });

    expect(await runQuery('ntp')).toMatchObject({ offsetMs: 0 });
  });
});

describe('a lone responder', () => {
  function queryLoneResponder(silentAddresses: string[], offsetMs: number) {
    const { phone, network, runQuery } = createNtpClient();
    phone.dnsResolver.addresses = ['192.0.2.1', ...silentAddresses];
    network.configureAllServers({ response: 'silent' });
    network.configureServer('192.0.2.1', { response: 'valid', offsetMs });
    return runQuery('ntp');
  }

  it.each([1001, -1001])('of three addresses may not report %d ms', async (offsetMs) => {
    await expect(queryLoneResponder(['192.0.2.2', '192.0.2.3'], offsetMs)).rejects.toMatchObject({
      code: 'badReply',
      message: 'Only one server answered, so its time is unconfirmed',
    });
  });

  it('may not report a large offset while the other addresses are in back-off', async () => {
    const { network, runQuery } = createNtpClient();
    network.queueBehaviors({}, { response: 'RATE' }, { response: 'RATE' }, { response: 'RATE' });
    await runQuery('ntp');
    network.configureServer('192.0.2.1', { offsetMs: 355_000 });

    await expect(runQuery('ntp')).rejects.toThrow('Only one server answered');
  });

  it('of three addresses may report 1 s', async () => {
    const { offsetMs } = await queryLoneResponder(['192.0.2.2', '192.0.2.3'], 1000);

    expect(offsetMs).toBe(1000);
  });

  it('of two addresses may report any offset', async () => {
    const { offsetMs } = await queryLoneResponder(['192.0.2.2'], 355_000);

    expect(offsetMs).toBe(355_000);
  });

  it('may report any offset if the silent addresses are of the other IP family', async () => {
    const ipv6Addresses = ['2001:db8::1', '2001:db8::2', '2001:db8::3'];

    const { offsetMs } = await queryLoneResponder(ipv6Addresses, 355_000);

    expect(offsetMs).toBe(355_000);
  });
});
