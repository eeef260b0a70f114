import { type AudioPlayer, createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

const AUDIBLE_WHEN_LOCKED = { playsInSilentMode: true, shouldPlayInBackground: true };

let focusHolder: AudioPlayer | undefined;

/** Lowers the music. False if nothing could be heard now, as on iOS during a call. */
export async function duckMusic(): Promise<boolean> {
  try {
    await setAudioModeAsync({ ...AUDIBLE_WHEN_LOCKED, interruptionMode: 'duckOthers' });
    await setIsAudioActiveAsync(true);
    // Android's speech takes no audio focus. `play` does, even with nothing to play.
    if (Platform.OS === 'android') (focusHolder ??= createAudioPlayer(null)).play();
    return true;
  } catch {
    return Platform.OS === 'android';
  }
}

/** False while the music may yet be lowered, so that the caller asks again. */
export async function restoreMusic(): Promise<boolean> {
  try {
    await setIsAudioActiveAsync(false);
    // After a call, expo-audio makes the iOS session active again on its own. It must not duck then.
    await setAudioModeAsync({ ...AUDIBLE_WHEN_LOCKED, interruptionMode: 'mixWithOthers' });
    // Focus asked for during a call is granted when the call ends, and Android does not tell us.
    return Platform.OS !== 'android';
  } catch {
    return false;
  }
}
