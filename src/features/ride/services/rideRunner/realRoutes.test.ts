import { readdirSync, readFileSync } from 'node:fs';

import fc from 'fast-check';

import { lineOf } from '@core/geometry';
import { readGpxFixes, routeFromGpx } from '@core/gpx';
import { leaveLine, rideOn, startVirtualRider } from '@core/guidance';
import { finish } from '@core/job';
import { newStamp } from '@shared/utils';
import { at } from '@test/support/plane';
import { planned, scenario, SQUARE, track } from '@test/support/scenario';
import { describeWithShared, sharedPath } from '@test/support/sharedData';
import { replayRide } from '@tools/bike/replayRide';
import { seededRandom, withNoise } from '@tools/measure/noise';
import { recordedRoutes, rideAlong, scoreOf } from '@tools/measure/world';

describeWithShared('real routes and rides', () => {
  test('every route and loop, with 5 m of noise', async () => {
    const total = { turns: 0, cuedInTime: 0 };
    for (const [seed, route] of recordedRoutes().entries()) {
      const random = seededRandom(seed);
      const truth = rideAlong(route, 6, 2);
      const fixes = truth.map((fix) =>
        withNoise(seed % 2 ? fix : { t: fix.t, lat: fix.lat, lon: fix.lon }, 5, random),
      );
      const score = scoreOf(
        route,
        truth.map(({ atM }) => atM),
        await replayRide(route, fixes, null),
      );
      expect([route.name, score.alarms, score.arrivalsLeftM.length]).toEqual([route.name, 0, 1]);
      expect(score.within30M / score.fixes).toBeGreaterThanOrEqual(0.99);
      expect(score.worstM).toBeLessThan(100);
      total.turns += score.turns;
      total.cuedInTime += score.cuedInTime;
    }
    expect(total.cuedInTime / total.turns).toBeGreaterThanOrEqual(0.99);
  });

  test.each(readdirSync(sharedPath('gpx')).filter((name) => name.startsWith('ride-')))(
    '%s follows its own track to one arrival',
    async (name) => {
      const bytes = readFileSync(sharedPath(`gpx/${name}`));
      const { route } = finish(routeFromGpx(bytes, newStamp(), { fallbackName: name, profile: 'trekking' }));
      const lines = await replayRide(route, finish(readGpxFixes(bytes)), null);
      const news = lines.flatMap(({ events, leftM }) =>
        events.filter(({ type }) => type !== 'cue').map(({ type }) => [type, leftM <= 100]),
      );
      expect(news).toEqual([['arrive', true]]);
    },
  );
});

test('the virtual rider leaves the route on request, comes back and arrives', async () => {
  const route = track(SQUARE);
  const ride = scenario(route, { isOnline: false });
  let rider = startVirtualRider(0);
  while (ride.view.state !== 'finished') {
    const next = rideOn(rider.t === 100 ? leaveLine(rider, lineOf(route)) : rider, lineOf(route), 5);
    rider = next.rider;
    await ride.feed(next.fix);
  }
  const news = ride.events.map(({ type }) => type).filter((type) => type !== 'cue');
  expect(news).toEqual(['offRoute', 'backOnRoute', 'arrive', 'finished']);
});

test('whatever comes, figures stay numbers, the track runs forwards and the snapshot stays small', async () => {
  const odd = (usual) =>
    fc.oneof({ arbitrary: usual, weight: 5 }, fc.constantFrom(undefined, NaN, -1, 0, Infinity));
  const metres = fc.oneof(fc.integer({ min: -30, max: 30 }), fc.integer({ min: -400, max: 400 }));
  const fix = fc.record({
    east: metres,
    north: metres,
    seconds: fc.constantFrom(1, 1, 1, 5, 20, 0, -3, 700),
    more: fc.record({
      speedMps: odd(fc.nat(15)),
      courseDeg: odd(fc.nat(359)),
      accuracyM: odd(fc.nat(120)),
      altitudeM: odd(fc.nat(900)),
    }),
  });
  const command = fc.constantFrom(
    'pause',
    'resume',
    'resume',
    'retry',
    'skipStop',
    'backToStart',
    'addVia',
    'connect',
  );
  const routes = [
    track('0,0 300,0 300,300 0,0'),
    planned('0,0 400,0 0,0', [[100, 'left']], [[400, 0]]),
    track('0,0 1,0'),
  ];
  const steps = fc.array(fc.oneof({ arbitrary: fix, weight: 6 }, command), { minLength: 30, maxLength: 80 });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...routes), steps, async (route, moves) => {
      const ride = scenario(route);
      for (const move of moves) {
        ride.events.length = 0;
        if (move === 'connect') ride.isOnline = !ride.isOnline;
        else if (typeof move === 'string') await ride.runner[move]({ ...at(150, -90), label: 'Café' });
        else {
          ride.t += move.seconds - 1;
          await ride.feed(ride.fix(ride.position[0] + move.east, ride.position[1] + move.north, move.more));
        }
        expect(ride.view.routingError ?? '').not.toMatch(/went wrong/);
      }
      const { points } = ride.runner.track();
      expect(
        points.every(
          ({ t, ele = 0 }, index) => Number.isFinite(ele) && (index === 0 || t > points[index - 1].t),
        ),
      ).toBe(true);
      expect(JSON.stringify(ride.runner.snapshot()).length).toBeLessThan(2500);
    }),
    { seed: 2, numRuns: 150 },
  );
});
