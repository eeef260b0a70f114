import { AppState, Platform } from 'react-native';

import { setAppState } from '../appState';
import { runTask } from './expo-task-manager';

export const Accuracy = { Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 };
export const ActivityType = { Other: 1, Fitness: 3 };

const fresh = () => ({
  isSwitchedOn: true,
  isPrecise: true,
  /** What the rider answers when asked. */
  allows: { whenInUse: true, always: true },
  status: { whenInUse: 'undetermined', always: 'undetermined' },
  prompts: [],
  watches: new Set(),
  /** Task name to options. It outlives the app, as a real registration does. */
  tasks: new Map(),
});

const isIos = () => Platform.OS === 'ios';

function locationOf({ t = Date.now() / 1000, lat, lon, speedMps, courseDeg, accuracyM = 5, altitudeM }) {
  const unknown = isIos() ? -1 : 0;
  return {
    timestamp: t * 1000,
    coords: {
      latitude: lat,
      longitude: lon,
      accuracy: accuracyM,
      speed: speedMps ?? unknown,
      heading: courseDeg ?? unknown,
      altitude: altitudeM ?? 0,
      altitudeAccuracy: altitudeM === undefined ? unknown : 4,
    },
  };
}

/** The phone's side, for tests. */
export const gps = {
  ...fresh(),
  reset() {
    Object.assign(gps, fresh());
    setAppState('active');
  },
  /** Sends fixes as one batch: to tasks always, to watches only while the app is on screen. */
  async report(...fixes) {
    const locations = fixes.map(locationOf);
    if (AppState.currentState === 'active') [...gps.watches].forEach(({ onFix }) => onFix(locations.at(-1)));
    for (const name of [...gps.tasks.keys()])
      if (!(await runTask(name, { data: { locations } }))) gps.tasks.delete(name);
  },
  /** A receiver error, which ends every watch. */
  async fail() {
    const watches = [...gps.watches];
    gps.watches.clear();
    watches.forEach(({ onError }) => onError?.('Cannot obtain current location'));
    for (const name of gps.tasks.keys()) await runTask(name, { error: { code: 0, message: 'kCLError' } });
  },
};

function permission(kind) {
  const status = gps.status[kind];
  const detail = isIos()
    ? { ios: { accuracy: gps.isPrecise ? 'full' : 'reduced' } }
    : { android: { accuracy: gps.isPrecise ? 'fine' : 'coarse' } };
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied', ...detail };
}

function prompt(kind) {
  if (gps.status[kind] === 'undetermined') {
    gps.prompts.push(kind);
    gps.status[kind] = gps.allows[kind] ? 'granted' : 'denied';
  }
  return permission(kind);
}

function requireWhenInUse() {
  if (gps.status.whenInUse !== 'granted') throw new Error('Not authorized to use location services');
}

export const hasServicesEnabledAsync = async () => gps.isSwitchedOn;
export const getForegroundPermissionsAsync = async () => permission('whenInUse');
export const requestForegroundPermissionsAsync = async () => prompt('whenInUse');
export const getBackgroundPermissionsAsync = async () => permission('always');

/** Android asks in its settings, and answers before the app is in front again. */
export async function requestBackgroundPermissionsAsync() {
  if (!isIos()) {
    setAppState('background');
    void (async () => {
      for (let turn = 0; turn < 50; turn++) await null;
      setAppState('active');
    })();
  }
  return prompt('always');
}

export async function watchPositionAsync(options, onFix, onError) {
  requireWhenInUse();
  const watch = { options, onFix, onError };
  gps.watches.add(watch);
  return { remove: () => gps.watches.delete(watch) };
}

export const hasStartedLocationUpdatesAsync = async (name) => gps.tasks.has(name);

export async function startLocationUpdatesAsync(name, options) {
  requireWhenInUse();
  if (!isIos() && AppState.currentState !== 'active')
    throw new Error('Foreground service cannot be started when the application is in the background');
  gps.tasks.set(name, options);
}

export async function stopLocationUpdatesAsync(name) {
  if (!gps.tasks.delete(name)) throw new Error(`Task '${name}' not found`);
}
