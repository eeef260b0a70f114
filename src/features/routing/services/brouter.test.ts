import { distanceBetween } from '@core/geometry';
import { finish } from '@core/job';
import { asRoutePoints, cutSpurs } from '@core/planning';
import { explain } from '@shared/i18n';
import { at, through } from '@test/support/plane';
import { pointsAsked, replyAlong } from '@test/support/routerReply';
import { answerFetchWith } from '@test/support/serviceFetch';
import { describeWithShared } from '@test/support/sharedData';
import { brouter, readRecordings } from '@tools/standIn/brouter';

import { createBRouter, findVariants, missingProfileText } from '../index';

const ROUTER = 'http://127.0.0.1/brouter';
const BUSY = { status: 400, body: 'operation killed by thread-priority-watchdog after 2 seconds\n' };

const pointsAt = (...positions) => asRoutePoints(positions.map((position) => ({ ...position, label: '' })));
const TRIP = pointsAt(at(0, 0), at(5000, 0));
const wayVia = (northM) =>
  replyAlong(
    through(
      [
        [0, 0],
        [2500, northM],
        [5000, 0],
      ],
      100,
    ),
  );
const queries = (spy) => spy.mock.calls.map(([url]) => Object.fromEntries(new URL(url).searchParams));

function answerInOrder(...replies) {
  return answerFetchWith(() => replies.shift());
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** A server that never answers, but lets go when the client does. */
const hang = (_, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('aborted'))));

test('alternatives are asked for in turn, reported as they come, and a near-duplicate is dropped', async () => {
  const events = [];
  const replies = [wayVia(0), wayVia(10), wayVia(900)];
  answerFetchWith(({ url }) => {
    events.push(`ask ${url.searchParams.get('alternativeidx')}`);
    return replies.shift();
  });
  await findVariants(createBRouter(ROUTER), { points: TRIP, profile: 'trekking' }, ({ key }) =>
    events.push(key),
  );
  expect(events).toEqual(['ask 0', 'A', 'ask 1', 'ask 2', 'B']);
});

test('route A survives the failure of B', async () => {
  answerInOrder(wayVia(0), { status: 400, body: 'pass1 timeout after 60 seconds' });
  expect(await createBRouter(ROUTER).route(TRIP, 'trekking', 3)).toHaveLength(1);
});

test.each([
  [12.5, '13'],
  [359.7, '0'],
  [-1, undefined],
  [NaN, undefined],
])('a heading of %d is sent as %s, and labels are never sent', async (headingDeg, heading) => {
  const spy = answerInOrder(wayVia(0));
  const points = TRIP.map((point) => ({ ...point, label: 'Home&profile=car' }));
  await createBRouter(ROUTER).route(points, 'trekking', 1, { headingDeg });
  const lonlats = '8,47|8.065933,47';
  expect(queries(spy)).toEqual([
    { lonlats, profile: 'trekking', alternativeidx: '0', format: 'geojson', timode: '2', heading },
  ]);
});

test('a reroute retries a busy server and arrives while timers are frozen and planning hangs', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const router = createBRouter(ROUTER);
  const spy = answerInOrder(BUSY, wayVia(0)).mockImplementationOnce(hang);
  const planning = router.route(TRIP, 'trekking', 3, { onRoute: () => {} }).catch(explain);
  await jest.advanceTimersByTimeAsync(0);
  expect(await router.route(TRIP, 'trekking', 1)).toHaveLength(1);
  expect(spy).toHaveBeenCalledTimes(3);

  await jest.advanceTimersByTimeAsync(15_000);
  expect(await planning).toBe('The service did not answer in time.');
});

test('a second plan waits for the request of the first, unless that was left', async () => {
  const router = createBRouter(ROUTER);
  const spy = answerInOrder(wayVia(0)).mockImplementationOnce(hang);
  const left = new AbortController();
  const first = router.route(TRIP, 'trekking', 3, { onRoute: () => {}, signal: left.signal }).catch(explain);
  const second = router.route(TRIP, 'trekking', 1, { onRoute: () => {} });
  await new Promise(setImmediate);
  expect(spy).toHaveBeenCalledTimes(1);
  left.abort();
  expect([await first, (await second).length]).toEqual(['Cancelled.', 1]);
});

test('a missing profile gives way to the nearest, which is said and asked for only once', async () => {
  const spy = answerInOrder({ status: 500, body: '' }, wayVia(0), wayVia(900));
  const [, route] = await createBRouter(ROUTER).route(TRIP, 'trekking-noferries', 2);
  expect(queries(spy).map(({ profile }) => profile)).toEqual(['trekking-noferries', 'trekking', 'trekking']);
  expect(queries(spy)[2]['profile:allow_ferries']).toBe('0');
  expect(missingProfileText(route)).toMatch(/no “Touring, no ferries” profile, so this route uses “Touring”/);
});

test.each([
  [
    'an error sent with status 200',
    { body: 'to-position not mapped in existing datafile' },
    /near the destination/,
  ],
  ['a login page', { body: '<html>Hotel Wi-Fi</html>' }, /cannot be read/],
  ['a cut-off reply', { body: wayVia(0).body.slice(0, 300) }, /cannot be read/],
  ['no features', { body: '{"features":[]}' }, /cannot be read/],
  ['a position off the earth', replyAlong([at(0, 0), { lat: 99, lon: 8 }]), /cannot be read/],
  ['a blocked agent', { status: 403, body: 'Bad agent: x' }, /HTTP 403/],
  ['a start that snapped far', replyAlong([at(0, 3000), at(5000, 0)]), /near the start/],
])('%s is explained', async (_, reply, message) => {
  answerInOrder(reply);
  expect(await createBRouter(ROUTER).route(TRIP, 'trekking', 1).catch(explain)).toMatch(message);
});

test('a stop far from the route is refused, and one a little way off is pointed out', async () => {
  answerFetchWith(() => wayVia(0));
  const planVia = (northM) =>
    findVariants(
      createBRouter(ROUTER),
      { points: pointsAt(TRIP[0], at(2000, northM), TRIP[1]), profile: 'trekking' },
      () => {},
    );
  expect(await planVia(4000).catch(explain)).toMatch(/no road or path near stop 1/);
  expect(await planVia(700)).toMatch(/No way leads right to stop 1/);
  expect(await planVia(100)).toBeNull();
});

describeWithShared('recorded replies', () => {
  const MESSAGES = {
    'error-to-not-mapped': /near the destination/,
    'error-from-not-mapped': /near the start/,
    'error-via-not-mapped': /near stop 1/,
    'error-no-datafile': /no map data/,
    'error-strict-range': /near the destination/,
    'error-unknown-profile': /HTTP 500/,
    'error-one-point': /needs a start and a destination/,
    'error-bad-coordinate': /HTTP 500/,
    'error-fractional-heading': /HTTP 500/,
    'error-boolean-word': /HTTP 500/,
    'error-no-profile': /HTTP 404/,
    'error-loop-via-island': /connects these places/,
    'error-target-island': /connects these places/,
    'error-no-track': /connects these places/,
    'error-timeout': /took too long/,
    'error-watchdog': /busy/,
    'odd-start-equals-end': /the same place/,
    'odd-snapped-far': /near the destination/,
    'odd-loop-collapsed': /no round trip/,
  };

  test.each(readRecordings())('$id', async ({ id, query, status, body, summary }) => {
    answerFetchWith(() => ({ status, body }));
    const asked = pointsAsked(new URL(`${ROUTER}?${query}`));
    const isLoop = /^(odd-)?loop/.test(id);
    const points = pointsAt(...asked, ...(id === 'loop-enginemode4' ? asked : []));
    const result = await createBRouter(ROUTER).route(points, 'trekking', 1, { isLoop }).catch(explain);
    if (MESSAGES[id]) return expect(result).toMatch(MESSAGES[id]);

    const [route] = result;
    const count = (type) => route.instructions.filter((instruction) => instruction.type === type).length;
    expect(route.hasElevation).toBe(points[0].lon > 9);
    expect([count('stop'), count('arrive')]).toEqual([isLoop ? 0 : points.length - 2, 1]);
    if (!isLoop) {
      expect(Math.abs(route.distanceM / summary.lengthM - 1)).toBeLessThan(0.01);
      expect([route.points.length, count('roundabout')]).toEqual([summary.points, summary.roundabouts]);
      return;
    }
    const { points: cut } = finish(cutSpurs(route));
    expect(cut.at(-1)).toMatchObject({ lat: cut[0].lat, lon: cut[0].lon });
    expect(cut.slice(2).filter((point, index) => distanceBetween(point, cut[index]) === 0)).toEqual([]);
  });

  test('the stand-in replays what was recorded, and finds roads for other points', async () => {
    answerFetchWith(brouter);
    const routesTo = (lat, lon) =>
      createBRouter(ROUTER).route(pointsAt({ lat: 47.1392, lon: 9.5215 }, { lat, lon }), 'trekking', 3);
    expect((await routesTo(47.2126, 9.5233)).map(({ points }) => points.length)).toEqual([356, 275, 329]);
    const [planken] = await routesTo(47.1859, 9.5452);
    expect(planken.distanceM).toBeGreaterThan(7000);
    expect(planken.distanceM).toBeLessThan(10_000);
    expect(planken.gainM).toBeGreaterThan(300);
    expect(planken.instructions.length).toBeGreaterThan(5);
  });
});
