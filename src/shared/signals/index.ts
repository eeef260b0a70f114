export { phoneHaptics } from './haptics.service';
export { createVoice } from './voice.service';
