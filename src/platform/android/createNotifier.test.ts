import { startAndroidPlatform } from '@tests/support/native/startAndroidPlatform';

const ALERT = { title: 'Clock is off by 42 s — tap to set', body: 'Your phone is behind.' };

function startPermittedNotifier() {
  const { phone, native, platform } = startAndroidPlatform();
  native.notifications.permission.status = 'granted';
  phone.appLifecycle.setForeground(false);
  return { ...native.notifications, phone, notifier: platform.notifier };
}

describe('createNotifier', () => {
  it.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'denied', canAskAgain: true }, 'denied'],
    [{ status: 'denied', canAskAgain: false }, 'blocked'],
  ])('maps the permission %j to %s', async (nativePermission, expectedStatus) => {
    const { native, platform } = startAndroidPlatform();
    Object.assign(native.notifications.permission, nativePermission);

    expect(await platform.notifier.getPermission()).toBe(expectedStatus);
  });

  it('reports blocked when only the alert channel is switched off', async () => {
    const { channels, notifier } = startPermittedNotifier();
    const { AndroidImportance } = jest.requireActual('expo-notifications');
    channels.set('alerts', { importance: AndroidImportance.NONE });

    expect(await notifier.getPermission()).toBe('blocked');
  });

  it('shows the permission prompt on a new install', async () => {
    const { notifier } = startAndroidPlatform().platform;

    expect(await notifier.requestPermission()).toBe('granted');
  });

  it('shows an alert on the alert channel', async () => {
    const { notifier, visibleRequests } = startPermittedNotifier();

    await notifier.showNotification('offsetAlert', ALERT);

    expect([...visibleRequests.values()]).toMatchObject([
      { content: ALERT, trigger: { type: 'channel', channelId: 'alerts' } },
    ]);
  });

  it('shows a sync result on a low-importance channel', async () => {
    const { channels, notifier, visibleRequests } = startPermittedNotifier();
    const { AndroidImportance } = jest.requireActual('expo-notifications');

    await notifier.showNotification('syncResult', { title: 'Clock synced', body: '+12 ms' });

    expect(visibleRequests.get('syncResult')?.trigger).toMatchObject({ channelId: 'sync-results' });
    expect(channels.get('sync-results')).toMatchObject({ importance: AndroidImportance.LOW });
  });

  it('shows a notification while the app is in the foreground', async () => {
    const { phone, notifier, visibleRequests } = startPermittedNotifier();
    phone.appLifecycle.setForeground(true);

    await notifier.showNotification('offsetAlert', ALERT);
    await jest.advanceTimersByTimeAsync(0);

    expect([...visibleRequests.keys()]).toEqual(['offsetAlert']);
  });

  it('replaces the notification of the same kind', async () => {
    const { notifier, visibleRequests } = startPermittedNotifier();
    await notifier.showNotification('offsetAlert', { title: 'Earlier', body: '' });

    await notifier.showNotification('offsetAlert', ALERT);

    expect([...visibleRequests.values()]).toMatchObject([{ content: ALERT }]);
  });

  it('dismisses only the given kind', async () => {
    const { notifier, visibleRequests } = startPermittedNotifier();
    await notifier.showNotification('offsetAlert', ALERT);
    await notifier.showNotification('rootDenied', ALERT);

    await notifier.dismissNotification('offsetAlert');

    expect([...visibleRequests.keys()]).toEqual(['rootDenied']);
  });

  it('reports a tap with the kind of the notification', async () => {
    const { notifier, tapNotification } = startPermittedNotifier();
    const listener = jest.fn();
    notifier.subscribeToTaps(listener);
    await notifier.showNotification('rootDenied', ALERT);

    tapNotification('rootDenied');
    jest.runOnlyPendingTimers();

    expect(listener.mock.calls).toEqual([['rootDenied']]);
  });

  it('reports the tap that started the app once', async () => {
    const { notifier, tapNotification } = startPermittedNotifier();
    const listener = jest.fn();
    await notifier.showNotification('offsetAlert', ALERT);
    tapNotification('offsetAlert');

    const unsubscribe = notifier.subscribeToTaps(listener);
    jest.runOnlyPendingTimers();
    unsubscribe();
    notifier.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['offsetAlert']]);
  });
});
