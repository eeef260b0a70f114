import type { LatLon } from '@core/model';

import { type Guess, guessAt } from './guess';

/** A pass of the line that the rider has been close to for some fixes while off route. */
export interface Lead {
  firstM: number;
  alongM: number;
  fixes: number;
}

/** Where on the route the rider is. While off route, the progress is the last good one. */
export interface Place {
  progressM: number;
  /** Empty until the rider has been on the line. */
  guesses: Guess[];
  /** The variance of the receiver's noise, from how the fixes scatter across the line. */
  noise: number;
  /** The last fix that lay on the line. */
  seen: (LatLon & { t: number }) | null;
  /** Ridden since then. */
  strayM: number;
  /** Where the rider last came onto the line. */
  joinedAtM: number;
  /** The ride began somewhere along the line, and has yet to show on which of its passes. */
  isTentative: boolean;
  /** The farthest progress, or while going the wrong way the least. */
  extremeM: number;
  isWrongWay: boolean;
  /** The rider turned early and was put on the way home, which turning again undoes. */
  hasTurnedEarly: boolean;
  strikes: { count: number; sinceT: number } | null;
  isOff: boolean;
  leads: Lead[];
  hasBeenWarned: boolean;
}

export const NOWHERE: Place = {
  progressM: 0,
  guesses: [],
  noise: 0,
  seen: null,
  strayM: 0,
  joinedAtM: 0,
  isTentative: false,
  extremeM: 0,
  isWrongWay: false,
  hasTurnedEarly: false,
  strikes: null,
  isOff: false,
  leads: [],
  hasBeenWarned: false,
};

export const hasJoined = ({ guesses }: Place): boolean => guesses.length > 0;

export const placeAt = (before: Place, alongM: number, { t, lat, lon }: LatLon & { t: number }): Place => ({
  ...NOWHERE,
  progressM: alongM,
  guesses: [guessAt(alongM)],
  noise: before.noise,
  seen: { t, lat, lon },
  joinedAtM: alongM,
  extremeM: alongM,
  hasBeenWarned: before.hasBeenWarned,
});
