import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';

import { formatServerAddress } from '@/models/ServerAddress';
import { encodeRequest } from '@/services/ntp/NtpPacket';
import { bindUdpSocket } from '@dev/ntp/bindUdpSocket';

const STARTUP_TIMEOUT_MS = 10_000;
const PROBE_INTERVAL_MS = 100;

/** Starts the chronyd on PATH as a server on the loopback `address`. Throws if there is none. */
export async function startChronyd(address: string, extraDirectives: string[]) {
  execFileSync('chronyd', ['--version']);
  const port = await findFreeUdpPort(address);
  const runtimeDirectory = mkdtempSync(join(tmpdir(), 'sixpip-chronyd-'));
  // -x: never control the system clock. -U and -u: run as the current user. -L 2: log errors only.
  const options = ['-x', '-d', '-L', '2', '-U', '-u', userInfo().username];
  const directives = [
    `bindaddress ${address}`,
    `port ${port}`,
    `allow ${address}`,
    'cmdport 0',
    `bindcmdaddress ${join(runtimeDirectory, 'chronyd.sock')}`,
    `pidfile ${join(runtimeDirectory, 'chronyd.pid')}`,
    ...extraDirectives,
  ];
  // Without a family option, chronyd would also listen on the other family's wildcard address.
  const familyOption = address.includes(':') ? '-6' : '-4';
  const daemon = spawn('chronyd', [...options, familyOption, ...directives], { stdio: 'inherit' });
  const exitPromise = once(daemon, 'exit');

  async function stopDaemon() {
    daemon.kill();
    await exitPromise;
    rmSync(runtimeDirectory, { recursive: true });
  }

  try {
    await waitForReply(address, port);
  } catch (error) {
    await stopDaemon();
    throw error;
  }
  return { server: formatServerAddress({ host: address, port }), stopDaemon };
}

async function findFreeUdpPort(address: string) {
  const socket = await bindUdpSocket(address, 0);
  const { port } = socket.address();
  socket.close();
  return port;
}

async function waitForReply(address: string, port: number) {
  const socket = await bindUdpSocket(address, 0);
  const probe = encodeRequest(new Uint8Array(8).fill(1));
  const interval = setInterval(() => socket.send(probe, port, address), PROBE_INTERVAL_MS);
  try {
    await once(socket, 'message', { signal: AbortSignal.timeout(STARTUP_TIMEOUT_MS) });
  } finally {
    clearInterval(interval);
    socket.close();
  }
}
