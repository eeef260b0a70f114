import { lineOf, nearestOnLine } from '@core/geometry';
import { Problem } from '@core/model';
import { stopMarksOf } from '@core/reroute';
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
} from '@test/support/scenario';
import { cafe, rounded, tour, waypoints, withStops } from '@test/support/scenarioRoutes';

import { routeVia } from './viaPlace';

const labelsAhead = (ride) => ride.view.pointsAhead.map(({ label }) => label);
const stopsAtM = (route) => stopMarksOf(route).map(({ atM }) => Math.round(atM / 100) * 100);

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

  test.each([2800, 3200])(
    'on an out-and-back, a place is visited on the pass chosen, at %d m',
    async (alongM) => {
      const tap = { ...at(2800, 10), label: 'Tap' };
      const [onTrack, onPlanned] = [scenario(track(SPUR)), scenario(planned(SPUR, [], [[3000, 0]]))];
      for (const ride of [onTrack, onPlanned]) {
        await ride.go('0,0 500,0');
        await ride.runner.addVia(tap, alongM);
      }
      expect(stopsAtM(onTrack.view.route)).toEqual([alongM]);
      expect(labelsAhead(onPlanned).indexOf('Tap')).toBe(alongM < 3000 ? 0 : 1);
      expect(stopsAtM(await routeVia(track(SPUR), tap, alongM, null, newStamp()))).toEqual([alongM]);
    },
  );

  test('on a track, stops come in the rider’s order, also when it is changed', async () => {
    const [near, far] = [1000, 2000].map((east) => ({ ...at(east, 10), kind: 'stop', label: `${east}` }));
    const ride = scenario(track(SPUR));
    await ride.go('0,0 500,0');
    const [end] = ride.view.pointsAhead;
    await ride.runner.changeStops([near, far, end]);
    expect(stopsAtM(ride.view.route)).toEqual([1000, 2000]);
    await ride.runner.changeStops([far, near, end]);
    expect([labelsAhead(ride), stopsAtM(ride.view.route)]).toEqual([
      ['2000', '1000', ''],
      [2000, 5000],
    ]);
    expect(ride.requests).toEqual([]);

    const oneWay = scenario(track(LINE));
    await oneWay.go('0,0 500,0');
    await oneWay.runner.changeStops([far, near, ...oneWay.view.pointsAhead]);
    expect(labelsAhead(oneWay)).toEqual(['2000', '1000', '']);
    expectNear(oneWay.view.leftM, 21_500, 30);
  });

  test('before a ride, a place joins a planned route as a stop and a track as a side trip', async () => {
    const plan = async (points) => answer(points);
    const replanned = await routeVia({ ...withStops, waypoints }, cafe, 7500, plan, newStamp());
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
    const kept = await routeVia(track(LINE, { stages }), cafe, 7500, plan, newStamp());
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
