import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** Not `localhost`, whose IPv6 lookup goes to the DNS server if the hosts file lacks it. */
export const PREVIEW_ADDRESS = '127.0.0.1';

const POLL_INTERVAL_MS = 200;

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, PREVIEW_ADDRESS);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect(port, PREVIEW_ADDRESS);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function waitForListener(port: number): Promise<void> {
  while (!(await isPortInUse(port))) {
    await sleep(POLL_INTERVAL_MS);
  }
}
