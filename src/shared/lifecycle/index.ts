import { AppState } from 'react-native';

export const isInFront = (): boolean => AppState.currentState === 'active';

/** Resolves as soon as the app is on screen with no system prompt over it. */
export const appInFront = (): Promise<void> =>
  new Promise((resolve) => {
    if (isInFront()) return resolve();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
