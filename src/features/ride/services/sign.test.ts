import { LINE, planned, scenario } from '@test/support/scenario';

import { arrivalMsOf, distanceLeftM, signOf, wordsOf } from './sign.utils';

const headlineOf = (ride) => wordsOf(signOf(ride.view, 'metric')).headline;

test('no turn is shown before the rider has reached the line, and leaving it is another matter', async () => {
  const ride = scenario(planned(LINE, [[300, 'left']]), { isOnline: false });
  await ride.feed(ride.fix(0, -100, { accuracyM: 200 }));
  expect(signOf(ride.view, 'metric').kind).toBe('searching');
  await ride.feed(ride.fix(0, -100));
  expect(headlineOf(ride)).toBe('To the route');
  await ride.go('to 0,0 100,0');
  expect(headlineOf(ride)).toBe('200\u00a0m');
  await ride.go('to 100,60');
  expect(headlineOf(ride)).toBe('Off route');
});

test('distance left and arrival include the way to a route that is 9 km off', async () => {
  const ride = scenario(planned(LINE, []), { isOnline: false });
  await ride.feed(ride.fix(0, -9000));
  expect(distanceLeftM(ride.view) - ride.view.route.distanceM).toBeCloseTo(9000, -2);
  expect((arrivalMsOf(ride.view) - Date.now()) / 1000 - ride.view.leftS).toBeCloseTo(1800, -2);
});
