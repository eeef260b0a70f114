export type Units = 'metric' | 'imperial';

/** BRouter's bicycle profiles, the four main ones first. */
export const PROFILES = [
  'trekking',
  'safety',
  'gravel',
  'fastbike',
  'fastbike-lowtraffic',
  'mtb',
  'trekking-steep',
  'trekking-noferries',
  'trekking-nosteps',
  'trekking-ignore-cr',
] as const;

export type Profile = (typeof PROFILES)[number];

export interface Settings {
  voice: boolean;
  cueDistancesM: [number, number, number];
  haptics: boolean;
  units: Units;
  defaultProfile: Profile;
  medals: boolean;
  health: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  voice: true,
  cueDistancesM: [500, 200, 50],
  haptics: true,
  units: 'metric',
  defaultProfile: 'trekking',
  medals: false,
  health: false,
};
