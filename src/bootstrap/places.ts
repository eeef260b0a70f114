import { createOverpassCycleRoutes, localCycleRoutes } from '@features/discover';
import { createOverpassPlaces, localPlaces } from '@features/pois';
import { createOpenMeteo, localWeather } from '@features/weather';
import { serviceUrls, usesLocalServices } from '@shared/config';
import { createOverpass } from '@shared/overpass';
import { providePorts } from '@shared/ports';

export function launchPlaces(): void {
  if (usesLocalServices) {
    providePorts({ pois: localPlaces, cycleRoutes: localCycleRoutes, weather: localWeather });
    return;
  }
  // One client for all that Overpass serves, so that its requests go in turn.
  const overpass = createOverpass(serviceUrls.overpass);
  providePorts({
    pois: createOverpassPlaces(overpass),
    cycleRoutes: createOverpassCycleRoutes(overpass),
    weather: createOpenMeteo(serviceUrls.forecast),
  });
}
