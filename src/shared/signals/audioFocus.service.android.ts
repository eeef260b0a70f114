import { type AudioPlayer, createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

let focusHolder: AudioPlayer | undefined;

/**
 * Setting the mode also switches calls to the loudspeaker. So it is set once, and app.config.ts withholds the
 * permission for that switch, which comes last and may fail without harm.
 */
async function createFocusHolder(): Promise<AudioPlayer> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  }).catch(() => {});
  return createAudioPlayer(null);
}

/** Android's speech takes no audio focus. `play` does, even with nothing to play. */
export async function duckMusic(): Promise<boolean> {
  try {
    focusHolder ??= await createFocusHolder();
    await setIsAudioActiveAsync(true);
    focusHolder.play();
  } catch {
    // The cue is still heard, over the music.
  }
  return true;
}

/** Never final: focus asked for during a call is granted when the call ends, and Android does not tell. */
export async function restoreMusic(): Promise<boolean> {
  await setIsAudioActiveAsync(false).catch(() => {});
  return false;
}
