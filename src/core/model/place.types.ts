import type { LatLon } from './route.types';

export const POI_CATEGORIES = [
  'water',
  'fountain',
  'toilets',
  'bakery',
  'restaurant',
  'cafe',
  'supermarket',
  'bikePump',
  'bikeShop',
  'repairStation',
  'petrolStation',
  'hut',
  'hotel',
  'picnicSpot',
  'shelter',
  'swimmingSpot',
  'atm',
  'pharmacy',
  'hospital',
  'defibrillator',
  'bench',
] as const;

export type PoiCategory = (typeof POI_CATEGORIES)[number];

export interface Poi extends LatLon {
  /** OpenStreetMap's type and id, such as `node/123456`. */
  id: string;
  category: PoiCategory;
  name?: string;
  fetchedAt: string;
  tileKey: string;
}

export type RelativeWind = 'head' | 'cross' | 'tail';

export interface WeatherPoint extends LatLon {
  etaISO: string;
  tempC: number | null;
  precipProbPct: number | null;
  windSpeedKmh: number | null;
  /** Where the wind comes from. */
  windDirDeg: number | null;
  relativeWind: RelativeWind | null;
}
