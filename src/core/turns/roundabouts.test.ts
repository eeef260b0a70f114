import fc from 'fast-check';

import { lineOf, METRES_PER_DEG, metresPerDegLon, RADIANS_PER_DEG } from '@core/geometry';

import { fitAround } from './fit';
import { RANK } from './roadTile';
import { passageAt } from './roundabouts';

const ARM_M = 80;
const ZURICH = { lat: 47.37, lon: 8.54 };
const OXFORD = { lat: 51.75, lon: -1.26 };

const spotAt = (radiusM, deg) => ({
  x: radiusM * Math.cos(deg * RADIANS_PER_DEG),
  y: radiusM * Math.sin(deg * RADIANS_PER_DEG),
});
const arc = (radiusM, fromDeg, byDeg) =>
  Array.from({ length: Math.abs(byDeg) / 15 + 1 }, (_, step) =>
    spotAt(radiusM, fromDeg + Math.sign(byDeg) * 15 * step),
  );
const road = (spots) => ({ spots, box: [-200, -200, 200, 200], rank: RANK.minor, oneWay: 0, name: '' });

/** Rides so far round a ring with four arms; positive is anticlockwise. */
function rideRound(centre, radiusM, entryDeg, byDeg) {
  const eastM = metresPerDegLon(centre.lat);
  const arms = [0, 90, 180, 270].map((deg) => [0, ARM_M].map((m) => spotAt(radiusM + m, entryDeg + deg)));
  const roads = {
    ways: [arc(radiusM, entryDeg, 360), ...arms].map(road),
    streets: [],
    spotOf: ({ lat, lon }) => ({ x: (lon - centre.lon) * eastM, y: (lat - centre.lat) * METRES_PER_DEG }),
  };
  const points = [
    spotAt(radiusM + ARM_M, entryDeg),
    ...arc(radiusM, entryDeg, byDeg),
    spotAt(radiusM + ARM_M, entryDeg + byDeg),
  ].map(({ x, y }) => ({ lat: centre.lat + y / METRES_PER_DEG, lon: centre.lon + x / eastM }));
  return passageAt(roads, fitAround(lineOf({ points, gaps: [] }), ARM_M, roads), ARM_M, centre);
}

test.each([
  ['right', ZURICH, 1],
  ['left', OXFORD, -1],
])(
  'where traffic keeps %s, only the lawful way round gets an exit, and the true one',
  (side, centre, way) => {
    const rides = [
      fc.integer({ min: 9, max: 35 }),
      fc.integer({ min: 0, max: 359 }),
      fc.constantFrom(1, 2, 3),
    ];
    fc.assert(
      fc.property(...rides, (radiusM, entryDeg, exit) => {
        expect(rideRound(centre, radiusM, entryDeg, way * 90 * exit)).toMatchObject({ side, exit });
        expect(rideRound(centre, radiusM, entryDeg, -way * 90 * exit)).toBeUndefined();
      }),
      { seed: 8, numRuns: 40 },
    );
  },
);
