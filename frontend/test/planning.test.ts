import { distanceM, inEnglish } from '@waste/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { groupRequests } from '../src/planning/calendar';
import { isSameDraft, mergeDrafts, routeChanges } from '../src/planning/draft';
import { sketchOf } from '../src/planning/map';

fc.configureGlobal({ seed: 6 });

describe('the calendar', () => {
  const request = (id, from, to) => ({ id, siteName: id, windowStart: `2027-03-${from}`, windowEnd: `2027-03-${to}` });
  const requests = [
    request('later', '14', '20'),
    request('open', '08', '15'),
    request('late', '05', '09'),
    request('due', '10', '10'),
    request('very late', '01', '02'),
  ];
  const groups = (day) => groupRequests(requests, '2027-03-10', day).map((g) => [g.day, g.requests.map((r) => r.id)]);

  test('lists the overdue first, then each request under the first day that suits it', () => {
    expect(groups(null)).toEqual([
      [null, ['very late', 'late']],
      ['2027-03-10', ['due', 'open']],
      ['2027-03-14', ['later']],
    ]);
  });

  test('a chosen day shows those that it suits, still under the overdue', () => {
    expect(groups('2027-03-15')).toEqual([
      [null, ['very late', 'late']],
      ['2027-03-15', ['open', 'later']],
    ]);
  });
});

describe('two planners', () => {
  const draft = (stops, assignment = {}, manifestFields = {}) => ({
    assignment: { date: '2027-03-10', driverId: 'dev', vehicleId: 'van', facilityId: 'tip', ...assignment },
    stops: [...stops].map((id) => ({ id })),
    manifestFields,
  });

  test("both planners' changes are kept, and mine win where they meet", () => {
    const base = draft('abc', {}, { g: { officialNumber: '1' } });
    const mine = draft('cbax', { driverId: 'mine' }, { g: { officialNumber: '1', note: 'typed' } });
    const theirs = draft('acy', { driverId: 'theirs', vehicleId: 'truck' }, { g: { officialNumber: '2' } });
    expect(mergeDrafts(base, mine, theirs)).toEqual(
      draft('caxy', { driverId: 'mine', vehicleId: 'truck' }, { g: { officialNumber: '2', note: 'typed' } }),
    );
  });

  test('a merge never doubles a stop, and with one side unchanged it is the other side', () => {
    const drafts = fc.shuffledSubarray([...'abcdef']).map((stops) => draft(stops));
    fc.assert(
      fc.property(drafts, drafts, drafts, (base, mine, theirs) => {
        const ids = mergeDrafts(base, mine, theirs).stops.map(({ id }) => id);
        expect(new Set(ids).size).toBe(ids.length);
        expect(isSameDraft(mergeDrafts(base, base, theirs), theirs)).toBe(true);
        expect(isSameDraft(mergeDrafts(base, mine, base), mine)).toBe(true);
      }),
    );
  });

  test("the second is told what changed, and the driver's progress is not a change", () => {
    const route = (sites, more = {}, status = 'pending') => ({
      ...draft('').assignment,
      driverName: 'Dev',
      stops: [...sites].map((id) => ({ requestId: id, siteName: id, wasteName: 'Oil', wasteType: {}, status })),
      ...more,
    });
    const told = (after) => routeChanges(route('ABC'), after).map(inEnglish);
    expect(told(route('ABC', {}, 'collected'))).toEqual([]);
    expect(told(route('CAD', { driverId: 'mia', driverName: 'Mia' }))).toEqual([
      'The driver changed from Dev to Mia',
      'D (Oil) was added',
      'B (Oil) was removed',
      'The stops were put in another order',
    ]);
  });
});

describe('the drawing that stands in for a map', () => {
  const pins = (...points) =>
    points.map(([lat, lng], i) => ({ id: String(i), title: '', label: String(i + 1), lat, lng }));
  const drawn = (...points) => sketchOf({ pins: pins(...points) }, 320, 240).pins.reverse();

  test('holds every pin, anywhere on earth', () => {
    const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
    fc.assert(
      fc.property(fc.array(fc.tuple(degrees(90), degrees(180)), { minLength: 1 }), (points) => {
        for (const { x, y } of drawn(...points)) expect(x > 15 && x < 305 && y > 15 && y < 225).toBe(true);
      }),
    );
  });

  test('has north up, and one scale both ways', () => {
    const [origin, north, east] = drawn([60, 10], [60.1, 10], [60, 10.2]);
    expect((origin.y - north.y) / (east.x - origin.x)).toBeCloseTo(
      distanceM(origin, north) / distanceM(origin, east),
      2,
    );
  });

  test('crosses the date line the short way', () => {
    const [west, east] = drawn([-16.8, 179.9], [-16.8, -179.9]);
    expect(west.x).toBeLessThan(east.x);
  });

  test('draws the stops of one site as one pin', () => {
    expect(drawn([1, 1], [1, 1], [1, 1], [2, 2]).map(({ label }) => label)).toEqual(['1+', '4']);
  });
});
