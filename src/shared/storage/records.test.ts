import { finish } from '@core/job';
import { assembleRoute } from '@core/route';
import { through } from '@test/support/plane';

import { savedRoutes } from '.';

test('a route reopens', async () => {
  const stamp = { id: 'a', createdAt: '2026-01-01T00:00:00Z', updatedAt: '2026-01-01T00:00:00Z' };
  const route = finish(
    assembleRoute({
      ...stamp,
      name: 'x',
      source: 'gpx',
      profile: 'trekking',
      points: through(
        [
          [0, 0, 1],
          [5000, 0, 300],
          [5000, 5000, 2],
        ],
        1,
      ),
    }),
  );
  await savedRoutes.save(route);
  const opened = await savedRoutes.open('a');
  expect(opened.points).toHaveLength(route.points.length);
  expect(opened.instructions.map(({ type }) => type)).toEqual(['left', 'arrive']);
  expect((await savedRoutes.list()).summaries).toHaveLength(1);
});
