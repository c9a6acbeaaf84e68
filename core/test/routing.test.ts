import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { finish, orderByDistance, routeLengthM, searchPath, shortestPath } from '../src';

fc.configureGlobal({ seed: 15, numRuns: 60 });

const upTo = (length) => Array.from({ length }, (_, i) => i);
const lengthOf = (distances, order) => order.slice(1).reduce((sum, to, i) => sum + distances[order[i]][to], 0);
const plane = (points) => points.map(([x, y]) => points.map(([u, v]) => Math.hypot(x - u, y - v)));
/** On a small grid, so that points often coincide and legs tie. */
const planes = (minLength, maxLength) =>
  fc.array(fc.tuple(fc.nat(30), fc.nat(30)), { minLength, maxLength, size: 'max' }).map(plane);
const oneWayStreets = (min, max) =>
  fc.integer({ min, max }).chain((n) => {
    const sized = (item) => fc.array(item, { minLength: n, maxLength: n });
    return sized(sized(fc.nat(1000)));
  });

function bruteForce(distances, from = 0, left = upTo(distances.length).slice(1, -1)) {
  if (left.length === 0) return distances[from].at(-1);
  const others = (next) => left.filter((point) => point !== next);
  return Math.min(...left.map((next) => distances[from][next] + bruteForce(distances, next, others(next))));
}

describe('shortestPath', () => {
  test('equals brute force up to 9 points', () => {
    fc.assert(
      fc.property(fc.oneof(planes(2, 9), oneWayStreets(2, 9)), (distances) => {
        expect(lengthOf(distances, shortestPath(distances))).toBeCloseTo(bruteForce(distances), 9);
      }),
    );
  });

  test('visits every point once from first to last, the same way each time, and is never longer than given', () => {
    fc.assert(
      fc.property(fc.oneof(planes(1, 40), oneWayStreets(10, 20)), (distances) => {
        const given = upTo(distances.length);
        const order = shortestPath(distances);
        expect(order.toSorted((a, b) => a - b)).toEqual(given);
        expect([order[0], order.at(-1)]).toEqual([0, given.length - 1]);
        expect(lengthOf(distances, order)).toBeLessThanOrEqual(lengthOf(distances, given));
        expect(shortestPath(distances)).toEqual(order);
      }),
    );
  });

  test('takes no points, and points that all coincide', () => {
    expect(shortestPath([])).toEqual([]);
    expect(shortestPath(plane(upTo(30).map(() => [1, 1])))).toEqual(upTo(30));
  });

  test('untangles 500 points on a circle, pausing often', () => {
    const slots = [0, ...upTo(498).map((i) => 1 + ((i * 211) % 498)), 499];
    const steps = searchPath(plane(slots.map((slot) => [Math.cos(slot / 80), Math.sin(slot / 80)])));
    let [step, pauses] = [steps.next(), 0];
    for (; !step.done; step = steps.next()) pauses += 1;
    expect(step.value.map((point) => slots[point])).toEqual(upTo(500));
    expect(pauses).toBeGreaterThan(1000);
  });
});

describe('orderByDistance', () => {
  const place = (site) => ({ lat: 53.7 + ((site * 37) % 23) / 100, lng: -1.7 + ((site * site * 11) % 29) / 100 });
  const stopsAt = (sites) => sites.map((site, id) => ({ id, siteId: `site ${site}`, ...place(site) }));
  const stopLists = fc.array(fc.nat(18), { maxLength: 30, size: 'max' }).map(stopsAt);
  const anyEnds = fc.record({
    start: fc.option(fc.nat(40).map(place), { freq: 2 }),
    end: fc.option(fc.nat(40).map(place)),
  });
  const sitesOf = (stops) => stops.map((stop) => stop.siteId).filter((site, i, all) => site !== all[i - 1]);

  test("keeps every stop, and a site's stops together; is never longer; and a second run changes nothing", () => {
    fc.assert(
      fc.property(stopLists, anyEnds, (stops, ends) => {
        const ordered = finish(orderByDistance(stops, ends));
        expect(ordered.toSorted((a, b) => a.id - b.id)).toEqual(stops);
        expect(sitesOf(ordered)).toHaveLength(new Set(sitesOf(stops)).size);
        expect(routeLengthM(ordered, ends)).toBeLessThanOrEqual(routeLengthM(stops, ends) + 1e-6);
        expect(finish(orderByDistance(ordered, ends))).toEqual(ordered);
        if (!ends.start) expect(ordered[0]).toEqual(stops[0]);
      }),
    );
  });

  test('runs from the depot to the facility, in whatever order the stops were picked', () => {
    const stop = (km) => ({ siteId: `km ${km}`, lat: 53 + km / 111, lng: -1 });
    const ends = { start: stop(10), end: stop(0) };
    for (const picked of [
      [3, 9, 1, 5],
      [1, 3, 5, 9],
    ])
      expect(finish(orderByDistance(picked.map(stop), ends))).toEqual([9, 5, 3, 1].map(stop));
  });
});
