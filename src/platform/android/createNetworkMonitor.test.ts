import { startAndroidPlatform } from '@tests/support/native/startAndroidPlatform';

describe('createNetworkMonitor', () => {
  it('reports no network in airplane mode', async () => {
    const { phone, platform } = startAndroidPlatform();
    phone.networkMonitor.setConnected(false);

    expect(await platform.networkMonitor.hasNetwork()).toBe(false);
  });

  it('reads the current state, not the one that the library cached', async () => {
    const { phone, platform } = startAndroidPlatform();
    await platform.networkMonitor.hasNetwork();

    phone.networkMonitor.setConnected(false);

    expect(await platform.networkMonitor.hasNetwork()).toBe(false);
  });

  it.each([
    ['is not validated', { type: 'wifi', isConnected: true, isInternetReachable: false }],
    ['is not known yet', { type: 'unknown', isConnected: false, isInternetReachable: false }],
  ])('accepts a network that %s', async (_, nativeState) => {
    const { native, platform } = startAndroidPlatform();
    native.netInfo.getCurrentState.mockResolvedValue(nativeState);

    expect(await platform.networkMonitor.hasNetwork()).toBe(true);
  });

  it('sends no HTTP request when the native state omits reachability', async () => {
    const { native, platform } = startAndroidPlatform();
    globalThis.fetch = jest.fn().mockResolvedValue({ status: 204 });
    native.netInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

    await platform.networkMonitor.hasNetwork();

    expect(globalThis.fetch).not.toHaveBeenCalled();
  });
});
