import { createNtpClient } from '@tests/support/createNtpClient';

const SINGLE_ADDRESS = { host: '192.0.2.1' };

describe('a query straight after another', () => {
  it('keeps the 2 s spacing, even with a shorter timeout', async () => {
    const { runQuery, getSendTimesMs } = createNtpClient();
    await runQuery('sntp', SINGLE_ADDRESS);

    await runQuery('sntp', { ...SINGLE_ADDRESS, timeoutMs: 500 });

    expect(getSendTimesMs()).toEqual([0, 2050]);
  });

  it('starts at once if the host has another address', async () => {
    const { runQuery, getSendTimesMs } = createNtpClient();
    await runQuery('sntp');

    expect(await runQuery('sntp')).toMatchObject({ ip: '192.0.2.2' });
    expect(getSendTimesMs()).toEqual([0, 18]);
  });
});

describe('a query during another', () => {
  it('does not time out while the other query uses the address', async () => {
    const { timeSource, runQuery } = createNtpClient();
    void timeSource.query(SINGLE_ADDRESS.host, 'ntp', 2000);
    await jest.advanceTimersByTimeAsync(1000);

    const { ip } = await runQuery('sntp', { ...SINGLE_ADDRESS, timeoutMs: 2000 });

    expect(ip).toBe('192.0.2.1');
  });
});

describe('a RATE kiss', () => {
  async function createClientAfterKiss() {
    const client = createNtpClient();
    client.network.queueBehaviors({ offsetMs: 12 }, { response: 'RATE' });
    return { ...client, measurement: await client.runQuery('ntp', SINGLE_ADDRESS) };
  }

  it('ends the query with the sample that came before it', async () => {
    const { network, measurement } = await createClientAfterKiss();

    expect(measurement.offsetMs).toBe(12);
    expect(network.sentDatagrams).toHaveLength(2);
  });

  it('makes the next query fail without a packet, and say how long to wait', async () => {
    const { network, runQuery } = await createClientAfterKiss();
    await jest.advanceTimersByTimeAsync(15_500);

    await expect(runQuery('ntp', SINGLE_ADDRESS)).rejects.toMatchObject({
      code: 'badReply',
      message: 'Server asked for fewer requests',
      advice: 'Try again in 45 s, or choose another server.',
    });
    expect(network.sentDatagrams).toHaveLength(2);
  });

  it('expires after a minute', async () => {
    const { runQuery } = await createClientAfterKiss();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await runQuery('sntp', SINGLE_ADDRESS)).toMatchObject({ ip: '192.0.2.1' });
  });

  it('leaves the host’s other addresses in use', async () => {
    const { runQuery } = await createClientAfterKiss();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await runQuery('sntp')).toMatchObject({ ip: '192.0.2.2' });
  });

  it('doubles the back-off each time, up to 32 min', async () => {
    const { network, runQuery } = createNtpClient();
    network.configureAllServers({ response: 'RATE' });

    for (const expectedMinutes of [1, 2, 4, 8, 16, 32, 32]) {
      await expect(runQuery('sntp', SINGLE_ADDRESS)).rejects.toThrow();
      await expect(runQuery('sntp', SINGLE_ADDRESS)).rejects.toMatchObject({
        advice: `Try again in ${expectedMinutes} min, or choose another server.`,
      });
      await jest.advanceTimersByTimeAsync(expectedMinutes * 60_000);
    }
  });

  it('is ignored if its origin timestamp is wrong', async () => {
    const { network, runQuery } = createNtpClient();
    network.queueBehaviors({
      response: 'RATE',
      replyFields: { originTimestamp: new Uint8Array(8) },
    });

    expect(await runQuery('sntp', SINGLE_ADDRESS)).toMatchObject({ ip: '192.0.2.1' });
  });
});

describe.each(['DENY', 'RSTR'] as const)('a %s kiss', (response) => {
  async function createPhoneAfterKiss() {
    const { phone, network, runQuery } = createNtpClient();
    network.queueBehaviors({ response });
    await expect(runQuery('ntp', SINGLE_ADDRESS)).rejects.toThrow('Server refused access');
    await jest.advanceTimersByTimeAsync(86_400_000);
    return phone;
  }

  it('still blocks the address a day later, in a new process', async () => {
    const { network, runQuery } = createNtpClient(await createPhoneAfterKiss());

    await expect(runQuery('ntp', SINGLE_ADDRESS)).rejects.toThrow('Server refused access');
    expect(network.sentDatagrams).toHaveLength(1);
  });

  it('expires when the phone restarts', async () => {
    const phone = await createPhoneAfterKiss();
    phone.clock.simulateReboot();

    const { ip } = await createNtpClient(phone).runQuery('sntp', SINGLE_ADDRESS);

    expect(ip).toBe('192.0.2.1');
  });
});

describe('storage', () => {
  it.each(['shouldFailReads', 'shouldFailWrites'] as const)(
    'with %s does not fail a query',
    async (failure) => {
      const { phone, runQuery } = createNtpClient();
      phone.keyValueStorage[failure] = true;

      expect(await runQuery('ntp')).toMatchObject({ offsetMs: 0 });
    },
  );

  it('with a damaged address is treated as empty', async () => {
    const { phone, runQuery } = createNtpClient();
    const values = { lastGoodAddresses: [{ server: 'time.example', ip: 'other.example' }] };
    phone.keyValueStorage.items.set('ntpServers', JSON.stringify({ version: 1, values }));
    phone.dnsResolver.shouldFail = true;

    await expect(runQuery('ntp')).rejects.toThrow('Could not find time.example');
  });
});
