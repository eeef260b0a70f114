import { Platform } from 'react-native';

import { speaker } from '../speaker';

let queue = [];
let timer;

/** Android loads its engine at the first call of any kind. */
function loadingMs() {
  speaker.loadedAt ??= Date.now() + (Platform.OS === 'android' ? speaker.loadMs : 0);
  return speaker.loadedAt - Date.now();
}

function begin() {
  if (queue.length === 0) return;
  if (loadingMs() > 0) return void (timer = setTimeout(begin, loadingMs()));
  const { text, options } = queue[0];
  const { fault, mode, isSessionActive, isLockedAndSilenced } = speaker;
  const isSetUp = isSessionActive && mode.playsInSilentMode && mode.shouldPlayInBackground;
  const wasAudible = !speaker.isInCall && (Platform.OS === 'android' || !isLockedAndSilenced || isSetUp);
  const end = (callback) => {
    queue.shift();
    callback?.();
    begin();
  };
  if (fault === 'error' || fault === 'mute') return end(fault === 'error' ? options.onError : undefined);
  const wasDucking = speaker.isMusicDucked();
  speaker.heard.push({ text, language: options.language, at: Date.now(), wasAudible, wasDucking });
  options.onStart?.();
  timer = setTimeout(() => end(fault === 'cut' ? undefined : options.onDone), speaker.utteranceMs);
}

/** Utterances queue, as on both systems. */
export function speak(text, options = {}) {
  if (queue.push({ text, options }) === 1) begin();
}

export async function stop() {
  clearTimeout(timer);
  const stopped = queue;
  queue = [];
  stopped.forEach(({ options }) => options.onStopped?.());
}

export const isSpeakingAsync = async () => loadingMs() <= 0 && queue.length > 0;
