export { MapCanvas } from './components/MapCanvas';
export { LABEL_FONT } from './services/baseMap.style';
export { BROWSING_CACHE, keepInCache } from './services/browserCache';
export { requestMapFile } from './services/mapRequest.service';
export { OPENMAPTILES_MAX_ZOOM, type TileAddress, tileUrlOf } from './services/tileAddress.service';
export { adoptTileAddress, fetchTile, recallTileAddress, useTileAddress } from './store/tileAddressStore';
export type { MapCamera, MapLine, MapPin, MapView } from './types';
