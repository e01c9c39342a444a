import { createNtpClient } from '@tests/support/createNtpClient';

describe('matching replies to requests', () => {
  it('pairs a late reply with its own request', async () => {
    const { network, runQuery, progressReports } = createNtpClient();
    network.configureAllServers({ offsetMs: 12 });
    network.queueBehaviors({ rttMs: 2100 }, { rttMs: 100 });

    await runQuery('ntp', { host: '192.0.2.1' });

    expect(progressReports.slice(0, 2)).toMatchObject([
      { offsetMs: 12, rttMs: 2100 },
      { offsetMs: 12, rttMs: 100 },
    ]);
  });

  it('uses a new nonce for each request', async () => {
    const { network, runQuery } = createNtpClient();

    await runQuery('burst');

    expect(new Set(network.sentDatagrams.map(({ bytes }) => bytes.join())).size).toBe(24);
  });

  it('ignores a wrong origin timestamp if the real reply follows', async () => {
    const { network, runQuery } = createNtpClient();
    network.interceptReply = (reply) => [
      { ...reply, bytes: reply.bytes.slice().fill(7, 24) },
      reply,
    ];

    expect(await runQuery('sntp')).toMatchObject({ ip: '192.0.2.1', offsetMs: 0 });
  });

  it('reports a wrong origin timestamp at the timeout if nothing valid follows', async () => {
    const { network, runQuery, getElapsedMs } = createNtpClient();
    network.configureAllServers({ response: 'wrongOrigin' });

    await expect(runQuery('ntp')).rejects.toMatchObject({
      code: 'badReply',
      message: 'Server’s reply did not match the request',
    });
    expect(getElapsedMs()).toBe(5000);
  });

  it('reports a truncated reply if nothing valid follows', async () => {
    const { network, runQuery } = createNtpClient();
    network.interceptReply = (reply) => [{ ...reply, bytes: reply.bytes.subarray(0, 47) }];

    await expect(runQuery('ntp')).rejects.toThrow('Server did not reply with the time');
  });

  it.each([{ address: '203.0.113.9' }, { port: 124 }])(
    'ignores a reply from %j',
    async (source) => {
      const { network, runQuery } = createNtpClient();
      network.interceptReply = (reply) => [{ ...reply, ...source }];

      await expect(runQuery('ntp')).rejects.toMatchObject({ code: 'timeout' });
    },
  );

  it('recognises an IPv4-mapped source address', async () => {
    const { network, runQuery } = createNtpClient();
    network.interceptReply = (reply) => [{ ...reply, address: `::ffff:${reply.address}` }];

    expect(await runQuery('sntp')).toMatchObject({ ip: '192.0.2.1' });
  });

  it('counts a duplicated reply once', async () => {
    const { network, runQuery, progressReports } = createNtpClient();
    network.interceptReply = (reply) => [reply, reply];

    await runQuery('ntp');

    expect(progressReports).toHaveLength(4);
  });
});
