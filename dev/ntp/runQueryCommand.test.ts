import { createNtpTimeSource } from '@/services/ntp/createNtpTimeSource';
import { FakeTimeSource } from '@dev/fakeTimeSource';

import { createNodePlatform } from './createNodePlatform';
import { runQueryCommand } from './runQueryCommand';
import type { ServerBehavior } from './ServerBehavior';
import { startLoopbackNtpServer } from './startLoopbackNtpServer';

async function queryLoopbackServer(behavior: Partial<ServerBehavior>, options: string[]) {
  const server = await startLoopbackNtpServer({ getBehavior: () => behavior });
  const args = [`127.0.0.1:${server.port}`, ...options];
  return runQueryCommand(args, createNtpTimeSource(createNodePlatform())).finally(server.close);
}

describe('runQueryCommand', () => {
  it('prints a measurement made over real UDP', async () => {
    const options = ['--protocol', 'sntp', '--timeout-ms=30000'];

    const result = await queryLoopbackServer({ offsetMs: 60_000 }, options);

    const { offsetMs, errorBoundMs } = JSON.parse(result.output);
    expect(result.exitCode).toBe(0);
    expect(Math.abs(offsetMs - 60_000)).toBeLessThanOrEqual(errorBoundMs);
  });

  it('reports a timeout for a socket that does not respond', async () => {
    expect(await queryLoopbackServer({ response: 'silent' }, ['--timeout-ms=500'])).toEqual({
      exitCode: 1,
      output: '{"error":"timeout","message":"Server did not answer in 500 ms"}',
    });
  });

  it.each(['noNetwork', 'badReply'] as const)('reports %s with exit code 1', async (error) => {
    const timeSource = new FakeTimeSource();
    timeSource.queueResults({ error });

    const { exitCode, output } = await runQueryCommand(['time.example'], timeSource);

    expect(exitCode).toBe(1);
    expect(JSON.parse(output)).toMatchObject({ error });
  });

  it('reports an invalid server with the parser’s message', async () => {
    expect(await runQueryCommand(['time.example:0'], new FakeTimeSource())).toEqual({
      exitCode: 1,
      output: '{"error":"invalidServer","message":"The port must be a number from 1 to 65535."}',
    });
  });

  it('uses the app’s default protocol and timeout', async () => {
    const timeSource = new FakeTimeSource();

    await runQueryCommand(['time.example'], timeSource);

    expect(timeSource.queries).toEqual([
      { host: 'time.example', protocol: 'ntp', timeoutMs: 5000 },
    ]);
  });

  it('accepts the protocol in capitals, as the app writes it', async () => {
    const timeSource = new FakeTimeSource();

    await runQueryCommand(['time.example', '--protocol', 'SNTP'], timeSource);

    expect(timeSource.queries).toMatchObject([{ protocol: 'sntp' }]);
  });

  it('prints the usage for --help', async () => {
    expect(await runQueryCommand(['--help'], new FakeTimeSource())).toEqual({
      exitCode: 0,
      output: expect.stringMatching(/^Usage: /),
    });
  });

  it.each([
    [[], 'Expected exactly one SERVER'],
    [['a.example', 'b.example'], 'Expected exactly one SERVER'],
    [['a.example', '--protocol', 'nts'], 'at protocol'],
    [['a.example', '--timeout-ms', '5s'], '500–30000 ms'],
    [['a.example', '--verbose'], "Unknown option '--verbose'"],
  ])('rejects the arguments %j with exit code 2', async (args, expected) => {
    expect(await runQueryCommand(args, new FakeTimeSource())).toEqual({
      exitCode: 2,
      output: expect.stringContaining(expected),
    });
  });
});
