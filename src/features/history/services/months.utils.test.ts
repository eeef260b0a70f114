import { sampleRide } from '@test/support/sampleRecords';

import { withMonths } from './months.utils';

test('each month has a heading whose totals leave out simulated rides', () => {
  const rides = [
    sampleRide({ id: 'a', startedAt: '2026-05-20T12:00:00Z', distanceM: 1000 }),
    sampleRide({ id: 'b', startedAt: '2026-05-15T12:00:00Z', isSimulated: true }),
    sampleRide({ id: 'c', startedAt: '2026-05-10T12:00:00Z', distanceM: 2000 }),
    sampleRide({ id: 'd', startedAt: '2025-05-10T12:00:00Z', distanceM: 500 }),
  ];
  expect(withMonths(rides)).toMatchObject([
    { rideCount: 2, distanceM: 3000 },
    { id: 'a' },
    { id: 'b' },
    { id: 'c' },
    { rideCount: 1, distanceM: 500 },
    { id: 'd' },
  ]);
});
