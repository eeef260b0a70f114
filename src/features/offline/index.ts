export { OfflineDownload } from './components/OfflineDownload';
export { OfflineStatus } from './components/OfflineStatus';
export { TileStorageRows } from './components/TileStorageRows';
export { launchOfflineMaps, removePack } from './services/packKeeper.service';
