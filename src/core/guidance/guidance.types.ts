import type { Climb, Fix, Instruction, Route, RoutePoint, TrackPoint } from '@core/model';

import type { CueMemory } from './cues';
import type { Guide } from './guide';
import type { Motion } from './motion';
import type { Odometer } from './odometer';
import type { Pace } from './pace';
import type { Place } from './place';
import type { WayBack } from './view.types';

/** What has to outlive the app. Plain JSON, of a size that depends on neither route nor track. */
export interface GuidanceMemory {
  place: Place;
  cues: CueMemory;
  odometer: Odometer;
  pace: Pace;
  /** How many of the route's stops lie behind. */
  stopsDone: number;
  isPaused: boolean;
  isFinished: boolean;
  arrivedT: number | null;
}

export interface GuidanceState extends GuidanceMemory {
  guide: Guide;
  motion: Motion | null;
  isSignalLost: boolean;
}

export type GuidanceEvent =
  | { type: 'fix'; fix: Fix; cueDistancesM: readonly number[] }
  | { type: 'tick'; t: number }
  | { type: 'pause' | 'resume' | 'stop' }
  /** Another line, on which the rider is at `atM`. */
  | { type: 'reroute'; route: Route; atM: number; cueDistancesM: readonly number[] }
  /** The same line up to the rider, with other instructions or another way on. */
  | { type: 'revise'; route: Route };

export type GuidanceEffect =
  | { type: 'cue'; turns: Instruction[]; inM: number; isLast: boolean }
  /** A new route leads back the way the rider came. */
  | { type: 'turnRound'; turn: Instruction }
  | { type: 'offRoute'; wayBack: WayBack }
  | { type: 'backOnRoute' | 'wrongWay' | 'arrive' | 'finished' }
  | { type: 'stopReached' | 'stopSkipped'; stop: RoutePoint }
  | { type: 'nearDestination'; inM: number }
  | { type: 'climb'; climb: Climb; inM: number }
  | { type: 'track'; point: TrackPoint; isAfterGap: boolean };

export type GuidanceStep = [state: GuidanceState, effects: GuidanceEffect[]];
