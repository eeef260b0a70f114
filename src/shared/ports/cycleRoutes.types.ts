import type { CycleRouteListing, CycleRouteWay } from '@core/discover';
import type { Bounds } from '@core/model';

export interface CycleRouteSource {
  /** The signed routes that touch an area. */
  list(bbox: Bounds, signal?: AbortSignal): Promise<CycleRouteListing[]>;
  /** The ways of a route and of the routes that it is made of. */
  ways(id: number, signal?: AbortSignal): Promise<CycleRouteWay[]>;
}
