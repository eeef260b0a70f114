import { Platform } from 'react-native';

import { speaker } from '../speaker';

export const setAudioModeAsync = async (mode) => void (speaker.mode = mode);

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
