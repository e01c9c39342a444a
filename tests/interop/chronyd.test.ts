import { spawnSync } from 'node:child_process';

import type { Protocol } from '@/models/Settings';
import { createNtpTimeSource } from '@/services/ntp/createNtpTimeSource';
import { createNodePlatform } from '@dev/ntp/createNodePlatform';
import { nodeClock } from '@dev/ntp/nodeClock';

import { startChronyd } from './startChronyd';

let chronyd: Awaited<ReturnType<typeof startChronyd>> | undefined;

afterEach(async () => {
  await chronyd?.stopDaemon();
  chronyd = undefined;
});

function queryServer(server: string, protocol: Protocol, clock = nodeClock) {
  return createNtpTimeSource(createNodePlatform(clock)).query(server, protocol, 5000);
}

function runQueryScript(server: string) {
  const args = ['run', '--silent', 'ntp:query', '--', server, '--protocol', 'sntp'];
  const { status, stdout } = spawnSync('npm', args, { encoding: 'utf8' });
  return { status, output: JSON.parse(stdout) };
}

describe.each(['127.0.0.1', '::1'])('chronyd on %s', (address) => {
  it.each(['ntp', 'burst'] as const)('is measured within 2 ms by %s', async (protocol) => {
    chronyd = await startChronyd(address, ['local stratum 7']);
    const slowClock = { ...nodeClock, getWallClockMs: () => nodeClock.getWallClockMs() - 42_000 };

    const { offsetMs } = await queryServer(chronyd.server, protocol, slowClock);

    expect(Math.abs(offsetMs - 42_000)).toBeLessThan(2);
  });

  it('reports the details of its configuration', async () => {
    chronyd = await startChronyd(address, ['local stratum 7', `clockprecision ${2 ** -18}`]);

    expect(await queryServer(chronyd.server, 'sntp')).toMatchObject({
      ip: address,
      stratum: 7,
      refId: '127.127.1.1',
      leap: 0,
      version: 4,
      precisionLog2: -18,
      rootDelayMs: 0,
      rootDispersionMs: 0,
    });
  });

  it('gives badReply while it is unsynchronised', async () => {
    chronyd = await startChronyd(address, []);

    await expect(queryServer(chronyd.server, 'ntp')).rejects.toMatchObject({
      code: 'badReply',
      message: 'Server’s own clock is not synchronised',
    });
  });
});

describe('npm run ntp:query', () => {
  it('prints the measurement and exits with 0', async () => {
    chronyd = await startChronyd('127.0.0.1', ['local stratum 3']);

    expect(runQueryScript(chronyd.server)).toMatchObject({ status: 0, output: { stratum: 3 } });
  });

  it('prints the error and exits with 1', async () => {
    chronyd = await startChronyd('127.0.0.1', []);

    expect(runQueryScript(chronyd.server)).toMatchObject({
      status: 1,
      output: { error: 'badReply' },
    });
  });
});
