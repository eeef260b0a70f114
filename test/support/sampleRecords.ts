import { finish } from '@core/job';
import { assembleRoute } from '@core/route';

import { through } from './plane';

export const sampleStamp = (id = 'route-1', createdAt = '2026-05-01T08:00:00.000Z') => ({
  id,
  createdAt,
  updatedAt: createdAt,
});

/** 3 km with a climb and two turns, unless the draft says otherwise. */
export const sampleRoute = (draft = {}) =>
  finish(
    assembleRoute({
      ...sampleStamp(),
      name: 'Lake loop',
      source: 'gpx',
      profile: 'trekking',
      points: through(
        [
          [0, 0, 400],
          [1000, 0, 460],
          [1000, 1000, 460],
          [2000, 1000, 440],
        ],
        50,
      ),
      ...draft,
    }),
  );

const START_S = Date.parse('2026-05-02T16:00:00Z') / 1000;

/** A point a second, eastwards at 18 km/h. */
export const sampleTrack = (count) =>
  through(
    [
      [0, 0, 400],
      [5 * (count - 1), 0, 420],
    ],
    5,
  ).map((point, second) => ({ ...point, t: START_S + second }));

export const sampleRide = (fields = {}) => ({
  id: 'ride-1',
  name: 'Home from work',
  startedAt: '2026-05-02T16:00:00.000Z',
  endedAt: '2026-05-02T16:45:00.000Z',
  movingTimeS: 2400,
  distanceM: 12_400,
  gainM: 85,
  savedToHealth: false,
  isSimulated: false,
  medals: [],
  medalPlaces: [],
  track: sampleTrack(60),
  gaps: [],
  ...fields,
});
