import { create } from 'zustand';

import type { Ride } from '@core/model';
import type { FixReach } from '@features/location';

import type { RideView } from '../services/rideRunner.types';
import type { RideNotes, RideStatus } from '../types';

export const SIMULATION_RATES = [1, 5, 20] as const;

export type SimulationRate = (typeof SIMULATION_RATES)[number];

export interface RideState {
  status: RideStatus;
  /** Counts the times that the screen of `status` was asked for. */
  summons: number;

  /** The latest view stays when the ride ends, so that its screen can slide away. */
  view: RideView | null;
  /** Null on a real ride. */
  simulationRate: SimulationRate | null;
  /** Null until the rider has answered the request for "always". */
  reach: FixReach | null;
  notice: { text: string; atMs: number } | null;
  isJournalFailing: boolean;

  /** The ride that a kill interrupted. */
  offer: { notes: RideNotes; canResume: boolean } | null;
  /** The ride on the summary. */
  ended: Ride | null;
}

export const useRide = create<RideState>(() => ({
  status: 'idle',
  summons: 0,
  view: null,
  simulationRate: null,
  reach: null,
  notice: null,
  isJournalFailing: false,
  offer: null,
  ended: null,
}));

export const useRideStatus = (): RideStatus => useRide((ride) => ride.status);

/** Brings the ride's screen to the front, now or once there is a screen. */
export const summonRide = (change: Partial<RideState> = {}): void =>
  useRide.setState(({ summons }) => ({ ...change, summons: summons + 1 }));

export const postNotice = (text: string): void => useRide.setState({ notice: { text, atMs: Date.now() } });
