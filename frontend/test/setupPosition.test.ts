import fc from 'fast-check';
import { expect, test } from 'vitest';
import { positionText, readPosition } from '../src/setup/position';

test.each([
  '53.7997, -1.5492',
  '53.7997,-1.5492',
  ' (53.7997  −1.5492) ',
  '53,7997; -1,5492',
  '53,7997, -1,5492',
  '53.7997° N, 1.5492° W',
  `53°47'58.92"N 1°32'57.12"W`,
])('%s is Leeds', (text) => expect(readPosition(text)).toEqual({ lat: 53.7997, lng: -1.5492 }));

test.each(['', '53,79', '53.7997', '91, 0', '10, 181', '53.7, -1.5, 12', '1.5 W, 53.7 N', '-53.7 S, 1 E', 'Leeds'])(
  '"%s" is not guessed at',
  (text) => expect(readPosition(text)).toBeNull(),
);

test('a stored position comes back from its field exactly', () => {
  const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true }).map((value) => value + 0);
  fc.assert(
    fc.property(
      degrees(90),
      degrees(180),
      (lat, lng) => void expect(readPosition(positionText({ lat, lng }))).toEqual({ lat, lng }),
    ),
    { seed: 6, numRuns: 500 },
  );
});
