import { getFixedZoneId } from './getFixedZoneId';
import { getTransitionsMs, getZone } from './zoneDatabase';

const EPOCH_MS = Date.parse('2027-01-01T00:00:00Z');
const FIXED_ZONES = Array.from({ length: 105 }, (_, index) => index * 15 - 720).flatMap(
  (offsetMin) => {
    const zoneId = getFixedZoneId(offsetMin);
    return zoneId === null ? [] : [{ offsetMin, zoneId }];
  },
);

describe('getFixedZoneId', () => {
  it('has a zone for 35 of the 105 custom offsets', () => {
    expect(FIXED_ZONES).toHaveLength(35);
  });

  it.each(FIXED_ZONES)(
    'gives $zoneId, which stays at $offsetMin minutes',
    ({ offsetMin, zoneId }) => {
      expect(getZone(zoneId).getOffsetMin(EPOCH_MS)).toBe(offsetMin);
      expect(getTransitionsMs(zoneId, EPOCH_MS, Infinity)).toEqual([]);
    },
  );
});
