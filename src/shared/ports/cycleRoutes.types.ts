import type { Bounds, LatLon } from '@core/model';

export interface CycleRouteListing {
  id: number;
  name: string;
  network: 'icn' | 'ncn' | 'rcn' | 'lcn' | null;
  lengthM: number | null;
}

export interface CycleRouteWay {
  id: number;
  role: string;
  points: LatLon[];
}

export interface CycleRouteSource {
  list(bbox: Bounds, signal?: AbortSignal): Promise<CycleRouteListing[]>;
  ways(id: number, signal?: AbortSignal): Promise<CycleRouteWay[]>;
}
