export { MapCanvas } from './components/MapCanvas';
export { LABEL_FONT } from './services/baseMap.style';
export { readMapFile } from './services/mapFile.service';
export { fetchTileAddress, type TileAddress, tileUrlOf } from './services/tileAddress.service';
export { adoptTileAddress, fetchTile, recallTileAddress, useTileAddress } from './store/tileAddressStore';
export type { MapCamera, MapLine, MapPadding, MapPin, MapRider, MapView } from './types';
