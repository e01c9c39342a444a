import { createNodePlatform } from '@dev/ntp/createNodePlatform';
import { createNodeUdpTransport, LOOPBACK_ADDRESSES } from '@dev/ntp/createNodeUdpTransport';
import type { RelayNetwork } from '@dev/relay/relayProtocol';
import { startLoopbackNetwork } from '@dev/relay/startLoopbackNetwork';
import { startRelay } from '@dev/relay/startRelay';

import { parsePreviewOptions } from './parsePreviewOptions';
import { findFreePort, isPortInUse, PREVIEW_ADDRESS, waitForListener } from './ports';
import { spawnExpo } from './spawnExpo';

async function startNetwork(isLive: boolean): Promise<RelayNetwork> {
  const computerClock = { getWallClockMs: Date.now };
  if (isLive) {
    const { dnsResolver } = createNodePlatform();
    return { dnsResolver, udpTransport: createNodeUdpTransport(computerClock) };
  }
  return startLoopbackNetwork(createNodeUdpTransport(computerClock, LOOPBACK_ADDRESSES));
}

async function startPreview(): Promise<void> {
  const { port: requestedPort, isLive } = parsePreviewOptions(process.argv.slice(2));
  const port = requestedPort === 0 ? await findFreePort() : requestedPort;
  if (await isPortInUse(port)) {
    throw new Error(
      `Port ${port} is in use. Stop the program that uses it, or choose another port: ` +
        `npm run dev -- --port ${port + 1}`,
    );
  }

  const origins = [PREVIEW_ADDRESS, 'localhost'].map((host) => `http://${host}:${port}`);
  const relay = await startRelay(await startNetwork(isLive), origins);
  const expo = spawnExpo(['start', '--web', '--localhost', '--port', String(port)], {
    EXPO_PUBLIC_RELAY_URL: relay.url,
  });
  expo.on('exit', (exitCode) => process.exit(expo.killed ? 0 : (exitCode ?? 1)));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => expo.kill());
  }

  await waitForListener(port);
  console.log(`\nSixpip preview: http://${PREVIEW_ADDRESS}:${port}`);
  console.log(
    isLive
      ? 'Live: each sync uses real DNS and sends UDP to the server in Settings.'
      : 'Offline: every host name resolves to an embedded NTP server on loopback.',
  );
  console.log('Press Ctrl-C to stop.\n');
}

startPreview().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
