import { startAndroidPlatform } from '@tests/support/native/startAndroidPlatform';

describe('createHaptics', () => {
  it.each([
    ['tap', 'impactAsync', 'light'],
    ['success', 'notificationAsync', 'success'],
    ['error', 'notificationAsync', 'error'],
  ] as const)('plays %s as %s(%s)', (effect, functionName, expectedArgument) => {
    const { native, platform } = startAndroidPlatform();

    platform.haptics.playEffect(effect);

    expect(native.haptics[functionName].mock.calls).toEqual([[expectedArgument]]);
  });
});
