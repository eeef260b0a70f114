import { lineOf } from '@core/geometry';
import { routeFromGpx, writeRouteGpx } from '@core/gpx';
import { finish } from '@core/job';
import { Problem } from '@core/model';
import { newStamp } from '@shared/utils';
import { at } from '@test/support/plane';
import { answer, expectNear, LINE, planned, scenario, SQUARE, track, whereOn } from '@test/support/scenario';
import { cafe, rounded, tour, waypoints, withStops } from '@test/support/scenarioRoutes';

/** A router that answers when the test says so. */
function slowRouter() {
  const router = (points) =>
    new Promise((resolve) => (router.reply = (line) => resolve(answer(points, line))));
  return router;
}

test('3c: starting away from a track leads to it; offline it is only pointed out', async () => {
  const route = track(LINE);
  const ride = scenario(route);
  await ride.go('0,-800 0,0 500,0');
  expect(rounded(ride.requests.flatMap(({ targets }) => targets))).toEqual([[0, 0]]);
  expect(ride.view.route.points.slice(-400)).toEqual(route.points.slice(-400));
  expect(ride.of('cue').at(-1).text).toBe('In 50 metres, turn right');
  expectNear(ride.view.leftM, 19_500, 5);

  const offline = scenario(route, { isOnline: false });
  offline.position = [0, -800];
  await offline.stand(5);
  for (const { wayBack, next } of offline.log)
    expect([Math.round(wayBack.distanceM), next]).toEqual([800, null]);
  expect(offline.said.map(({ text }) => text)).toEqual(['The route is 800 metres to the north.']);
  expect(offline.requests).toEqual([]);
});

test('starting beside the home stretch of a loop leads to its start', async () => {
  const ride = scenario(track(SQUARE));
  ride.position = [-100, 600];
  await ride.stand(5);
  expect(rounded(ride.requests[0].targets)).toEqual([[0, 0]]);
});

test('5a, 5e: a track is rejoined and kept, twice over', async () => {
  const before = JSON.stringify(tour);
  const ride = scenario(tour);
  await ride.go('0,0 0,1001 -56,1001');
  expect(ride.of('offRoute').map(({ position }) => Math.round(position[0]))).toEqual([-54]);
  expect(ride.view.leftM).toBeGreaterThan(8500);
  expect(ride.of('notice')[0].text).toMatch(
    /^Rejoining the route in (250|300) metres. This skips (250|300) metres of it.$/,
  );
  await ride.go('to -200,1001');
  expect(ride.requests.length).toBeGreaterThan(1);
  for (const { targets, profile } of ride.requests) {
    expect([profile, targets.length, Math.round(targets[0][0]) + 0]).toEqual(['gravel', 1, 0]);
    expectNear(targets[0][1], 1750, 750);
  }
  const { route } = ride.view;
  expect(route).toMatchObject({ waypoints, source: 'gpx' });
  expect(route.points.slice(-170)).toEqual(tour.points.slice(-170));
  for (const { index, distanceFromStartM } of route.instructions)
    expectNear(lineOf(route).alongM[index], distanceFromStartM, 50);
  expect(route.instructions.slice(-3).map(({ type }) => type)).toEqual(['right', 'right', 'arrive']);
  expect(JSON.stringify(tour)).toBe(before);
});

test('20d: waypoints survive a reroute, an export and an import', async () => {
  const ride = scenario(tour);
  await ride.go('0,0 0,1000 -55,1000');
  expect(ride.of('rerouted')).toHaveLength(1);
  const bytes = new TextEncoder().encode(finish(writeRouteGpx(ride.view.route)).join(''));
  const { route } = finish(routeFromGpx(bytes, newStamp(), { fallbackName: '', profile: 'gravel' }));
  expect(route.waypoints).toEqual(
    waypoints.map(({ name, lat, lon }) => ({
      name,
      lat: expect.closeTo(lat, 6),
      lon: expect.closeTo(lon, 6),
    })),
  );
});

test('5b: a loop is never rejoined on a home stretch that happens to be near', async () => {
  const loop = track(SQUARE, { source: 'roundtrip' });
  const ride = scenario(loop);
  await ride.go('0,0 50,0 50,700');
  for (const { points } of ride.requests) expectNear(whereOn(loop, points[1]), 775, 725);
  expect(Math.min(...ride.log.map(({ leftM }) => leftM))).toBeGreaterThan(6400);
  expect(ride.view.targetKind).toBe('loop');
});

test('a closed line from a router is still a loop after it has been rejoined', async () => {
  const ride = scenario(planned(SQUARE));
  await ride.go('0,0 500,0 500,-55 800,0 1500,0 1500,-55');
  expect(ride.view.leftM).toBeGreaterThan(6000);
});

test.each([
  ['from behind', 1100, 18_900],
  ['from ahead', 1500, 18_500],
])('a way that reaches its target along the line, %s, ends where it meets it', async (_, east, restM) => {
  const router = (points) => answer(points, [points[0], at(east, 55), at(east, 0), points[1]]);
  const ride = scenario(track(LINE), { router });
  await ride.go('0,0 1000,0 1000,55');
  expectNear(ride.view.leftM, east - 1000 + 55 + restM, 12);
  expect(ride.view.route.instructions.map(({ type }) => type)).toEqual(['left', 'arrive']);
});

test('6b: a refused U-turn does not nag', async () => {
  const ride = scenario(track(LINE), {
    router: (points) => answer(points, [points[0], at(1000, 0), points[1]]),
  });
  await ride.go('0,0 1000,0 1000,60');
  expect(ride.view.next.instruction.type).toBe('uturn');
  await ride.go('to 1000,1000');
  expect(ride.requests.length).toBeLessThanOrEqual(5);
  ride.requests.slice(1).forEach(({ t, targets, headingDeg }, order) => {
    expect(t - ride.requests[order].t).toBeGreaterThanOrEqual(10);
    expect(targets[0][0]).toBeGreaterThan(ride.requests[order].targets[0][0] - 0.5);
    expect(headingDeg).toBe(0);
  });
  expect(ride.said.filter(({ text }) => text === 'Now turn round')).toHaveLength(2);
  expect(ride.said.filter(({ text }) => text.startsWith('Off route')).length).toBeLessThanOrEqual(3);
});

test('a rider who stops after turning routes down gets a new one', async () => {
  const ride = scenario(track(LINE), {
    router: (points) => answer(points, [points[0], at(1000, 0), points[1]]),
  });
  await ride.go('0,0 1000,0 1000,600');
  expect(ride.view.state).toBe('offRoute');
  await ride.stand(35);
  expect(ride.view.wayBack).toBeNull();
});

test('6d: a request that hangs fails at 15 s, keeps the route and can be retried', async () => {
  const router = slowRouter();
  const ride = scenario(withStops, { router });
  await ride.go('0,0 1000,0 1000,55');
  await ride.stand(ride.requests[0].t + 14 - ride.t);
  expect(ride.view).toMatchObject({
    state: 'rerouting',
    routingError: null,
    wayBack: { distanceM: expect.closeTo(55, 0) },
  });
  await ride.runner.tick(ride.t + 1);
  expect(ride.view).toMatchObject({
    state: 'offRoute',
    route: withStops,
    routingError: expect.stringMatching(/^Routing unavailable/),
  });
  const retried = ride.runner.retry();
  router.reply();
  await retried;
  expect(ride.view).toMatchObject({ state: 'navigating', routingError: null });
  expect(ride.requests.map(({ signal }) => signal.aborted)[0]).toBe(true);
});

test('failures are said once, and tried again after growing pauses', async () => {
  const ride = scenario(withStops, { router: () => Promise.reject(new Problem('problem.unreachable')) });
  await ride.go('0,0 1000,0 1000,500');
  expect(ride.requests.map(({ t }) => t - ride.requests[0].t)).toEqual([0, 10, 30, 70]);
  expect(ride.said.filter(({ text }) => text === 'Routing unavailable')).toHaveLength(1);
});

test('rerouting starts when the connection returns', async () => {
  const ride = scenario(withStops, { isOnline: false });
  await ride.go('0,0 1000,0 1000,200');
  ride.isOnline = true;
  await ride.runner.connectionChanged();
  expect(ride.of('rerouted')).toHaveLength(1);
});

describe('6e: a late answer', () => {
  async function waiting() {
    const router = slowRouter();
    const ride = scenario(planned(LINE), { router });
    await ride.go('0,0 1000,0 1000,55');
    return [ride, router.reply];
  }

  test.each([
    ['rejoined', (ride) => ride.go('to 1000,0')],
    ['stopped', (ride) => ride.runner.stop()],
    ['paused', (ride) => ride.runner.pause()],
    [
      'chosen another destination',
      (ride) => void ride.runner.changeStops([{ ...cafe, kind: 'destination' }]),
    ],
  ])('is dropped if the rider has %s', async (_, meanwhile) => {
    const [ride, reply] = await waiting();
    await meanwhile(ride);
    reply();
    await ride.settle();
    expect(ride.of('rerouted')).toEqual([]);
    expect(ride.requests[0].signal.aborted).toBe(true);
  });

  test('is matched to where the rider is by then', async () => {
    const [ride, reply] = await waiting();
    await ride.go('to 1000,115');
    reply([at(1000, 55), at(1000, 500), at(20_000, 0)]);
    await ride.settle();
    expectNear(ride.view.progressM, 60, 3);
  });

  test('that leads back is drawn out to the rider', async () => {
    const [ride, reply] = await waiting();
    await ride.go('to 1000,115');
    reply([at(1000, 55), at(1000, 0), at(20_000, 0)]);
    await ride.settle();
    expectNear(ride.view.leftM, 19_115, 3);
    expect(ride.of('cue').map(({ text }) => text)).toEqual(['Now turn round']);
  });
});

test('9d: a turn just ahead on a new route is spoken at once, before the news', async () => {
  const router = (points) => ({ ...planned('1000,55 1000,95 20000,0', [[40, 'right']]), vias: points });
  const ride = scenario(planned(LINE), { router });
  await ride.go('0,0 1000,0 1000,55');
  expect(ride.said.slice(1).map(({ text, isUrgent }) => [text, isUrgent])).toEqual([
    ['In 40 metres, turn right', true],
    ['New route.', false],
  ]);
});

test('a new route gets its street names without holding up the ride', async () => {
  let name;
  const refine = (route) =>
    new Promise((resolve) => {
      name = () =>
        resolve({ ...route, instructions: route.instructions.map((each) => ({ ...each, street: 'Au' })) });
    });
  const ride = scenario(tour, { deps: { refine } });
  await ride.go('0,0 0,1000 -55,1000');
  expect(ride.view.state).toBe('navigating');
  name();
  await ride.settle();
  expect(ride.view.next.instruction.street).toBe('Au');
});
