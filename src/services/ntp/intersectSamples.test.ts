import * as fc from 'fast-check';

import { intersectSamples } from './intersectSamples';
import type { Sample } from './Sample';

function createSample(ip: string, lowerMs: number, upperMs: number, uncertaintyMs = 1) {
  return { ip, lowerMs, upperMs, uncertaintyMs } as Sample;
}

describe('intersectSamples', () => {
  it('takes each bound from the sample in which it is tightest', () => {
    const samples = [
      createSample('a', -8, 30),
      createSample('a', -20, 25),
      createSample('b', -40, 9),
    ];

    expect(intersectSamples(samples)).toMatchObject({ lowerMs: -8, upperMs: 9 });
  });

  it('keeps the larger uncertainty of the two samples that supply the bounds', () => {
    const samples = [
      createSample('a', -8, 12, 2),
      createSample('b', -12, 8, 5),
      createSample('c', -30, 30, 90),
    ];

    expect(intersectSamples(samples).uncertaintyMs).toBe(5);
  });

  it('leaves out an address that would empty the intersection', () => {
    const samples = [
      createSample('a', 78, 82),
      createSample('b', -9, 12),
      createSample('c', -11, 9),
    ];

    expect(intersectSamples(samples)).toMatchObject({ lowerMs: -9, upperMs: 9 });
  });

  it('extends the uncertainty over the other addresses if one overlaps only their edge', () => {
    const samples = [createSample('a', 7, 23), createSample('b', -8, 8), createSample('c', -8, 8)];

    expect(intersectSamples(samples)).toEqual({ lowerMs: 7, upperMs: 8, uncertaintyMs: 16 });
  });

  it('keeps the uncertainty of a near server beside distant ones with asymmetric paths', () => {
    const samples = [
      createSample('a', -15, 25),
      createSample('b', -14, 26),
      createSample('c', -1, 1),
    ];

    expect(intersectSamples(samples)).toEqual({ lowerMs: -1, upperMs: 1, uncertaintyMs: 1 });
  });

  it('uses the nearer of two addresses that do not overlap', () => {
    const samples = [createSample('a', 2, 5), createSample('b', -1, 1)];

    expect(intersectSamples(samples)).toMatchObject({ lowerMs: -1, upperMs: 1 });
  });

  it('uses the fastest sample of an address whose coarse clock contradicts itself', () => {
    const samples = [createSample('a', 9, 12), createSample('a', -1, 1)];

    expect(intersectSamples(samples)).toMatchObject({ lowerMs: -1, upperMs: 1 });
  });

  it('never returns an empty interval', () => {
    const sample = fc
      .tuple(fc.constantFrom('a', 'b', 'c', 'd'), fc.integer({ min: -99, max: 99 }), fc.nat(60))
      .map(([ip, lowerMs, widthMs]) => createSample(ip, lowerMs, lowerMs + widthMs));
    const property = fc.property(fc.array(sample, { minLength: 1, maxLength: 24 }), (samples) => {
      const { lowerMs, upperMs } = intersectSamples(samples);
      return lowerMs <= upperMs;
    });

    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
