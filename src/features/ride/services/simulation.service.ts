import { lineOf } from '@core/geometry';
import { leaveLine, rideOn, startVirtualRider } from '@core/guidance';
import type { Fix } from '@core/model';

import type { RideRunner } from './rideRunner.types';
import { isPausedByHand } from './sign.utils';
import { type SimulationRate, useRide } from '../store/rideStore';

const SPEED_MPS = 5;

/** At 20×, fixes go in batches, because a screen cannot follow twenty a second. */
const FIXES_PER_STEP: Record<SimulationRate, number> = { 1: 1, 5: 2, 20: 5 };

export const stepMsAt = (rate: SimulationRate): number => (1000 * FIXES_PER_STEP[rate]) / rate;

export interface Simulation {
  leaveRoute(): void;
  /** The runner follows a new line. */
  changeLine(): void;
  end(): void;
}

/** Feeds the runner the fixes of a virtual rider, at the store's rate. */
export function startSimulation(runner: RideRunner): Simulation {
  let rider = startVirtualRider(runner.view().t ?? Math.floor(Date.now() / 1000), runner.view().progressM);
  let timer = setTimeout(step);

  function step(): void {
    const rate = useRide.getState().simulationRate ?? 1;
    timer = setTimeout(step, stepMsAt(rate));
    const view = runner.view();
    if (isPausedByHand(view)) return;
    const fixes = Array.from({ length: FIXES_PER_STEP[rate] }, (): Fix => {
      const next = rideOn(rider, lineOf(view.route), SPEED_MPS);
      rider = next.rider;
      return next.fix;
    });
    void runner.feed(fixes);
  }

  return {
    leaveRoute: () => void (rider = leaveLine(rider, lineOf(runner.view().route))),
    changeLine: () => void (rider = startVirtualRider(rider.t, runner.view().progressM)),
    end: () => clearTimeout(timer),
  };
}
