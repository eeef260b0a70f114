export { ImportProgress } from './components/ImportProgress';
export { StagePicker } from './components/StagePicker';
export { LibraryScreen } from './screens/LibraryScreen';
export { isKept, saveRouteOrTell, shareRoute, showCues, storeCues } from './services/library.service';
export { importFromPicker, importIncomingFile } from './store/importStore';
