import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { DEFAULT_SETTINGS } from '@core/model';
import { createLocalHealth } from '@features/health';
import { createLocalLiveStatus } from '@features/liveStatus';
import { defineFixTask } from '@features/location';
import { usePreferences } from '@features/preferences';
import { UiProviders } from '@shared/components';
import { rootNavigation } from '@shared/config';
import { useConnection } from '@shared/network';
import { providePorts } from '@shared/ports';
import { keyValue, savedRides } from '@shared/storage';
import { setAppState } from '@test/fakes/appState';
import { cameraStops } from '@test/fakes/native/@maplibre+maplibre-react-native';
import { wakeLocks } from '@test/fakes/native/expo-keep-awake';
import { gps } from '@test/fakes/native/expo-location';
import { at } from '@test/support/plane';
import { routeThrough, settle } from '@test/support/riding';

import {
  NavigationScreen,
  RideBar,
  RideRecovery,
  RideSummaryScreen,
  startRide,
  stopRide,
  takeFixes,
} from '..';
import { closeRide } from '../services/currentRide.service';
import { useRide } from '../store/rideStore';

const Stack = createNativeStackNavigator();
// prettier-ignore
const CORNERS = [[0, 0], [1000, 0], [1000, 40], [3000, 40]];

let spoken, health;
const backHandlers = [];

const settled = (work) => act(async () => void [await work?.(), await settle()]);
const tap = (name) => settled(() => fireEvent.press(screen.getByLabelText(name)));
const screenName = () => rootNavigation.getCurrentRoute().name;

const rideEast = (fromM, toM, northM = 0) =>
  settled(async () => {
    for (let eastM = fromM + 5; eastM <= toM; eastM += 5) {
      jest.setSystemTime(Date.now() + 1000);
      await gps.report({ ...at(eastM, northM), speedMps: 5, courseDeg: 90 });
    }
  });

async function start(options?) {
  const waypoints = [{ ...at(2000, 40), name: 'Old mill' }];
  await settled(() => startRide(routeThrough(CORNERS, { waypoints }), options));
}

async function reachSummary(options?) {
  await start(options);
  await rideEast(0, 200);
  await settled(stopRide);
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    backHandlers.unshift(handler);
    return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
  });
  await AsyncStorage.clear();
  gps.reset();
  spoken = [];
  health = createLocalHealth();
  const voice = { say: (text) => spoken.push(text), silence() {} };
  providePorts({ router: {}, health, voice, haptics: { buzz() {} }, liveStatus: createLocalLiveStatus() });
  usePreferences.setState(DEFAULT_SETTINGS);
  useConnection.setState({ isOnline: false });
  defineFixTask(takeFixes);
  render(
    <UiProviders>
      <NavigationContainer ref={rootNavigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={RideBar} />
          <Stack.Screen name="Navigation" component={NavigationScreen} />
          <Stack.Screen name="RideSummary" component={RideSummaryScreen} />
        </Stack.Navigator>
        <RideRecovery />
      </NavigationContainer>
    </UiProviders>,
  );
  await settled();
});

afterEach(() =>
  settled(async () => {
    if (useRide.getState().status === 'riding') await stopRide();
    if (useRide.getState().ended) await closeRide(useRide.getState().ended.id);
  }),
);

test('acceptance 12: with "always" denied, a notice shows and guidance runs in the foreground', async () => {
  gps.allows.always = false;
  await start();
  expect(gps.prompts).toEqual(['whenInUse', 'always']);
  expect(screen.getByText(/guidance works only in the foreground/)).toBeVisible();
  await rideEast(400, 600);
  expect(screen.getByLabelText('400\u00a0m, Turn left')).toBeVisible();
  expect([spoken[0], gps.tasks.size]).toEqual([expect.stringMatching(/^In 500 metres, turn left/), 0]);
});

test('the screen shows the next two turns, the figures and the waypoint, then the way back', async () => {
  await start();
  expect(screen.getByText('Finding you')).toBeVisible();
  await rideEast(800, 900);
  expect(screen.queryByText(/foreground/)).toBeNull();
  for (const label of [
    '100 m, Turn left',
    'Then: Turn right',
    'Speed 18 km/h',
    '2.1 km left',
    'Old mill, 1.1 km',
  ]) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
  await settled(() => usePreferences.setState({ units: 'imperial' }));
  expect(screen.getByLabelText('Speed 11 mph')).toBeVisible();
  await settled(() => usePreferences.setState({ units: 'metric' }));
  await rideEast(900, 930, -60);
  expect(screen.getByLabelText('Off route, Route is to your left, 60 m')).toBeVisible();
});

test('a fix draws only the figures that it changes', async () => {
  await start();
  await rideEast(0, 100);
  const drawn = () =>
    [/^Speed/, /left$/, /^Old mill/, /^Ride menu/].flatMap((name) =>
      screen.getAllByLabelText(name).map(({ props }) => props),
    );
  const before = drawn();
  await rideEast(100, 110);
  const redrawn = drawn().filter((props) => !before.includes(props));
  expect(redrawn.map((props) => props['aria-label'])).toEqual(['890\u00a0m, Turn left']);
});

test('notices take turns, and each gets its time on screen', async () => {
  gps.allows.always = false;
  await start();
  await settled(() => useRide.setState({ isJournalFailing: true }));
  expect(screen.getByText(/cannot be stored just now/)).toBeVisible();
  await settled(() => jest.advanceTimersByTime(25_000));
  expect(screen.getByText(/only in the foreground/)).toBeVisible();
});

test('18a: with the screen off the map does no work, and after Stop no wake lock is left', async () => {
  await start();
  await rideEast(0, 20);
  expect(wakeLocks.size).toBe(1);
  await settled(() => setAppState('background'));
  const moves = cameraStops.length;
  await rideEast(20, 300);
  expect(cameraStops).toHaveLength(moves);
  await settled(() => setAppState('active'));
  expect(cameraStops.length).toBeGreaterThan(moves);
  expect(screen.getByLabelText('700 m, Turn left')).toBeVisible();
  await settled(stopRide);
  expect(wakeLocks.size).toBe(0);
});

test('neither the back button, one tap on Stop nor a visit to Settings ends a ride', async () => {
  await start();
  if (Platform.OS === 'android') await settled(() => backHandlers.some((handler) => handler()));
  else await tap('Ride menu');
  await tap('Stop');
  await tap('Keep riding');
  await tap('Ride menu');
  await tap('Settings');
  expect([screenName(), useRide.getState().status]).toEqual(['Tabs', 'riding']);
  await tap('Back to your ride');
  await tap('Ride menu');
  await tap('Stop');
  await tap('End ride');
  await waitFor(() => expect(screenName()).toBe('RideSummary'));
});

test('13d: with storage full, Save shows the error, and Retry leaves one ride and one workout', async () => {
  await reachSummary();
  await tap('Save to Health');
  const writes = jest.spyOn(keyValue, 'set').mockRejectedValue(new Error('database or disk is full'));
  await tap('Save');
  expect(screen.getByText(/^Could not save ride/)).toBeVisible();
  writes.mockRestore();
  await tap('Retry');
  expect((await savedRides.list()).summaries).toMatchObject([{ savedToHealth: true, isSimulated: false }]);
  expect([health.workouts.size, screenName()]).toEqual([1, 'Tabs']);
});

test('a refusal by Health leaves the toggle off and the ride saved', async () => {
  providePorts({ health: createLocalHealth({ grantsAccess: false }) });
  await reachSummary();
  await tap('Save to Health');
  expect(screen.getByLabelText('Save to Health')).not.toBeChecked();
  await tap('Save');
  expect((await savedRides.list()).summaries).toMatchObject([{ savedToHealth: false }]);
});

test('a simulated ride asks for no location and offers no Health, and Discard asks first', async () => {
  usePreferences.setState({ health: true });
  await reachSummary({ isSimulated: true });
  expect([gps.prompts, screen.queryByLabelText('Save to Health')]).toEqual([[], null]);
  await tap('Discard');
  expect(useRide.getState().ended.isSimulated).toBe(true);
  await tap('Discard ride');
  expect([await keyValue.keys(), screenName()]).toEqual([[], 'Tabs']);
});
