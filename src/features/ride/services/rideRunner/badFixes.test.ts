import { at } from '@test/support/plane';
import {
  alarms,
  expectNear,
  LINE,
  planned,
  scenario,
  SQUARE,
  track,
  worstErrorM,
} from '@test/support/scenario';

describe.each([
  ['with speed and course', false],
  ['with bare positions', true],
])('%s', (_, isBare) => {
  const start = (route, options) => scenario(route, { isBare, ...options });

  test('one fix that lies ahead on the line brings no cue forward', async () => {
    const ride = start(planned(LINE, [[1000, 'left']]));
    await ride.go('0,0 1100,0', { change: (east) => (east === 900 ? at(990, 0) : {}) });
    expect(worstErrorM(ride.log)).toBeLessThan(5);
    expect(ride.of('cue').map(({ riddenM }) => Math.round(riddenM / 50) * 50)).toEqual([500, 800, 950]);
  });

  test.each([5000, 80])('8a: one fix %d m away shows nowhere', async (north) => {
    const ride = start(track(LINE));
    await ride.go('0,0 500,0', { change: (east) => (east === 250 ? at(250, north) : {}) });
    expect(worstErrorM(ride.log)).toBeLessThan(20);
    expect(Math.max(...ride.log.map(({ speedMps }) => speedMps))).toBeLessThan(8);
    expectNear(ride.view.distanceM, 495, 20);
    expect(ride.runner.track().points.every(({ lat }) => lat < at(0, 1).lat)).toBe(true);
    expect(ride.events).toEqual([]);
  });

  test('8c: a tunnel', async () => {
    const ride = start(planned(LINE, [[2750, 'left']]));
    await ride.go('0,0 2000,0');
    await ride.runner.tick(ride.t + 100);
    expect(ride.view).toMatchObject({ state: 'navigating', isWeakSignal: true });
    ride.t += 119;
    await ride.go('2600,0 2800,0');
    expectNear(ride.log.at(-41).progressM, 2600, 10);
    expect(ride.events.map(({ text }) => text)).toEqual([
      'In 150 metres, turn left',
      expect.stringMatching(/^In [56]0/),
    ]);
    expectNear(ride.view.distanceM, 2795, 15);
    expect(ride.view.movingTimeS).toBe(560);
  });

  test('8d: an old first fix, and repeated or backward times, are ignored', async () => {
    const ride = start(planned(LINE, [[9100, 'left']]));
    await ride.feed(ride.fix(9000, 0));
    ride.t += 600;
    await ride.go('0,0 100,0');
    await ride.feed(ride.fix(130, 0, { t: 622 }));
    await ride.feed(ride.fix(60, 0, { t: 615 }));
    expectNear(ride.view.progressM, 100, 2);
    expect(ride.view.movingTimeS).toBe(20);
    expect(ride.runner.track().points[0]).toMatchObject(at(0, 0));
    expect(ride.events).toEqual([]);
  });

  test('8e: a train ride along the line', async () => {
    const ride = start(track(LINE));
    await ride.go('0,0 1000,0');
    ride.t += 1200;
    await ride.go('16000,0 16020,0');
    expectNear(ride.view.progressM, 16_020, 10);
    expectNear(ride.view.distanceM, 1015, 20);
    expect(ride.runner.track().gaps).toHaveLength(1);
    expect(ride.events).toEqual([]);
  });

  test('12c: fixes that return far round a loop are taken up without a warning', async () => {
    const ride = start(track(SQUARE));
    await ride.go('0,0 500,0');
    ride.t += 1400;
    await ride.go('0,500 0,480');
    expectNear(ride.view.progressM, 7520, 10);
    expect(alarms(ride)).toEqual([]);
  });
});

test.each([
  [100, 0],
  [5, 1],
])('8b: fixes 80 m off with an accuracy of %d m make %d requests', async (accuracyM, requests) => {
  const ride = scenario(track(LINE), { router: () => new Promise(() => {}) });
  await ride.go('0,0 500,0');
  await ride.go('505,80 575,80', { change: () => ({ accuracyM }) });
  expect(ride.requests).toHaveLength(requests);
  expect(ride.view.isWeakSignal).toBe(requests === 0);
});

test('figures that no receiver can mean are left out', async () => {
  const ride = scenario(track(LINE));
  const nonsense = { speedMps: 1e6, courseDeg: NaN, accuracyM: -5, altitudeM: 1e9 };
  await ride.go('0,0 500,0', { change: (east) => (east % 50 ? { altitudeM: 400 } : nonsense) });
  expectNear(ride.view.distanceM, 495, 15);
  expect(new Set(ride.runner.track().points.flatMap(({ ele }) => ele ?? []))).toEqual(new Set([400]));
});
