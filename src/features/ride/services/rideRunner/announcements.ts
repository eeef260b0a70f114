import type { GuidanceEffect, GuidanceState } from '@core/guidance';
import type { Settings, Units } from '@core/model';
import { t } from '@shared/i18n';
import type { Buzz, Haptics, Voice } from '@shared/ports';

import type { Outcome } from './errands';
import type { RideEvent } from '../rideRunner.types';
import { cueText, directionText, spokenDistance } from '../spokenText';

/** A shorter stretch of the line is not worth a word when it is skipped. */
const SKIP_WORTH_TELLING_M = 100;

/** Something for the rider. An urgent one is about this very moment, so only the newest counts. */
export interface Announcement {
  event?: RideEvent;
  text?: string;
  buzz?: Buzz;
  isUrgent?: boolean;
  /** It is out of date once the rider has come this far. */
  untilM?: number;
}

const OFF_ROUTE_TEXTS = {
  left: 'guidance.offRoute',
  away: 'guidance.awayFromRoute',
  gap: 'guidance.gap',
} as const;

export const notice = (text: string): Announcement => ({ event: { type: 'notice', text }, text });

/** `isCalm` is set for a rider who keeps turning routes down, and is spared hearing so each time. */
export function announcementOf(
  effect: GuidanceEffect,
  state: GuidanceState,
  units: Units,
  isCalm: boolean,
): Announcement {
  switch (effect.type) {
    case 'cue': {
      if (isCalm && effect.turns[0].type === 'uturn') return {};
      const text = cueText(effect.turns, effect.inM, units);
      const turnsAtM = effect.turns.flatMap((turn) =>
        turn.type === 'arrive' ? [] : [turn.distanceFromStartM],
      );
      const buzz = effect.isLast ? 'turn' : 'ahead';
      return { event: { type: 'cue', text, turnsAtM }, text, buzz, isUrgent: true, untilM: turnsAtM[0] };
    }
    case 'nearDestination': {
      const text = t('guidance.nearDestination', { distance: spokenDistance(effect.inM, units) });
      return { text, buzz: 'ahead', isUrgent: true };
    }
    case 'turnRound': {
      const text = cueText([effect.turn], 0, units);
      const event = { type: 'cue', text, turnsAtM: [effect.turn.distanceFromStartM] } satisfies RideEvent;
      return isCalm ? {} : { event, text, buzz: 'turn', isUrgent: true };
    }
    case 'offRoute': {
      const text = t(OFF_ROUTE_TEXTS[effect.wayBack.cause], {
        distance: spokenDistance(effect.wayBack.distanceM, units),
        direction: directionText(effect.wayBack.bearingDeg, state.motion?.courseDeg),
      });
      return { event: { type: 'offRoute' }, ...(!isCalm && { text, buzz: 'warning', isUrgent: true }) };
    }
    case 'backOnRoute':
      return { event: { type: 'backOnRoute' }, text: t('guidance.backOnRoute') };
    case 'wrongWay':
      return { event: { type: 'wrongWay' }, text: t('guidance.wrongWay'), buzz: 'warning', isUrgent: true };
    case 'arrive':
      return { event: { type: 'arrive' }, text: t('guidance.arrived'), buzz: 'arrive', isUrgent: true };
    case 'stopReached':
      return { text: t('guidance.stopReached'), buzz: 'arrive' };
    case 'stopSkipped':
      return notice(stopSkippedText(effect.stop.label));
    case 'climb':
      return {
        text: t('guidance.climb', {
          distance: spokenDistance(effect.inM, units),
          length: spokenDistance(effect.climb.lengthM, units),
          grade: Math.round(effect.climb.avgGradePct),
        }),
      };
    case 'finished':
      return { event: { type: 'finished' } };
    case 'track':
      return {};
  }
}

export const stopSkippedText = (name: string): string =>
  name ? t('guidance.namedStopSkipped', { name }) : t('guidance.stopSkipped');

export function announcementOfRoute(outcome: Outcome, toJoinM: number, units: Units): Announcement {
  if (outcome.kind === 'revised') return { text: t('guidance.rerouted') };
  const { route, skippedM, isRetrace } = outcome;
  if (isRetrace) return notice(t('guidance.retracing', { distance: spokenDistance(route.distanceM, units) }));
  if (skippedM === undefined) return { text: t('guidance.rerouted') };
  const distance = spokenDistance(toJoinM, units);
  return notice(
    skippedM < SKIP_WORTH_TELLING_M
      ? t('guidance.rejoin', { distance })
      : t('guidance.rejoinSkipping', { distance, skipped: spokenDistance(skippedM, units) }),
  );
}

/** Speaks and buzzes what still matters of a batch, the urgent first. */
export function announce(
  announcements: Announcement[],
  progressM: number,
  settings: Settings,
  { voice, haptics }: { voice: Voice; haptics: Haptics },
): void {
  const newest = announcements.filter(({ isUrgent }) => isUrgent).slice(-1);
  const due = [
    ...newest.filter(({ untilM = Infinity }) => progressM < untilM),
    ...announcements.filter(({ isUrgent }) => !isUrgent),
  ];
  const buzz = due.find((announcement) => announcement.buzz)?.buzz;
  if (buzz && settings.haptics) haptics.buzz(buzz);
  for (const { text, isUrgent = false } of settings.voice ? due : []) if (text) voice.say(text, isUrgent);
}
