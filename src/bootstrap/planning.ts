import { createBRouter, localRouter } from '@features/routing';
import { createPhoton, localGeocoder } from '@features/search';
import { serviceUrls, usesLocalServices } from '@shared/config';
import { providePorts } from '@shared/ports';

export function launchPlanning(): void {
  providePorts(
    usesLocalServices
      ? { router: localRouter, geocoder: localGeocoder }
      : { router: createBRouter(serviceUrls.routing), geocoder: createPhoton(serviceUrls.search) },
  );
}
