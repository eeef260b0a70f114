import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

// For iOS. Android and the browser have twins of this file.

const AUDIBLE_WHEN_LOCKED = { playsInSilentMode: true, shouldPlayInBackground: true };

/** Lowers the music. False if nothing could be heard now, as during a call. */
export async function duckMusic(): Promise<boolean> {
  try {
    await setAudioModeAsync({ ...AUDIBLE_WHEN_LOCKED, interruptionMode: 'duckOthers' });
    await setIsAudioActiveAsync(true);
    return true;
  } catch {
    return false;
  }
}

/** False while the music may yet be lowered, so that the caller asks again. */
export async function restoreMusic(): Promise<boolean> {
  try {
    await setIsAudioActiveAsync(false);
    // After a call, expo-audio makes the session active again on its own. It must not duck then.
    await setAudioModeAsync({ ...AUDIBLE_WHEN_LOCKED, interruptionMode: 'mixWithOthers' });
    return true;
  } catch {
    return false;
  }
}
