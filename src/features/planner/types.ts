import type { Address } from '@core/model';

/** A point of a plan: a place, wherever the rider is when it is calculated, or still to be chosen. */
export type DraftPoint =
  { type: 'place'; place: Address } | { type: 'here' } | { type: 'open'; query: string };
