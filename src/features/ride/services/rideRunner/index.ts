import type { Fix } from '@core/model';
import { NO_STREAK } from '@core/reroute';

import type { Errand } from './errands';
import { RideCore } from './rideCore';
import { RideRouting } from './rideRouting';
import type { CreateRideRunner } from '../rideRunner.types';

/** What was due at a fix this old is no longer said. */
const PAST_AFTER_S = 10;

/** Feeds fixes to guidance and carries out its effects. It needs neither React nor timers. */
export const createRideRunner: CreateRideRunner = (deps, start) => {
  const ride = new RideCore(deps, start);
  const routing = new RideRouting(ride, Boolean(start.isSimulated));

  async function change(act: () => Promise<void> | undefined | void, t?: number): Promise<void> {
    if (ride.state.isFinished) return;
    await Promise.all([act(), routing.review(t), ride.publish()]);
  }

  const wish = (errand: Errand): Promise<void> => change(() => routing.begin(errand));

  function feed(fixes: readonly Fix[], nowS?: number): Promise<void> {
    const admitted = ride.clock.admit(fixes, nowS);
    const t = ride.clock.at(nowS);
    return change(() => admitted.forEach((fix) => ride.takeFix(fix, t - fix.t > PAST_AFTER_S)), t);
  }

  function tick(nowS: number): Promise<void> {
    const t = ride.clock.at(nowS);
    return change(() => ride.dispatch({ type: 'tick', t }), t);
  }

  return {
    view: () => ride.view(),
    snapshot: () => ride.snapshot(),
    track: () => ride.track,
    feed,
    tick,
    pause: () => change(() => ride.dispatch({ type: 'pause' })),
    resume: () => change(() => ride.dispatch({ type: 'resume' })),
    stop: () =>
      change(() => {
        deps.voice.silence();
        ride.dispatch({ type: 'stop' });
      }),
    retry: () => change(() => routing.retry()),
    changeStops: async (points) => (points.length > 0 ? wish({ kind: 'changeStops', points }) : undefined),
    addVia(place, alongM) {
      const { points } = ride.state.guide.route;
      return wish({ kind: 'addVia', place, pass: alongM === undefined ? undefined : { points, alongM } });
    },
    async skipStop() {
      const stop = ride.state.guide.stops.at(ride.state.stopsDone)?.stop;
      if (stop) await wish({ kind: 'skipStop', stop });
    },
    backToStart: () => wish({ kind: 'backToStart' }),
    connectionChanged: () =>
      change(() => {
        if (!deps.isOnline() || !ride.failure) return undefined;
        ride.streak = NO_STREAK;
        return routing.retry();
      }),
    takeRefined: (route) => change(() => routing.takeRefined(route)),
  };
};
