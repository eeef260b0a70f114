import { lineOf, nearestOnLine } from '@core/geometry';
import { Problem } from '@core/model';
import { newStamp } from '@shared/utils';
import { at } from '@test/support/plane';
import {
  answer,
  eastNorth,
  expectNear,
  LINE,
  planned,
  scenario,
  SPUR,
  SQUARE,
  track,
  whereOn,
} from '@test/support/scenario';

import { routeVia } from './viaPlace';

const rounded = (targets) => targets.map((target) => target.map((metres) => Math.round(metres) + 0));
const waypoints = ['A & B', 'Café', '007'].map((name, order) => ({ ...at(0, 2000 + 500 * order), name }));
const tour = track('0,0 0,5000 1000,5000 1000,0', { waypoints, profile: 'gravel' });
const withStops = planned(
  LINE,
  [],
  [
    [3000, 70],
    [6000, 0],
    [9000, 0],
  ],
);
const labelsAhead = (ride) => ride.view.pointsAhead.map(({ label }) => label);
const cafe = { ...at(7500, 200), label: 'Café' };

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
  expectNear(offline.view.wayBack.distanceM, 800, 10);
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

describe('stops', () => {
  test('7a, 7b: a reroute goes to those that are left', async () => {
    const ride = scenario(withStops);
    await ride.go('0,0 4000,0 4000,55');
    expect(rounded(ride.requests[0].points.map(eastNorth))).toEqual([
      rounded([ride.requests[0].position])[0],
      [6000, 0],
      [9000, 0],
      [20_000, 0],
    ]);
    expect(ride.said.filter(({ text }) => text === 'You have reached your stop.')).toHaveLength(1);
  });

  test('7b: one that goes by in an outage is done', async () => {
    const ride = scenario(withStops);
    await ride.go('0,0 2800,0');
    ride.t += 99;
    await ride.go('3300,0 3320,0');
    expect(labelsAhead(ride)).toEqual(['Stop 2', 'Stop 3', 'End']);
    expect(ride.of('notice')).toEqual([]);
  });

  test.each([false, true])(
    '7c: one that the rider goes round is dropped with a notice (online: %s)',
    async (isOnline) => {
      const router = (points) =>
        answer(points, [points[0], at(eastNorth(points[0])[0], 0), ...points.slice(1)]);
      const ride = scenario(withStops, { isOnline, router });
      await ride.go('0,0 5500,0 5500,300 6500,300 6500,0 6700,0');
      expect(labelsAhead(ride)).toEqual(['Stop 3', 'End']);
      expect(ride.of('notice').map(({ text }) => text)).toEqual(['Stop skipped: Stop 2.']);
    },
  );

  test.each([false, true])('7c: the next one can be skipped (online: %s)', async (isOnline) => {
    const ride = scenario(withStops, { isOnline });
    await ride.go('0,0 4000,0');
    await ride.runner.skipStop();
    expect(labelsAhead(ride)).toEqual(['Stop 3', 'End']);
    expect(ride.requests).toHaveLength(Number(isOnline));
  });

  test('7d: a new one takes its place among them, and the ride carries on', async () => {
    const ride = scenario(withStops);
    await ride.go('0,0 4000,0');
    await ride.runner.addVia(cafe);
    await ride.go('to 4500,0');
    expect(labelsAhead(ride)).toEqual(['Stop 2', 'Café', 'Stop 3', 'End']);
    expect(ride.view).toMatchObject({ movingTimeS: 900, distanceM: expect.closeTo(4500, -1) });
    expect(ride.runner.track().gaps).toEqual([]);
  });

  test('a change made offline waits for the connection', async () => {
    const ride = scenario(tour, { isOnline: false });
    await ride.go('0,0 0,500');
    await ride.runner.changeStops([{ ...cafe, kind: 'destination' }]);
    expect(ride.view).toMatchObject({
      route: tour,
      routingError: 'Routing unavailable. A new route needs a connection.',
    });
    expect(ride.requests).toEqual([]);
    ride.isOnline = true;
    await ride.runner.connectionChanged();
    expect(ride.view).toMatchObject({
      route: { source: 'planned', waypoints },
      pointsAhead: [cafe],
      routingError: null,
    });
  });

  test('a refused change keeps the route, and its message goes away in time', async () => {
    const ride = scenario(withStops, { router: () => Promise.reject(new Problem('problem.badReply')) });
    await ride.go('0,0 100,0');
    await ride.runner.addVia(cafe);
    expect(ride.view.routingError).toMatch(/^Routing unavailable/);
    await ride.go('to 800,0');
    expect(ride.view).toMatchObject({ route: withStops, routingError: null });
  });

  test('on a track, a new one is a side trip, which skipping it takes out again', async () => {
    const router = (points) => answer(points, [points[0], at(7500, 0), points[1], at(7500, 0), points[2]]);
    const ride = scenario(track(LINE), { router });
    await ride.go('0,0 4000,0');
    await ride.runner.addVia(cafe);
    expect(ride.view).toMatchObject({ progressM: expect.closeTo(4000, 0), leftM: expect.closeTo(16_400, 0) });
    expect(labelsAhead(ride)).toEqual(['Café', '']);
    await ride.runner.skipStop();
    expectNear(ride.view.leftM, 16_000, 20);
    expect(ride.view.route.instructions.map(({ type }) => type)).toEqual(['arrive']);
    expect(ride.requests).toHaveLength(1);
  });

  test('one at the roadside of a track needs no router, and no way back skips it', async () => {
    const ride = scenario(track(LINE), { isOnline: false });
    await ride.go('0,0 900,0');
    await ride.runner.addVia({ ...at(1100, 10), label: 'Tap' });
    ride.isOnline = true;
    await ride.go('to 1000,0 1000,55');
    expect(rounded(ride.requests[0].targets)).toEqual([[1100, 0]]);
    expect(labelsAhead(ride)).toEqual(['Tap', '']);
  });

  test('before a ride, a place joins a planned route as a stop and a track as a side trip', async () => {
    const plan = async (points) => answer(points);
    const replanned = await routeVia({ ...withStops, waypoints }, cafe, 0, plan, newStamp());
    expect(replanned.vias.map(({ label }) => label)).toEqual([
      '',
      'Stop 1',
      'Stop 2',
      'Café',
      'Stop 3',
      'End',
    ]);
    expect(replanned.waypoints).toBe(waypoints);
    const stages = [
      { name: 'Out', startIdx: 0, endIdx: 200 },
      { name: 'On', startIdx: 200, endIdx: 400 },
    ];
    const kept = await routeVia(track(LINE, { stages }), cafe, 0, plan, newStamp());
    expect(kept.source).toBe('gpx');
    expect(nearestOnLine(lineOf(kept), cafe).offM).toBeLessThan(1);
    expect(kept.stages.map(({ distanceM }) => Math.round(distanceM))).toEqual([10_312, 10_000]);
  });
});

describe('4c: back to the start', () => {
  test('online, it drops the stops', async () => {
    const ride = scenario(planned(SQUARE, [], [[1000, 2000]]));
    await ride.go('0,0 2000,0 2000,500');
    await ride.runner.backToStart();
    expect(rounded(ride.requests[0].targets)).toEqual([[0, 0]]);
    expect(ride.view).toMatchObject({ targetKind: 'start', pointsAhead: [{ label: 'Start' }] });
  });

  test.each([
    [SQUARE, '0,0 2000,0 2000,500', '2000,0 0,0', 2500],
    [SPUR, '0,0 3000,0 1000,0', '0,0', 1000],
    [LINE, '0,0 500,0 500,400 500,0 1000,0', '0,0', 1000],
  ])('offline on %s, it retraces %s without doubled parts', async (corners, ridden, back, leftM) => {
    const ride = scenario(track(corners), { isOnline: false });
    await ride.go(ridden);
    await ride.runner.backToStart();
    expectNear(ride.view.leftM, leftM, 50);
    ride.events.length = 0;
    await ride.go(`to ${back}`);
    expect(ride.events.filter(({ type }) => type !== 'cue').map(({ type }) => type)).toEqual(['arrive']);
  });

  test('at the start, it says so', async () => {
    const ride = scenario(track(LINE));
    await ride.go('0,0 10,0');
    await ride.runner.backToStart();
    expect(ride.events).toMatchObject([{ type: 'notice', text: 'You are still at the start.' }]);
    expect(ride.view).toMatchObject({ state: 'navigating', routingError: null });
  });
});
