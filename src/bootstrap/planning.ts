import { createBRouter, localRouter } from '@features/routing';
import { serviceUrls, usesLocalServices } from '@shared/config';
import { providePorts } from '@shared/ports';

export function launchPlanning(): void {
  providePorts({ router: usesLocalServices ? localRouter : createBRouter(serviceUrls.routing) });
}
