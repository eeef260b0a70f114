import { Platform } from 'react-native';

import { speaker } from '../speaker';

/** On Android it also tries to switch calls to the loudspeaker. */
export async function setAudioModeAsync(mode) {
  speaker.mode = mode;
  if (Platform.OS === 'android') speaker.loudspeakerSwitches += 1;
}

export async function setIsAudioActiveAsync(isActive) {
  if (Platform.OS === 'android') {
    speaker.isAudioEnabled = isActive;
    speaker.hasFocus &&= isActive;
    return;
  }
  if (isActive && speaker.isInCall) throw new Error('Session activation failed');
  speaker.isSessionActive = isActive;
}

export const createAudioPlayer = () => ({
  play() {
    if (!speaker.isAudioEnabled || speaker.mode.interruptionMode === 'mixWithOthers') return;
    speaker[speaker.isInCall ? 'awaitsFocus' : 'hasFocus'] = true;
  },
});
