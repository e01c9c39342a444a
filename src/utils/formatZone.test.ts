import { formatZoneName, formatZoneOffset } from './formatZone';

describe('formatZoneName', () => {
  it.each([
    ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
    ['Etc/GMT-5', 'UTC+05:00'],
    ['Etc/GMT+12', 'UTC−12:00'],
    ['UTC+05:45', 'UTC+05:45'],
  ])('formats %s as "%s"', (zoneId, expectedName) => {
    expect(formatZoneName(zoneId)).toBe(expectedName);
  });
});

describe('formatZoneOffset', () => {
  it.each([
    ['CET', 'CET · UTC+01:00'],
    ['UTC+01:00', 'UTC+01:00'],
  ])('formats a zone abbreviated %s as "%s"', (abbreviation, expectedText) => {
    const zone = { name: 'Test', getOffsetMin: () => 60, getAbbreviation: () => abbreviation };

    expect(formatZoneOffset(zone, 0)).toBe(expectedText);
  });
});
