import { z } from 'zod';

import {
  type GuidanceEvent,
  type GuidanceMemory,
  type GuidanceState,
  memoryOf,
  startGuidance,
  step,
  viewOf,
} from '@core/guidance';
import type { Fix, Path, TargetKind, TrackPoint } from '@core/model';
import { isClosed, type Joint, keepsItsLine, NO_JOINT, NO_STREAK, type Streak } from '@core/reroute';

import { announce, type Announcement, announcementOf } from './announcements';
import type { Errand } from './errands';
import { RideClock } from './rideClock';
import type { RideRunnerDeps, RideSnapshot, RideStart, RideView } from '../rideRunner.types';

/** After this many requests in a row the warnings are shown, but no longer spoken. */
const SPOKEN_REQUESTS = 2;

const snapshotSchema = z.object({
  version: z.literal(1),
  memory: z.looseObject({ place: z.looseObject({ progressM: z.number() }) }),
  targetKind: z.enum(['destination', 'loop', 'start']),
  joint: z.object({ ownFromM: z.number(), aimM: z.number() }),
  clockShiftS: z.number().default(0),
});

/** A ride's state, and the one path by which events change it and its changes get out. */
export class RideCore {
  state: GuidanceState;
  readonly track: Path<TrackPoint>;
  readonly clock: RideClock;
  targetKind: TargetKind;
  joint: Joint;
  streak: Streak = NO_STREAK;
  /** What the router is being asked for, and what it last failed at. */
  errand: Errand | null = null;
  failure: { errand: Errand; message: string; untilT: number } | null = null;

  private announcements: Announcement[] = [];
  private fixes: Fix[] = [];

  constructor(
    readonly deps: RideRunnerDeps,
    { route, resume }: RideStart,
  ) {
    const saved = resume && snapshotSchema.parse(resume.snapshot);
    this.state = startGuidance(route, saved?.memory as GuidanceMemory | undefined);
    this.track = { points: resume?.track.points.slice() ?? [], gaps: resume?.track.gaps.slice() ?? [] };
    this.clock = new RideClock(this.state.odometer.fix ?? this.track.points.at(-1), saved?.clockShiftS);
    this.targetKind = saved?.targetKind ?? (isClosed(route) && keepsItsLine(route) ? 'loop' : 'destination');
    this.joint = saved?.joint ?? NO_JOINT;
  }

  get isCalm(): boolean {
    return this.streak.requests > SPOKEN_REQUESTS;
  }

  snapshot(): RideSnapshot {
    const { state, targetKind, joint, clock } = this;
    return { version: 1, memory: memoryOf(state), targetKind, joint, clockShiftS: clock.shiftS };
  }

  view(): RideView {
    const view = viewOf(this.state);
    return Object.assign(view, {
      state: this.errand && !this.state.isPaused ? 'rerouting' : view.state,
      targetKind: this.targetKind,
      routingError: this.failure?.message ?? null,
    });
  }

  /** What a fix from the past gives rise to is reported, but neither spoken nor felt. */
  takeFix(fix: Fix, isPast: boolean): void {
    this.fixes.push(fix);
    this.dispatch({ type: 'fix', fix, cueDistancesM: this.deps.settings().cueDistancesM }, isPast);
  }

  dispatch(event: GuidanceEvent, isPast = false): void {
    const [state, effects] = step(this.state, event);
    this.state = state;
    for (const effect of effects) {
      if (effect.type === 'track') {
        if (effect.isAfterGap && this.track.points.length > 0) this.track.gaps.push(this.track.points.length);
        this.track.points.push(effect.point);
      } else {
        const announcement = announcementOf(effect, state, this.deps.settings().units, this.isCalm);
        this.tell(isPast ? { event: announcement.event } : announcement);
      }
    }
  }

  tell(announcement: Announcement): void {
    this.announcements.push(announcement);
  }

  async publish(): Promise<void> {
    const { announcements, fixes, deps } = this;
    const view = this.view();
    this.announcements = [];
    this.fixes = [];
    if (announcements.length > 0) announce(announcements, view.progressM, deps.settings(), deps);
    await deps.onChange(view, {
      events: announcements.flatMap(({ event }) => (event ? [event] : [])),
      fixes,
    });
  }
}
