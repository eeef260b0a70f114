import { fetchTile } from '@features/map';
import { launchOfflineMaps } from '@features/offline';
import { providePorts } from '@shared/ports';

export function launchMaps(): void {
  providePorts({ tiles: fetchTile });
  launchOfflineMaps().catch((error: unknown) => console.warn('The offline maps could not be read.', error));
}
