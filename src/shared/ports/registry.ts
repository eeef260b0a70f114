import type { CycleRouteSource } from './cycleRoutes.types';
import type {
  Geocoder,
  Haptics,
  HealthStore,
  LiveStatus,
  PoiSource,
  Router,
  TileSource,
  Voice,
  Weather,
} from './ports.types';

export interface Ports {
  router: Router;
  geocoder: Geocoder;
  pois: PoiSource;
  cycleRoutes: CycleRouteSource;
  weather: Weather;
  tiles: TileSource;
  health: HealthStore;
  liveStatus: LiveStatus;
  voice: Voice;
  haptics: Haptics;
}

const provided: Partial<Ports> = {};

export function providePorts(ports: Partial<Ports>): void {
  Object.assign(provided, ports);
}

export function port<Name extends keyof Ports>(name: Name): Ports[Name] {
  const found = provided[name];
  if (!found) throw new Error(`No ${name} was provided`);
  return found;
}
