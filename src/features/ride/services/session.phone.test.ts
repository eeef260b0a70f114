import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { Problem } from '@core/model';
import { createLocalHealth } from '@features/health';
import { createLocalLiveStatus } from '@features/liveStatus';
import { providePorts } from '@shared/ports';
import { setAppState } from '@test/fakes/appState';
import { gps } from '@test/fakes/native/expo-location';
import { at } from '@test/support/plane';
import { routeThrough, settle } from '@test/support/riding';
import { keepSurvivors } from '@test/support/survivors';

keepSurvivors();

// prettier-ignore
const STEPS = [[0, 0], [3000, 0], [3000, 3000], [6000, 3000], [6000, 6000], [9000, 6000]];
// prettier-ignore
const SPUR = [[0, 0], [1500, 0], [0, 0]];

let app, spoken, router, liveStatus, health;
const listening = jest.spyOn(AppState, 'addEventListener');

const state = () => app.useRide.getState();
const pass = (seconds) => jest.setSystemTime(Date.now() + seconds * 1000);

async function launch({ appState = 'active', isOnline = true } = {}) {
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  listening.mock.results.forEach(({ value }) => value.remove());
  gps.watches.clear();
  setAppState(appState);
  spoken = [];
  liveStatus = createLocalLiveStatus();
  const voice = { say: (text) => spoken.push(text), silence() {} };
  providePorts({ router, liveStatus, health, voice, haptics: { buzz() {} } });
  jest.resetModules();
  app = {
    ...require('@features/preferences'),
    ...require('@shared/network'),
    ...require('@shared/storage'),
    ...require('../store/rideStore'),
    ...require('./currentRide.service'),
    ...require('./rideCommands.service'),
    ...require('./saveRide.service'),
  };
  app.useConnection.setState({ isOnline });
  require('@bootstrap/ride').launchRide(app.loadPreferences());
  await settle();
}

/** At 5 m/s. Timers stand still, as they do on a locked Android phone. */
async function ride(corners, everyS = 1) {
  for (const [index, [east, north]] of corners.slice(1).entries()) {
    const [fromEast, fromNorth] = corners[index];
    const steps = Math.round(Math.hypot(east - fromEast, north - fromNorth) / 5 / everyS);
    const courseDeg = ((Math.atan2(east - fromEast, north - fromNorth) * 180) / Math.PI + 360) % 360;
    for (let step = 1; step <= steps; step++) {
      pass(everyS);
      const place = at(
        fromEast + ((east - fromEast) * step) / steps,
        fromNorth + ((north - fromNorth) * step) / steps,
      );
      await gps.report({ ...place, speedMps: 5, courseDeg });
    }
  }
  await settle();
}

const rideEast = (fromM, toM, northM = 0) => ride([fromM, toM].map((eastM) => [eastM, northM]));
const track = () => app.currentSession().runner.track();
const trackedS = () => track().points.at(-1).t - track().points[0].t;

beforeEach(async () => {
  jest.useFakeTimers({
    now: Date.parse('2027-05-01T08:00Z'),
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
  gps.reset();
  // The last test's ride notes that change of state in its journal.
  await settle();
  await AsyncStorage.clear();
  router = { route: jest.fn(() => Promise.reject(new Problem('problem.unreachable'))) };
  health = createLocalHealth();
  await launch();
});

test('12a, 18a: locked for half an hour, every cue is heard, and after Stop nothing runs', async () => {
  const requests = jest.spyOn(globalThis, 'fetch');
  await app.startRide(routeThrough(STEPS));
  setAppState('background');
  await ride([...STEPS.slice(0, 4), [6000, 3100]]);

  expect(spoken.filter((text) => /turn (left|right)/.test(text))).toHaveLength(9);
  expect([trackedS(), track().gaps]).toEqual([expect.closeTo(1820, -1), []]);
  expect(liveStatus.shown.at(-1)).toMatchObject({ headline: '2.9\u00a0km', detail: 'Turn right' });
  expect(liveStatus.shown.length).toBeLessThanOrEqual(1820 / 5 + 2);
  expect([router.route.mock.calls, requests.mock.calls]).toEqual([[], []]);

  await app.stopRide();
  expect([gps.tasks.size, gps.watches.size, jest.getTimerCount(), liveStatus.shown.at(-1)]).toEqual([
    0,
    0,
    0,
    null,
  ]);
  expect(state().ended.distanceM).toBeCloseTo(9100, -2);
});

test('12c: without "always", guidance catches up when the rider comes back after five minutes', async () => {
  gps.allows.always = false;
  await app.startRide(routeThrough(STEPS));
  await settle();
  await rideEast(0, 1300);
  expect([state().reach, gps.tasks.size]).toEqual(['foreground', 0]);
  setAppState('background');
  await rideEast(1300, 2800);
  setAppState('active');
  await settle();
  await rideEast(2800, 2990);
  expect(spoken).toEqual([
    expect.stringMatching(/^In (1\d|20)0 metres, turn left/),
    'In 50 metres, turn left',
  ]);
  expect(state().view.distanceM).toBeCloseTo(2990, -2);
});

test('the task wakes a fresh process with no screen, and the next cue is heard in the rider’s units', async () => {
  await app.changePreferences({ units: 'imperial' });
  await app.startRide(routeThrough(STEPS));
  await rideEast(0, 2700);
  await launch({ appState: 'background' });
  expect(state().view).toBeNull();
  await rideEast(2700, 2850);
  expect(spoken).toEqual([expect.stringMatching(/feet, turn left/)]);
  expect(liveStatus.shown.at(-1).detail).toBe('Turn left');
  expect(trackedS()).toBeGreaterThan(570 - 15);
});

test('a task that finds no ride stops itself', async () => {
  await app.startRide(routeThrough(STEPS));
  await AsyncStorage.clear();
  await launch({ appState: 'background' });
  await rideEast(0, 5);
  expect(gps.tasks.size).toBe(0);
});

test('13a: killed at 12 km and opened offline, it offers the same route, stops and clock', async () => {
  const route = routeThrough([...STEPS, [9000, 9000]], {
    stops: [
      [3000, 1000],
      [9000, 8000],
    ],
  });
  await app.startRide(route);
  await ride(STEPS.slice(0, 5), 3);
  const before = { ...state().view, points: [...track().points] };
  pass(120);
  await launch({ isOnline: false });
  expect([state().offer.canResume, gps.tasks.size]).toEqual([true, 0]);

  await app.resumeRide();
  const { route: resumed, pointsAhead, progressM, movingTimeS } = state().view;
  expect(resumed.id).toBe(route.id);
  expect(resumed.instructions.map(({ type }) => type)).toEqual(route.instructions.map(({ type }) => type));
  expect(pointsAhead).toEqual(route.vias.slice(2));
  expect(before.progressM - progressM).toBeLessThan(75);
  expect(before.movingTimeS - movingTimeS).toBeLessThan(15);
  expect(track().points[0].t).toBe(before.points[0].t);
  expect(before.points.at(-1).t - track().points.at(-1).t).toBeLessThanOrEqual(15);
  expect(gps.tasks.size).toBe(1);
});

test('13b: a pause, the homeward pass and the unsaved summary each come back', async () => {
  await app.startRide(routeThrough(SPUR));
  await ride([...SPUR.slice(0, 2), [1000, 0]]);
  await app.currentSession().runner.pause();
  await launch();
  await app.resumeRide();
  expect(state().view.state).toBe('paused');
  await app.currentSession().runner.resume();
  await rideEast(1000, 900);
  expect(state().view.leftM).toBeCloseTo(900, -2);

  await app.stopRide();
  const { track: points, gainM, ...figures } = state().ended;
  await launch();
  expect(state()).toMatchObject({ status: 'summary', ended: figures });
  expect(state().ended.track).toHaveLength(points.length);
});

test('13b: the route of a reroute comes back', async () => {
  const detour = [
    [500, -60],
    [500, -1000],
    [9000, -1000],
    [9000, 6000],
  ];
  router.route.mockResolvedValue([routeThrough(detour, { stops: [] })]);
  await app.startRide(routeThrough(STEPS, { stops: [] }));
  await ride([
    [0, 0],
    [500, 0],
    [500, -200],
  ]);
  await launch({ isOnline: false });
  await app.resumeRide();
  expect(state().view.leftM).toBeCloseTo(16_300, -2);
});

test('13c: 14 hours later and 30 km away it offers to save, and adds neither', async () => {
  await app.startRide(routeThrough(STEPS));
  await rideEast(0, 1000);
  pass(14 * 3600);
  await launch({ appState: 'background' });
  await rideEast(30_000, 30_020);
  expect([state().offer.canResume, gps.tasks.size, spoken]).toEqual([false, 0, []]);
  await app.stopRide();
  const { distanceM, startedAt, endedAt } = state().ended;
  expect(distanceM).toBeCloseTo(1000, -2);
  expect(Date.parse(endedAt) - Date.parse(startedAt)).toBeLessThanOrEqual(200_000);
});

test('a full disk does not stop guidance, and the journal catches up', async () => {
  await app.startRide(routeThrough(STEPS));
  const writes = jest.spyOn(app.keyValue, 'set').mockRejectedValue(new Error('database or disk is full'));
  await rideEast(0, 2600);
  expect([state().isJournalFailing, spoken]).toEqual([true, ['In 500 metres, turn left']]);
  writes.mockRestore();
  await rideEast(2600, 2950);
  expect(state().isJournalFailing).toBe(false);
  await launch();
  await app.resumeRide();
  expect(trackedS()).toBeGreaterThan(590 - 15);
});

test('6d: when the router never answers, the lock screen leaves its rerouting state', async () => {
  router.route.mockReturnValue(new Promise(() => {}));
  await app.startRide(routeThrough(STEPS));
  await rideEast(0, 500);
  // The fix that sends the request waits for its answer, and later ones come meanwhile.
  for (let second = 0; second < 22; second++) {
    pass(1);
    void gps.report({ ...at(500 + 5 * second, -60), speedMps: 5, courseDeg: 90 });
    await settle();
  }
  expect(liveStatus.shown.map(({ headline }) => headline)).toContain('Rerouting');
  expect(liveStatus.shown.at(-1).headline).toBe('Off route');
  expect(state().view.routingError).toMatch(/^Routing unavailable/);
});

test('no Start replaces a running, interrupted or unsaved ride, and system Start rides the last route', async () => {
  const route = routeThrough(STEPS);
  async function expectKept(status) {
    await Promise.all([app.startRide(routeThrough(SPUR)), app.rideActions.start()]);
    expect(state().status).toBe(status);
  }
  await Promise.all([app.startRide(route), app.startRide(routeThrough(SPUR))]);
  await rideEast(0, 500);
  await expectKept('riding');
  await launch();
  await expectKept('interrupted');
  await app.rideActions.stop();
  await app.rideActions.stop();
  await expectKept('summary');
  expect(state().ended).toMatchObject({ routeId: route.id, distanceM: expect.closeTo(500, -2) });

  await app.saveRide(state().ended, false);
  await launch();
  expect([state().status, health.workouts.size]).toEqual(['idle', 0]);
  await app.rideActions.start();
  expect(state().view.route.id).toBe(route.id);
});

test('a ride that was saved just before a kill is not offered again', async () => {
  await app.startRide(routeThrough(STEPS));
  await rideEast(0, 100);
  await app.stopRide();
  await app.savedRides.save(state().ended);
  await launch();
  expect(state().status).toBe('idle');
  expect((await app.keyValue.keys()).filter((key) => key.includes('journal'))).toEqual([]);
});

test('a rider who has arrived and stands for three minutes finds the summary waiting', async () => {
  await app.startRide(routeThrough(SPUR));
  setAppState('background');
  await ride(SPUR);
  for (let second = 0; second < 190; second++) {
    pass(1);
    await gps.report({ ...at(0, 0), speedMps: 0.1 });
  }
  expect([state().status, gps.tasks.size]).toEqual(['summary', 0]);
});
