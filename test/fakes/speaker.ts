const fresh = () => ({
  /** `{ text, language, at, wasAudible, wasDucking }` of each utterance that began. */
  heard: [],
  utteranceMs: 2000,
  loadMs: 0,
  loadedAt: undefined,
  /** 'error' reports a failure; 'mute' never calls back; 'cut' stops half-way without a word. */
  fault: null,
  isInCall: false,
  isLockedAndSilenced: false,
  loudspeakerSwitches: 0,
  isSessionActive: false,
  isAudioEnabled: true,
  hasFocus: false,
  awaitsFocus: false,
});

/** The phone's sound, shared by the fakes of expo-speech and expo-audio. */
export const speaker = {
  ...fresh(),
  /** Lasts as long as the app's modules do. */
  mode: {},
  reset: () => void Object.assign(speaker, fresh()),
  isMusicDucked: () =>
    speaker.hasFocus || (speaker.isSessionActive && speaker.mode.interruptionMode === 'duckOthers'),
  /** Android now grants focus that was asked for during the call. */
  endCall() {
    speaker.isInCall = false;
    speaker.hasFocus ||= speaker.awaitsFocus;
    speaker.awaitsFocus = false;
  },
};
