import { adoptTileAddress, fetchTile, recallTileAddress } from '@features/map';
import { providePorts } from '@shared/ports';

export function launchMaps(): void {
  providePorts({ tiles: fetchTile });
  recallTileAddress()
    .then(() => adoptTileAddress())
    .catch(() => {});
}
