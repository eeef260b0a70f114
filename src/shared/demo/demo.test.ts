import { boundsOf } from '@core/geometry';

import { demoBackdrop, demoRoute } from '.';

const route = demoRoute({ id: 'demo', createdAt: '', updatedAt: '' }, 'Demo');

test('the demo has named turns, a roundabout with its exit and a climb', () => {
  expect(route.instructions.filter(({ street }) => street).length).toBeGreaterThanOrEqual(5);
  expect(route.instructions.find(({ type }) => type === 'roundabout').exit).toBeGreaterThan(0);
  expect(route.climbs).toHaveLength(1);
  expect(route).toMatchObject({ source: 'demo', cueSource: 'router', isRefined: true });
});

test('its first turn is near enough to be cued at once', () => {
  expect(route.instructions[0].distanceFromStartM).toBeLessThan(100);
});

test('its backdrop has roads, paths and water on every side of it', () => {
  const { features } = demoBackdrop;
  expect(new Set(features.map(({ properties }) => properties.kind))).toEqual(
    new Set(['road', 'path', 'water']),
  );
  const drawn = features.flatMap(({ geometry }) => geometry.coordinates.flat());
  const around = boundsOf(drawn.map(([lon, lat]) => ({ lat, lon })));
  const margins = boundsOf(route.points).map((deg, side) => Math.sign(around[side] - deg));
  expect(margins).toEqual([-1, -1, 1, 1]);
});
