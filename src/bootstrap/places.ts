import { createOverpassPlaces, localPlaces } from '@features/pois';
import { createOpenMeteo, localWeather } from '@features/weather';
import { serviceUrls, usesLocalServices } from '@shared/config';
import { createOverpass } from '@shared/overpass';
import { providePorts } from '@shared/ports';

export function launchPlaces(): void {
  if (usesLocalServices) {
    providePorts({ pois: localPlaces, weather: localWeather });
    return;
  }
  // One client for all that Overpass serves, so that its requests go in turn.
  const overpass = createOverpass(serviceUrls.overpass);
  providePorts({ pois: createOverpassPlaces(overpass), weather: createOpenMeteo(serviceUrls.forecast) });
}
