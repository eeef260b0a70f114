import { act, renderHook } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { setAppState } from '@test/fakes/appState';
import { gps } from '@test/fakes/native/expo-location';

import {
  askForLocation,
  beginRideFixes,
  currentFix,
  defineFixTask,
  endRideFixes,
  openLocationSettings,
  useLiveFix,
  useWhereabouts,
} from '.';

const NOW_S = 1_800_000_000;
const at = (second) => ({ t: NOW_S + second, lat: 47 + second / 1e4, lon: 9.5, speedMps: 5, courseDeg: 10 });
const settle = () => act(() => jest.advanceTimersByTimeAsync(0));

let seconds;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_S * 1000 });
  gps.reset();
  useWhereabouts.setState(useWhereabouts.getInitialState());
  seconds = [];
  defineFixTask(async (fixes) => void seconds.push(...fixes.map(({ t }) => t - NOW_S)));
});

afterEach(endRideFixes);

describe('the map’s dot', () => {
  it('asks only for "when in use", and watches only while its map is in front', async () => {
    const { result, rerender } = renderHook(useLiveFix, { initialProps: true });
    await settle();
    expect(gps.prompts).toEqual([]);
    await act(() => Promise.all([askForLocation(), askForLocation()]));
    await act(() => gps.report(at(0)));
    expect(result.current).toMatchObject(at(0));
    expect(gps.prompts).toEqual(['whenInUse']);
    rerender(false);
    await settle();
    expect(gps.watches.size).toBe(0);
  });

  it('goes when location is switched off, and comes back with it', async () => {
    await askForLocation();
    const { result } = renderHook(() => useLiveFix(true));
    await act(() => gps.report(at(0)));
    gps.isSwitchedOn = false;
    await act(() => gps.fail());
    await settle();
    expect([result.current, useWhereabouts.getState().access]).toEqual([null, 'off']);
    gps.isSwitchedOn = true;
    await act(async () => setAppState('active'));
    await act(() => gps.report(at(1)));
    expect(result.current).toMatchObject(at(1));
  });

  it('knows when the rider shares only an approximate position', async () => {
    gps.isPrecise = false;
    await askForLocation();
    expect(useWhereabouts.getState()).toMatchObject({ access: 'granted', isApproximate: true });
  });
});

it.each([
  [
    'switched off',
    () => (gps.isSwitchedOn = false),
    Platform.OS === 'android' ? 'sendIntent' : 'openSettings',
  ],
  ['refused', () => (gps.allows.whenInUse = false), 'openSettings'],
])('opens the settings that can bring back location that is %s', async (_, arrange, way) => {
  const open = jest.spyOn(Linking, way).mockClear();
  arrange();
  await askForLocation();
  await openLocationSettings();
  expect(open).toHaveBeenCalledTimes(1);
});

describe('the current position', () => {
  it('is the next fix, and leaves no watch behind', async () => {
    const fix = currentFix();
    await settle();
    await gps.report(at(0));
    expect(await fix).toMatchObject(at(0));
    await settle();
    expect(gps.watches.size).toBe(0);
  });

  it.each([
    ['location.off', () => (gps.isSwitchedOn = false)],
    ['location.denied', () => (gps.allows.whenInUse = false)],
    ['location.noFix', () => {}],
  ])('fails with %s', async (code, arrange) => {
    arrange();
    const outcome = currentFix().catch((problem) => problem.code);
    await jest.advanceTimersByTimeAsync(30_000);
    expect([await outcome, gps.watches.size]).toEqual([code, 0]);
  });
});

describe('a ride’s fixes', () => {
  it('12a: go on with the phone locked once "always" is allowed', async () => {
    expect(await beginRideFixes()).toBe('background');
    expect(gps.prompts).toEqual(['whenInUse', 'always']);
    expect([...gps.tasks.values()]).toMatchObject([
      {
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: { killServiceOnDestroy: true },
      },
    ]);
    setAppState('background');
    await gps.fail();
    await gps.report(at(1));
    expect(seconds).toEqual([1]);
  });

  it('go on after one from the future, and after the clock is set back', async () => {
    await beginRideFixes();
    for (const second of [1, 86_400, 2, -3600]) await gps.report(at(second));
    expect(seconds).toEqual([1, 86_400, 2, -3600]);
  });

  it('skip the old position with which iOS opens', async () => {
    await beginRideFixes();
    await gps.fail();
    await gps.report(at(-600), at(0));
    expect(seconds).toEqual(Platform.OS === 'ios' ? [0] : [-600, 0]);
  });

  it('12c: come only on screen when "always" is denied', async () => {
    gps.allows.always = false;
    expect(await beginRideFixes()).toBe('foreground');
    await settle();
    await gps.report(at(1));
    setAppState('background');
    await gps.report(at(2));
    setAppState('active');
    await gps.report(at(300));
    expect([seconds, gps.tasks.size]).toEqual([[1, 300], 0]);
  });

  it('begin as soon as a rider who refused allows them in the settings', async () => {
    gps.allows.whenInUse = false;
    expect(await beginRideFixes()).toBe('none');
    await settle();
    gps.status.whenInUse = 'granted';
    setAppState('active');
    await settle();
    await gps.report(at(1));
    expect(seconds).toEqual([1]);
  });

  it.each([
    ['"always" is allowed', () => (gps.allows.always = false)],
    ['location is switched on', () => (gps.isSwitchedOn = false)],
  ])('reach the locked phone once %s in the middle of a ride', async (_, arrange) => {
    arrange();
    const onUpgrade = jest.fn();
    expect(await beginRideFixes(onUpgrade)).not.toBe('background');
    await settle();
    Object.assign(gps, { isSwitchedOn: true, status: { whenInUse: 'granted', always: 'granted' } });
    setAppState('active');
    await settle();
    setAppState('background');
    await gps.report(at(1));
    expect([seconds, gps.watches.size, onUpgrade.mock.calls.length]).toEqual([[1], 0, 1]);
  });

  it('carry on without a question when the system wakes the app for them', async () => {
    gps.tasks.set('ride-fixes', {});
    setAppState('background');
    expect(await beginRideFixes()).toBe('background');
    await gps.report(at(1));
    expect([seconds, gps.prompts]).toEqual([[1], []]);
  });

  it.each([true, false])('18a: leave nothing running after Stop ("always": %s)', async (always) => {
    gps.allows.always = always;
    await beginRideFixes();
    await endRideFixes();
    await settle();
    expect([gps.tasks.size, gps.watches.size]).toEqual([0, 0]);
  });

  it('18a: leave nothing running wherever Stop falls into Start', async () => {
    for (let turns = 0; turns < 120; turns++) {
      gps.reset();
      const beginning = beginRideFixes();
      for (let turn = 0; turn < turns; turn++) await null;
      await Promise.all([endRideFixes(), beginning]);
      await settle();
      expect([turns, gps.tasks.size, gps.watches.size]).toEqual([turns, 0, 0]);
    }
  });
});
