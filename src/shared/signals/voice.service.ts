import * as Speech from 'expo-speech';
import PQueue from 'p-queue';

import { language } from '@shared/i18n';
import type { Voice } from '@shared/ports';

import { duckMusic, restoreMusic } from './audioFocus.service';

/** A text that has waited longer is about a place that the rider has passed. */
const WAITS_AT_MOST_MS = 6000;
const STARTS_WITHIN_MS = 4000;
/** Android's engine loads at its first use, and claims to be idle meanwhile. */
const LOADS_WITHIN_MS = 4000;
const MS_PER_CHARACTER = 120;
const TEND_EVERY_MS = 1000;

interface Utterance {
  text: string;
  askedAt: number;
  spokenAt?: number;
}

export interface PhoneVoice extends Voice {
  /** Ends an utterance that never reported its end. Call with every fix: Android freezes timers when locked. */
  tend(): void;
}

/** The queue is kept here, not in the engine, where nothing could be dropped or told apart. */
export function createVoice(): PhoneVoice {
  let waiting: Utterance[] = [];
  let current: Utterance | undefined;
  let isMusicBack = true;
  const wokenAt = Date.now();
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Native calls run one after another, or a late "restore" would silence the next cue.
  const steps = new PQueue({ concurrency: 1 });

  function inTurn(step: () => Promise<unknown>): void {
    steps.add(step).catch(() => {});
  }

  function tendSoon(): void {
    clearTimeout(timer);
    timer = setTimeout(tend, TEND_EVERY_MS);
  }

  async function utter(utterance: Utterance): Promise<void> {
    if (utterance !== current) return;
    isMusicBack = false;
    if (!(await duckMusic())) return finish(utterance);
    if (utterance !== current) return;
    const onEnd = (): void => finish(utterance);
    utterance.spokenAt = Date.now();
    tendSoon();
    Speech.speak(utterance.text, {
      // Android reads the whole string as a language, so "de-DE" would find no voice.
      language: language(),
      onDone: onEnd,
      onStopped: onEnd,
      onError: onEnd,
    });
  }

  async function letMusicBack(): Promise<void> {
    if (!current && !isMusicBack) isMusicBack = await restoreMusic();
  }

  function advance(): void {
    waiting = waiting.filter(({ askedAt }) => Date.now() - askedAt <= WAITS_AT_MOST_MS);
    const next = (current = waiting.shift());
    if (next) return inTurn(() => utter(next));
    inTurn(letMusicBack);
    if (!isMusicBack) tendSoon();
  }

  function finish(utterance: Utterance): void {
    if (utterance === current) advance();
  }

  function cutOff(): void {
    const wasSpeaking = current !== undefined;
    current = undefined;
    if (wasSpeaking) inTurn(Speech.stop);
    advance();
  }

  async function isOver({ text, spokenAt = Infinity }: Utterance): Promise<boolean> {
    const ageMs = Date.now() - spokenAt;
    if (ageMs > STARTS_WITHIN_MS + text.length * MS_PER_CHARACTER) return true;
    const isEngineReady = Date.now() - wokenAt >= LOADS_WITHIN_MS;
    return isEngineReady && ageMs >= TEND_EVERY_MS && !(await Speech.isSpeakingAsync());
  }

  function tend(): void {
    const utterance = current;
    if (!utterance) return inTurn(letMusicBack);
    tendSoon();
    inTurn(async () => {
      if ((await isOver(utterance)) && utterance === current) cutOff();
    });
  }

  // Any question loads the engine, so that the first cue need not wait for it.
  inTurn(Speech.isSpeakingAsync);

  return {
    say(text, isUrgent) {
      const utterance = { text, askedAt: Date.now() };
      waiting = isUrgent ? [utterance] : [...waiting, utterance];
      if (isUrgent || !current) cutOff();
    },
    silence() {
      waiting = [];
      cutOff();
    },
    tend,
  };
}
