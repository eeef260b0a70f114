export { MedalList } from './components/MedalList';
export { PLACES_SHEET_PCT, PlacesSheet } from './components/PlacesSheet';
export { PlaceStorageRow } from './components/PlaceStorageRow';
export { medalText } from './config/categoryLooks';
export { usePlacePins } from './hooks/usePlacePins';
export { localPlaces } from './services/localPlaces.service';
export { createMedalWatch } from './services/medalWatch.service';
export { createOverpassPlaces } from './services/overpassPlaces.service';
