import { AppState } from 'react-native';

/** A kill forgets the app's own state. The phone and what is merely slow to load stay. */
const SURVIVORS =
  `react react-native react-native-svg react-native-safe-area-context expo-location expo-task-manager
  expo-keep-awake expo-status-bar @react-navigation/native @react-native-async-storage/async-storage zod
  @core/model @shared/components @shared/config @shared/design @shared/i18n @shared/ports @features/elevation
  @features/health @features/history @features/liveStatus @features/map @features/planner @features/pois
  @features/weather`.split(/\s+/);

/** Call before the first `jest.resetModules`. */
export function keepSurvivors() {
  // React Native loads its parts on each use, and so would forget the fake's state.
  Object.defineProperty(require('react-native'), 'AppState', { value: AppState });
  for (const name of SURVIVORS) {
    const loaded = require(name);
    jest.doMock(name, () => loaded);
  }
}
