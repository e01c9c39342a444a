import { startAndroidPlatform } from '@tests/support/native/startAndroidPlatform';
import { advanceUntilSettled } from '@tests/support/startServices';

describe('createSuLauncher', () => {
  it('opens no session on a phone without su', async () => {
    const { platform } = startAndroidPlatform();

    expect(await platform.suLauncher.openSession()).toBeNull();
  });

  it('passes the timeout of a command to the shell', async () => {
    const { phone, platform } = startAndroidPlatform();
    phone.suLauncher.access = 'unanswered';
    const session = await platform.suLauncher.openSession();
    const startMs = phone.clock.getMonotonicMs();

    const result = await advanceUntilSettled(session!.runCommand('id', 5000));

    expect(result).toEqual({ status: 'timeout' });
    expect(phone.clock.getMonotonicMs() - startMs).toBe(5000);
  });

  it('closes only the shell of the closed session', async () => {
    const { phone, platform } = startAndroidPlatform();
    phone.suLauncher.access = 'granted';
    const firstSession = await platform.suLauncher.openSession();
    const secondSession = await platform.suLauncher.openSession();

    firstSession!.close();

    expect(phone.suLauncher.openSessionCount).toBe(1);
    expect(await advanceUntilSettled(secondSession!.runCommand('id', 5000))).toMatchObject({
      status: 'completed',
    });
  });
});
