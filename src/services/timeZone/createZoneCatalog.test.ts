import { createFakePlatform } from '@dev/fakes/createFakePlatform';

import { createZoneCatalog } from './createZoneCatalog';

const WINTER_MS = Date.parse('2027-01-15T12:00:00Z');
const SUMMER_MS = Date.parse('2027-07-15T12:00:00Z');

const { systemSettings, timer } = createFakePlatform();
const catalog = createZoneCatalog({ systemSettings, timer });

function searchZoneIds(query: string, epochMs = WINTER_MS) {
  return catalog.searchZones(query, epochMs).map((entry) => entry.zoneId);
}

describe('searchZones', () => {
  it.each([
    ['berlin', 'Europe/Berlin'],
    ['  BER', 'Europe/Berlin'],
    ['São Paulo', 'America/Sao_Paulo'],
    ['ZÜRICH', 'Europe/Zurich'],
    ['İstanbul', 'Europe/Istanbul'],
    ['lodz', 'Europe/Warsaw'],
    ['new_york', 'America/New_York'],
    ['newyork', 'America/New_York'],
    ['america/new_york', 'America/New_York'],
    ['St. John’s', 'America/St_Johns'],
    ['Saint Lucia', 'America/St_Lucia'],
    ['port au prince', 'America/Port-au-Prince'],
    ['Beijing', 'Asia/Shanghai'],
    ['Calcutta', 'Asia/Kolkata'],
    ['Kiev', 'Europe/Kyiv'],
    ['Paris, France', 'Europe/Paris'],
    ['nepal', 'Asia/Kathmandu'],
    ['india', 'Asia/Kolkata'],
    ['netherlands', 'Europe/Amsterdam'],
    ['UK', 'Europe/London'],
    ['U.S.A.', 'America/New_York'],
    ['jst', 'Asia/Tokyo'],
    ['IST', 'Asia/Kolkata'],
    ['PDT', 'America/Los_Angeles'],
    ['pacific time', 'America/Los_Angeles'],
    ['utc', 'UTC'],
    ['UTC+', 'UTC'],
    ['+5:45', 'Asia/Kathmandu'],
    ['GMT+0545', 'Asia/Kathmandu'],
    ['5.5', 'Asia/Kolkata'],
    ['UTC−03:30', 'America/St_Johns'],
  ])('ranks first for "%s" the zone %s', (query, expectedZoneId) => {
    expect(searchZoneIds(query)[0]).toBe(expectedZoneId);
  });

  it('lists zones by city for a blank query', () => {
    expect(searchZoneIds(' ').slice(0, 3)).toEqual([
      'Africa/Abidjan',
      'Africa/Accra',
      'America/Adak',
    ]);
  });

  it('finds every zone of a country', () => {
    expect(searchZoneIds('portugal').sort()).toEqual([
      'Atlantic/Azores',
      'Atlantic/Madeira',
      'Europe/Lisbon',
    ]);
  });

  it('matches the offset of the given date', () => {
    expect(searchZoneIds('+2', WINTER_MS)).not.toContain('Europe/Berlin');
    expect(searchZoneIds('+2', SUMMER_MS)).toContain('Europe/Berlin');
  });

  it('completes a partly typed offset', () => {
    expect(searchZoneIds('+5:3')).toEqual(['Asia/Kolkata', 'Asia/Colombo']);
  });

  it('ranks a whole hour above its fractions', () => {
    expect(searchZoneIds('+5').slice(-3)).toEqual([
      'Asia/Kolkata',
      'Asia/Colombo',
      'Asia/Kathmandu',
    ]);
  });

  it('names the city that matched', () => {
    expect(catalog.searchZones('mumb', WINTER_MS)).toMatchObject([
      { city: 'Kolkata', country: 'India', matchedCity: 'Mumbai' },
    ]);
  });

  it.each(['Atlantis', '+5:15', '[a-z]*', '|'])('finds nothing for "%s"', (query) => {
    expect(searchZoneIds(query)).toEqual([]);
  });

  it.each([WINTER_MS, SUMMER_MS])(
    'finds every zone by each label that it shows at %i',
    (epochMs) => {
      const unmatchedLabels = catalog
        .searchZones('', epochMs)
        .flatMap((entry) =>
          [entry.city, entry.country, entry.getZone().getAbbreviation(epochMs)].filter(
            (label) => !searchZoneIds(label, epochMs).includes(entry.zoneId),
          ),
        );

      expect(unmatchedLabels).toEqual([]);
    },
  );
});

describe('startPreloading', () => {
  beforeEach(() => jest.useFakeTimers());

  it('ends after the last zone', () => {
    catalog.startPreloading();

    jest.runAllTimers();

    expect(timer.pendingCount).toBe(0);
  });

  it('can be stopped between two batches', () => {
    const stopPreloading = catalog.startPreloading();
    jest.runOnlyPendingTimers();
    expect(timer.pendingCount).toBe(1);

    stopPreloading();

    expect(timer.pendingCount).toBe(0);
  });
});
