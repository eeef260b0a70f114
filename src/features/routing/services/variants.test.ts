import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { bearingBetween, distanceBetween, moveBy, turnBetween } from '@core/geometry';
import { asRoutePoints, headingOfLoop, loopPoints } from '@core/planning';
import { explain } from '@shared/i18n';
import { at } from '@test/support/plane';
import { pointsAsked, replyAlong } from '@test/support/routerReply';
import { answerFetchWith } from '@test/support/serviceFetch';
import { plan } from '@tools/bike/plan';

import {
  createBRouter,
  findVariants,
  localRouter,
  offerRoute,
  offerSearch,
  selectVariant,
  useOffer,
} from '../index';

const ROUTER = 'http://127.0.0.1/brouter';
const START = { ...at(0, 0), label: 'Home' };

afterEach(() => jest.restoreAllMocks());

/** Zigzags between the points, so that the way is `factor` times the straight line. */
const winding =
  (factor) =>
  ({ url }) => {
    const [first, ...rest] = pointsAsked(url);
    const points = [first];
    for (const to of rest) {
      const from = points.at(-1);
      const [stepM, bearingDeg] = [distanceBetween(from, to) / 20, bearingBetween(from, to)];
      for (let step = 1; step < 20; step++) {
        const asideM = (step % 2) * stepM * Math.sqrt(factor ** 2 - 1);
        points.push(moveBy(moveBy(from, step * stepM, bearingDeg), asideM, bearingDeg - 90));
      }
      points.push(to);
    }
    return replyAlong(points);
  };

async function loops({
  router = createBRouter(ROUTER),
  start = START,
  distanceKm = 30,
  profile = 'trekking',
} = {}) {
  const variants = [];
  const request = { points: loopPoints(start, []), profile, roundTrip: { distanceKm, firstBearingDeg: 0 } };
  const notice = await findVariants(router, request, (variant) => variants.push(variant));
  return { variants, notice };
}

function expectThreeLoops({ variants, notice }, distanceKm = 30) {
  expect([variants.map(({ key }) => key), notice]).toEqual([['A', 'B', 'C'], null]);
  expect(variants.map(({ bearingDeg }) => bearingDeg).sort()).toEqual([0, 120, 240]);
  expect(new Set(variants.map(({ route }) => route.id)).size).toBe(3);
  for (const { route, bearingDeg } of variants) {
    expect(Math.abs(route.distanceM / 1000 / distanceKm - 1)).toBeLessThanOrEqual(0.2);
    expect(Math.abs(turnBetween(bearingDeg, headingOfLoop(route)))).toBeLessThan(40);
    expect(route.vias.map(({ kind }) => kind)).toEqual(['start', 'destination']);
    expect(route.instructions.map(({ type }) => type)).not.toContain('stop');
  }
}

describe('round trips', () => {
  test.each([1, 1.4, 2, 3])(
    '21a: roads %d times the straight line give three loops of 24 to 36 km',
    async (factor) => {
      answerFetchWith(winding(factor));
      expectThreeLoops(await loops());
    },
  );

  test('21b: with the sea to the north, the other two come with a reason after twelve requests', async () => {
    const spy = answerFetchWith((request) =>
      pointsAsked(request.url).some(({ lat }) => lat > at(0, 2000).lat)
        ? { status: 400, body: 'via1-position not mapped in existing datafile' }
        : winding(1.4)(request),
    );
    const { variants, notice } = await loops();
    expect(variants.map(({ route }) => route.name)).toEqual([
      'Round trip south-east',
      'Round trip south-west',
    ]);
    expect(notice).toMatch(/^Only 2 of 3 round trips found. The roads in the other directions/);
    expect(spy).toHaveBeenCalledTimes(12);
  });

  test('a missing profile and a busy server count towards the twelve', async () => {
    const replies = [
      { status: 500, body: '' },
      { status: 503, body: '' },
    ];
    const spy = answerFetchWith(() => replies.shift() ?? { status: 400, body: 'no track found at pass=0' });
    expect(await loops({ profile: 'gravel' }).catch(explain)).toMatch(/no round trip of about this length/);
    expect(spy).toHaveBeenCalledTimes(12);
  });

  test('a service that fails half-way leaves the first loop, and the cause', async () => {
    const spy = answerFetchWith((request) =>
      spy.mock.calls.length > 1 ? { status: 502, body: '' } : winding(1.4)(request),
    );
    const { variants, notice } = await loops();
    expect([variants.length, spy.mock.calls.length]).toEqual([1, 3]);
    expect(notice).toMatch(/^Only 1 of 3 .* \(HTTP 502\)/);
  });

  test('a start off the map ends the search at once', async () => {
    const spy = answerFetchWith(() => ({
      status: 400,
      body: 'from-position not mapped in existing datafile',
    }));
    expect(await loops().catch(explain)).toMatch(/near the start/);
    expect(spy).toHaveBeenCalledTimes(1);
  });

  test('exchanges with a real BRouter, where the first tries miss', async () => {
    const lines = readFileSync('test/fixtures/round-trips.jsonl', 'utf8').trim().split('\n');
    const exchanges = lines.map((line) => JSON.parse(line));
    answerFetchWith(({ url }) => ({
      body: JSON.stringify(exchanges.find(({ query }) => query === url.search).body),
    }));
    expectThreeLoops(await loops({ start: { lat: 49.48, lon: 8.3, label: '' } }));
  });
});

test('a service that fails after route A leaves it, with the cause', async () => {
  const spy = answerFetchWith((request) =>
    spy.mock.calls.length > 1 ? { status: 502, body: '' } : winding(1)(request),
  );
  const onVariant = jest.fn();
  const request = { points: asRoutePoints([START, { ...at(5000, 0), label: '' }]), profile: 'trekking' };
  expect(await findVariants(createBRouter(ROUTER), request, onVariant)).toMatch(
    /^No further alternatives.*502/,
  );
  expect(onVariant.mock.calls).toMatchObject([[{ key: 'A' }]]);
});

test('the local router gives routes, stops and loops anywhere, and says that they are local', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({ lat: fc.integer({ min: -70, max: 70 }), lon: fc.constantFrom(-179.99, -70, 0, 9.5, 180) }),
      fc.integer({ min: 0, max: 359 }),
      fc.constantFrom(20, 30, 50, 80, 100),
      async (position, bearingDeg, distanceKm) => {
        const places = [0, 3000, 8000].map((awayM) => ({
          ...moveBy(position, awayM, bearingDeg),
          label: 'X',
        }));
        const routes = await localRouter.route(asRoutePoints(places), 'gravel', 3);
        expect(routes.map(({ name }) => name)).toEqual(Array(3).fill('To X (local test route)'));
        expect(routes[0].instructions.map(({ type }) => type)).toEqual(
          expect.arrayContaining(['left', 'right', 'stop']),
        );
        expectThreeLoops(await loops({ router: localRouter, start: places[0], distanceKm }), distanceKm);
      },
    ),
    { seed: 3, numRuns: 10 },
  ));

describe('the offer', () => {
  const [old, first, second] = ['old', 'first', 'second'].map((id) => ({ id }));
  const offered = () => useOffer.getState().variants.map(({ route }) => route.id);
  beforeEach(() => offerRoute(old));

  test('a failed search keeps what the rider had', async () => {
    await expect(offerSearch(() => Promise.reject(new Error('down')))).rejects.toThrow('down');
    expect(offered()).toEqual(['old']);
  });

  test('A is usable at once; later variants join it until another route is offered', async () => {
    let report, signal;
    const shown = offerSearch((...search) => new Promise(() => ([report, signal] = search)));
    report({ key: 'A', route: first });
    await shown;
    report({ key: 'B', route: second });
    selectVariant('B');
    expect([offered(), useOffer.getState().isSearching]).toEqual([['first', 'second'], true]);

    offerRoute(old);
    report({ key: 'C', route: second });
    expect([offered(), useOffer.getState().selectedKey, signal.aborted]).toEqual([['old'], 'A', true]);
  });
});

describe('bike plan', () => {
  test('prints variants, also south of the equator', async () => {
    answerFetchWith(winding(1));
    const [{ variants }] = await plan([
      '-33.9,18.4;-33.99,18.4',
      '--router',
      ROUTER,
      '--profile',
      'fastbike',
    ]);
    const figures = { distanceM: expect.closeTo(10_008, 0), gainM: 0, durationS: expect.closeTo(1501, 0) };
    expect(variants).toMatchObject([{ key: 'A', ...figures }]);
    expect(variants[0].line[0]).toEqual([18.4, -33.9]);
  });

  test('prints loops with their bearings', async () => {
    answerFetchWith(winding(1.4));
    const [{ variants }] = await plan(['47,8', '--loop', '50', '--router', ROUTER]);
    expect(variants.map(({ bearingDeg }) => bearingDeg)).toEqual([0, 120, 240]);
  });

  test.each([
    [['47,8;48,8'], 'Routing unavailable. The service refused the request (HTTP 404).'],
    [['47,8;98,8'], '"98,8" is not a position'],
    [['47,8', '--loop', 'far'], '--loop takes a distance'],
  ])('%j fails with a message', async (words, message) => {
    answerFetchWith(() => ({ status: 404, body: '' }));
    await expect(plan([...words, '--router', ROUTER])).rejects.toThrow(message);
  });
});
