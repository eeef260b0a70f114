import { guideOf } from '@core/guidance';
import { Problem, type Route, type RoutePoint, ROUTING } from '@core/model';
import { isRequestDue, NO_STREAK, pointOf, startFrom } from '@core/reroute';
import { explain, t, withCause } from '@shared/i18n';

import { announcementOfRoute, notice, stopSkippedText } from './announcements';
import { type Errand, type Outcome, positionOf, runErrand, type Situation } from './errands';
import type { RideCore } from './rideCore';
import { runAtOnce } from './viaPlace';

/** A rider who has followed a route for this far has taken it on, and the next request need not wait. */
const SETTLED_AFTER_M = 150;
/** A wish that the router refused is offered for Retry this long. One that only waits for a connection stays. */
const REFUSAL_SHOWN_S = 120;

/** Gets a ride its new routes, with one request at a time. */
export class RideRouting {
  private pending: { controller: AbortController; askedT: number | null } | null = null;
  private refining: AbortController | null = null;
  /** The latest time known, by the fixes' clock. */
  private t = 0;

  constructor(
    private readonly ride: RideCore,
    private readonly isSimulated: boolean,
  ) {}

  /** After any change: ends what is overdue or no longer wanted, and begins what is due. */
  review(t = this.t): Promise<void> | undefined {
    const { ride } = this;
    const { place, isPaused, isFinished, arrivedT, motion } = ride.state;
    this.t = t;
    const isLost = place.isOff && !isPaused && !isFinished && arrivedT === null;
    if (isFinished) this.refining?.abort();
    if (isFinished || (!isLost && ride.errand?.kind === 'offRoute')) this.cancel();
    const isMoot =
      ride.failure?.errand.kind === 'offRoute' ? !isLost : t > (ride.failure?.untilT ?? Infinity);
    if (isFinished || isMoot) ride.failure = null;
    const hasSettled = !place.isOff && place.progressM - place.joinedAtM > SETTLED_AFTER_M;
    // A rider who has stopped is no longer turning routes down, but waiting for one.
    if (hasSettled || (motion?.isStanding && !ride.failure && !ride.errand)) ride.streak = NO_STREAK;

    // Android stops timers in the background, so the request's own timeout cannot be relied on.
    const askedT = this.isSimulated ? null : (this.pending?.askedT ?? null);
    if (ride.errand && askedT !== null && this.t - askedT >= ROUTING.timeoutS) {
      this.fail(ride.errand, new Problem('problem.timeout'));
      return undefined;
    }

    const isDue = isLost && motion && !ride.errand && isRequestDue(ride.streak, this.t);
    return isDue && ride.deps.isOnline() ? this.begin({ kind: 'offRoute' }) : undefined;
  }

  retry(): Promise<void> | undefined {
    const { failure, errand } = this.ride;
    return failure && !errand ? this.begin(failure.errand) : undefined;
  }

  /** The errand is under way when this returns. */
  async begin(errand: Errand): Promise<void> {
    const { ride } = this;
    if (ride.state.isFinished) return;
    this.cancel();
    const pending = { controller: new AbortController(), askedT: null };
    const { signal } = pending.controller;
    this.pending = pending;
    ride.errand = errand;
    ride.streak =
      errand.kind === 'offRoute' ? { requests: ride.streak.requests + 1, lastT: this.t } : NO_STREAK;
    const at = this.situation(pending);
    try {
      const outcome = await runErrand(errand, at);
      if (signal.aborted) return;
      await this.apply(errand, outcome, at, signal);
    } catch (error) {
      if (signal.aborted) return;
      this.fail(errand, error);
    }
    if (this.pending === pending) this.cancel();
    await ride.publish();
  }

  /** The same line with better instructions. */
  takeRefined({ points, instructions, isRefined }: Route, from?: Route): void {
    const { route } = this.ride.state.guide;
    const stopsOf = (list: Route['instructions']): number =>
      list.filter(({ type }) => type === 'stop').length;
    const isSame =
      route.points === points &&
      (from ?? route) === route &&
      stopsOf(instructions) === stopsOf(route.instructions);
    if (isSame) this.ride.dispatch({ type: 'revise', route: { ...route, instructions, isRefined } });
  }

  private situation(pending: NonNullable<RideRouting['pending']>): Situation {
    const { state, joint, track, deps } = this.ride;
    const { signal } = pending.controller;
    const isOnline = deps.isOnline();
    const plan = async (points: RoutePoint[], headingDeg?: number): Promise<Route> => {
      if (!isOnline) throw new Problem('guidance.needsConnection');
      if (signal.aborted) throw new Problem('problem.cancelled');
      pending.askedT = state.motion ? this.t : null;
      const [route] = await deps.router.route(points, state.guide.route.profile, 1, { signal, headingDeg });
      pending.askedT = null;
      return route;
    };
    const planFromHere = async (points: RoutePoint[]): Promise<Route> =>
      plan([pointOf('start', positionOf(state)), ...points], state.motion?.courseDeg);
    return { state, joint, track, isOnline, plan, planFromHere, run: deps.runJob ?? runAtOnce };
  }

  private async apply(errand: Errand, outcome: Outcome, at: Situation, signal: AbortSignal): Promise<void> {
    const { ride } = this;
    const start =
      outcome.kind === 'revised'
        ? { route: outcome.route, atM: 0, addedM: 0 }
        : await at.run(startFrom(outcome.route, positionOf(at.state), positionOf(ride.state)));
    if (!start) throw new Problem('problem.timeout');
    // Under another id, so that nothing can take it for the saved route.
    const route = { ...start.route, ...ride.deps.stamp() };
    await at.run(guideOf(route));
    if (signal.aborted) return;

    const { cueDistancesM, units } = ride.deps.settings();
    ride.failure = null;
    if (outcome.kind === 'revised') ride.dispatch({ type: 'revise', route });
    else {
      const { ownFromM, aimM } = outcome.joint;
      ride.joint =
        aimM > 0 ? { ownFromM: ownFromM + start.addedM, aimM: aimM + start.addedM } : outcome.joint;
      ride.targetKind = outcome.targetKind ?? ride.targetKind;
      ride.dispatch({ type: 'reroute', route, atM: start.atM, cueDistancesM });
    }
    ride.tell({ event: { type: 'rerouted' } });
    const { event, text } =
      errand.kind === 'skipStop'
        ? notice(stopSkippedText(errand.stop.label))
        : announcementOfRoute(outcome, ride.joint.ownFromM - start.atM, units);
    ride.tell(ride.isCalm ? { event } : { event, text });
    if (!route.isRefined) void this.refine(route);
  }

  private async refine(route: Route): Promise<void> {
    this.refining?.abort();
    this.refining = new AbortController();
    const { signal } = this.refining;
    // The cues work without street names, so a failure here is not the rider's concern.
    const refined = await this.ride.deps.refine?.(route, signal).catch(() => undefined);
    if (!refined || refined === route || signal.aborted) return;
    this.takeRefined(refined, route);
    await this.ride.publish();
  }

  private fail(errand: Errand, error: unknown): void {
    const { ride } = this;
    this.cancel();
    if (error instanceof Problem && error.code === 'guidance.nothingToRetrace')
      return ride.tell(notice(explain(error)));
    const heading = t('guidance.routingUnavailable');
    if (!ride.failure) ride.tell({ text: heading });
    // A wish of the rider's stays the thing to retry.
    if (errand.kind !== 'offRoute' || (ride.failure?.errand.kind ?? 'offRoute') === 'offRoute') {
      const untilT = ride.deps.isOnline() ? this.t + REFUSAL_SHOWN_S : Infinity;
      ride.failure = { errand, message: withCause(heading, error), untilT };
    }
    ride.streak = { ...ride.streak, lastT: this.t };
  }

  private cancel(): void {
    this.pending?.controller.abort();
    this.pending = null;
    this.ride.errand = null;
  }
}
