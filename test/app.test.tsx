import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { launch } from '@bootstrap/launch';
import { App } from '@root/App';
import { rootNavigation } from '@shared/config';
import { savedRides } from '@shared/storage';

import { cameraStops } from './fakes/native/@maplibre+maplibre-react-native';
import { wakeLocks } from './fakes/native/expo-keep-awake';
import { gps } from './fakes/native/expo-location';
import { setConnected } from './fakes/native/expo-network';
import { shade } from './fakes/native/expo-notifications';
import { appleScreen } from './fakes/native/expo-widgets';
import { speaker } from './fakes/speaker';

jest.mock('@shared/config/services.config', () => ({
  ...jest.requireActual('@shared/config/services.config'),
  usesLocalServices: false,
}));

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const screenName = () => rootNavigation.getCurrentRoute().name;
const liveStatuses = () => (Platform.OS === 'ios' ? appleScreen.activities.length : shade.shown.size);

async function tap(name) {
  fireEvent.press(screen.getByLabelText(name));
  await pass(500);
}

/** Part of the one test, because on Android a second screen in the same process reloads the app. */
async function expectBackToCloseSearchAndPin() {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const pressBack = () => act(async () => [...handlers].reverse().some((handler) => handler()));

  fireEvent.changeText(screen.getByLabelText('Where to?'), '47.1, 9.5');
  expect([await pressBack(), screen.queryByLabelText('Clear search')]).toEqual([true, null]);

  fireEvent(screen.getByTestId('camera'), 'longPress', { nativeEvent: { lngLat: [9.5, 47.1] } });
  await tap('Library');
  expect(await pressBack()).toBe(false);
  await tap('Map');
  expect([await pressBack(), screen.queryByLabelText('Set as start')]).toEqual([true, null]);
}

test('1. freshly installed and offline, the whole app rides the demo route and saves the ride', async () => {
  jest.useFakeTimers();
  const complaints = jest.spyOn(console, 'error');
  globalThis.fetch = jest.fn();
  setConnected(false);
  launch();
  render(<App />);
  await pass(500);
  expect(screen.getByText('Plan, import or try demo')).toBeTruthy();
  expect(gps.prompts).toEqual(['whenInUse']);

  await tap('Demo Route');
  expect(screenName()).toBe('Navigation');
  await pass(45_000);
  expect(speaker.heard.map(({ text }) => text).join(' ')).toMatch(/left|right|exit/);
  expect(cameraStops.at(-1)).toMatchObject({ easing: 'linear' });
  expect([liveStatuses(), wakeLocks.size]).toEqual([1, 1]);

  for (const name of ['Ride menu', 'Stop', 'End ride', 'Save']) await tap(name);
  expect(screenName()).toBe('History');
  expect((await act(() => savedRides.list())).summaries).toMatchObject([{ isSimulated: true }]);
  expect([liveStatuses(), wakeLocks.size, gps.tasks.size, speaker.isMusicDucked()]).toEqual([0, 0, 0, false]);

  const tabRole = Platform.OS === 'ios' ? 'button' : 'tab';
  for (const name of ['Library', 'Settings', 'Map']) {
    await tap(name);
    expect(screenName()).toBe(name);
    expect(screen.getByRole(tabRole, { selected: true })).toHaveAccessibleName(name);
  }
  if (Platform.OS === 'android') await expectBackToCloseSearchAndPin();
  expect([fetch.mock.calls, complaints.mock.calls]).toEqual([[], []]);
});
