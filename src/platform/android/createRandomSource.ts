import { getRandomValues } from 'expo-crypto';

import type { RandomSource } from '@/platform/RandomSource';

export function createRandomSource(): RandomSource {
  // expo-crypto's getRandomBytes falls back to Math.random in a development build.
  return { getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)) };
}
