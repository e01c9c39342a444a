import { createNativePhone } from './createNativePhone';
import { defineNativeModules } from './defineNativeModules';

/** Creates the real Android adapters, in a new module registry, over a new simulated phone. */
export function startAndroidPlatform() {
  jest.resetModules();
  const phone = createNativePhone();
  const native = defineNativeModules(phone);
  const { createAndroidPlatform } = jest.requireActual<
    typeof import('@/platform/android/createAndroidPlatform')
  >('@/platform/android/createAndroidPlatform');
  return { phone, native, platform: createAndroidPlatform() };
}
