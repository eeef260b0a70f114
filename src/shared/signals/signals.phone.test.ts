import { Platform, Vibration } from 'react-native';

import { chooseLanguage } from '@shared/i18n';
import { speaker } from '@test/fakes/speaker';

import { createVoice, phoneHaptics } from '.';

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const heard = () => speaker.heard.map(({ text }) => text);

let voice;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  speaker.reset();
  voice = createVoice();
});

afterEach(async () => {
  voice.silence();
  await pass(0);
});

describe('the voice', () => {
  it('12b: is heard locked and silenced, over lowered music that returns after the last text', async () => {
    speaker.isLockedAndSilenced = true;
    voice.say('Turn left', true);
    voice.say('Route updated', false);
    await pass(3999);
    expect(speaker.isMusicDucked()).toBe(true);
    await pass(1);
    expect(speaker.heard).toMatchObject([
      { text: 'Turn left', wasAudible: true, wasDucking: true },
      { text: 'Route updated', wasAudible: true, wasDucking: true },
    ]);
    expect(speaker.isMusicDucked()).toBe(false);
  });

  it.each([0, 5000])(
    'speaks a first cue %i ms after launch as soon as a slow engine can',
    async (afterMs) => {
      await pass(0);
      Object.assign(speaker, { loadMs: 3000, loadedAt: undefined });
      voice = createVoice();
      await pass(afterMs);
      voice.say('Turn left', true);
      await pass(10_000);
      const at = Platform.OS === 'android' ? Math.max(afterMs, 3000) : afterMs;
      expect(speaker.heard).toMatchObject([{ at, wasDucking: true }]);
    },
  );

  it('speaks the app’s language, without a region', async () => {
    chooseLanguage(['de-CH']);
    voice.say('Links abbiegen', true);
    await pass(0);
    chooseLanguage(['en-GB']);
    expect(speaker.heard[0].language).toBe('de');
  });

  it('9d: cuts into a status message with a turn', async () => {
    speaker.utteranceMs = 4000;
    voice.say('Off route', false);
    voice.say('Rerouting', false);
    await pass(500);
    voice.say('In 40 metres, turn left', true);
    await pass(20_000);
    expect(speaker.heard).toMatchObject([
      { text: 'Off route' },
      { text: 'In 40 metres, turn left', at: 500 },
    ]);
    expect(speaker.isMusicDucked()).toBe(false);
  });

  it('9d: starts nothing that has waited too long', async () => {
    speaker.utteranceMs = 4000;
    ['First', 'Second', 'Third'].forEach((text) => voice.say(text, false));
    await pass(20_000);
    expect(heard()).toEqual(['First', 'Second']);
  });

  it.each([
    ['reports an error', 'error', 0],
    ['is cut off without a word', 'cut', 4000],
    ['never starts', 'mute', 2000],
  ])('12b: gives the music back when an utterance %s, and speaks the next', async (_, fault, withinMs) => {
    await pass(5000);
    speaker.fault = fault;
    voice.say('Turn left', true);
    await pass(withinMs);
    expect(speaker.isMusicDucked()).toBe(false);
    speaker.fault = null;
    voice.say('Turn right', false);
    await pass(0);
    expect(heard().at(-1)).toBe('Turn right');
  });

  it('12b: needs only fixes for that when timers are frozen', async () => {
    speaker.fault = 'mute';
    voice.say('Turn left', true);
    await pass(0);
    jest.clearAllTimers();
    jest.setSystemTime(6000);
    voice.tend();
    await pass(0);
    expect(speaker.isMusicDucked()).toBe(false);
  });

  it('12b: neither replays a cue missed in a call nor lowers the music after it', async () => {
    speaker.isInCall = true;
    voice.say('Turn left', true);
    await pass(60_000);
    speaker.endCall();
    // What expo-audio does on iOS when an interruption ends.
    speaker.isSessionActive = Platform.OS === 'ios';
    voice.tend();
    await pass(0);
    expect(speaker.isMusicDucked()).toBe(false);
    await pass(10_000);
    expect(speaker.heard.filter(({ wasAudible }) => wasAudible)).toEqual([]);
  });

  it('leaves a call in the headset', async () => {
    voice.say('Ride started', false);
    await pass(5000);
    Object.assign(speaker, { isInCall: true, loudspeakerSwitches: 0 });
    voice.say('Turn left', true);
    await pass(5000);
    voice.tend();
    await pass(0);
    expect(speaker.loudspeakerSwitches).toBe(0);
  });

  it('18a: falls silent at Stop and leaves no timer running', async () => {
    voice.say('Turn left', true);
    voice.say('Route updated', false);
    await pass(100);
    voice.silence();
    await pass(0);
    expect(speaker.isMusicDucked()).toBe(false);
    await pass(2000);
    expect([heard(), jest.getTimerCount()]).toEqual([['Turn left'], 0]);
  });
});

it('buzzes with the motor, at once, and with more pulses as a turn comes closer', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');
  ['ahead', 'turn', 'warning'].forEach(phoneHaptics.buzz);
  const [ahead, turn, warning] = vibrate.mock.calls.map(([pattern]) => pattern);
  expect([ahead, turn]).toEqual(
    Platform.OS === 'ios'
      ? [[0], [0, 550]]
      : [
          [0, 400],
          [0, 400, 150, 400],
        ],
  );
  expect(warning.length).toBeGreaterThan(turn.length);
});
