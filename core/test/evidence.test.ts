import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { checkGeofence, distanceM, localDate, manifestNumber, readSignature, strokesToPath } from '../src';

const site = { lat: 53.8, lng: -1.55 };
const north = (metres) => ({ lat: site.lat + metres / 111_195.08, lng: site.lng });

describe('the geofence', () => {
  test('exactly 300 m is inside', () => {
    expect(checkGeofence(site, north(300))).toEqual({ verdict: 'inside', distanceM: 300, needsReason: false });
    expect(checkGeofence(site, north(301))).toEqual({ verdict: 'outside', distanceM: 301, needsReason: true });
  });

  test.each([
    [null, 'no_fix'],
    [{ ...site, ageMs: 120_001 }, 'stale'],
    [{ ...site, accuracyM: 301 }, 'vague'],
    [{ ...site, mocked: true }, 'mocked'],
  ])('a doubtful fix needs a reason: %j', (fix, verdict) =>
    expect(checkGeofence(site, fix)).toMatchObject({ verdict, needsReason: true }),
  );

  test('distance is short across the date line', () => {
    expect(distanceM({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 })).toBeCloseTo(222.4, 0);
  });
});

describe('a signature', () => {
  test.each([
    '',
    'M10 10',
    'M10 10L10 10',
    'M10 10L11 11M90 90L90 90',
    'L1 1',
    'M0 0L50',
    '<script>',
    'M0 0L1e9 5',
    'M0 0L50 50"/><x',
  ])('"%s" is refused', (path) => expect(readSignature(path)).toBeNull());

  test('curves and relative commands are read', () => {
    expect(readSignature('m10 10 c 20 0 20 40 40 40 h 30')).toMatchObject({ x: 10, y: 10, width: 70, height: 40 });
  });

  test("any pad's strokes make a path that reads back", () => {
    const point = fc.record({
      x: fc.double({ min: 0, max: 900, noNaN: true }),
      y: fc.double({ min: 0, max: 400, noNaN: true }),
    });
    const line = [
      { x: 0, y: 0 },
      { x: 40, y: 9 },
    ];
    fc.assert(
      fc.property(fc.array(fc.array(point)), (strokes) => readSignature(strokesToPath([line, ...strokes])) !== null),
      { seed: 7 },
    );
  });
});

test('a day and a number follow the time zone', () => {
  expect(localDate('2027-12-31T11:30:00Z', 'Pacific/Auckland')).toBe('2028-01-01');
  expect(localDate('2028-01-01T02:00:00Z', 'America/Sao_Paulo')).toBe('2027-12-31');
  expect(manifestNumber('NH', 2028, 1)).toBe('NH-2028-000001');
});
