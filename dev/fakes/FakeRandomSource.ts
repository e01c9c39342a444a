import { randomLcg } from 'd3-random';

import type { RandomSource } from '@/platform/RandomSource';

/** Seeded, so that a simulation repeats exactly. */
export class FakeRandomSource implements RandomSource {
  private readonly getRandomFraction = randomLcg(1);

  getRandomBytes(byteCount: number): Uint8Array {
    return Uint8Array.from({ length: byteCount }, () => Math.floor(this.getRandomFraction() * 256));
  }
}
