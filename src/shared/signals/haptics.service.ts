import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { Buzz, Haptics } from '@shared/ports';

const PAUSE_MS = 150;
const IOS_PULSE_MS = 400;

/** Told apart by their count alone, because iOS has one length of pulse. */
const PULSES_MS: Record<Buzz, number[]> = {
  ahead: [400],
  turn: [400, 400],
  warning: [700, 700, 700],
  arrive: [200, 200, 200, 600],
};

function patternOf(pulsesMs: number[]): number[] {
  if (Platform.OS === 'ios') return pulsesMs.map((_, index) => index && IOS_PULSE_MS + PAUSE_MS);
  const onAndOff = pulsesMs.flatMap((ms) => [ms, PAUSE_MS]).slice(0, -1);
  return Platform.OS === 'android' ? [0, ...onAndOff] : onAndOff;
}

/** The vibration motor: the taps of expo-haptics alone are too faint on a handlebar. */
export const phoneHaptics: Haptics = {
  buzz(kind) {
    if (Platform.OS === 'ios') {
      // iOS ignores a pattern while one runs, and has a setting that mutes the motor but not the taps.
      Vibration.cancel();
      notificationAsync(NotificationFeedbackType.Warning).catch(() => {});
    }
    Vibration.vibrate(patternOf(PULSES_MS[kind]));
  },
};
