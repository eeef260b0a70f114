export { useLiveFix } from './hooks/useLiveFix';
export { beginRideFixes, defineFixTask, endRideFixes, onEveryRideFix } from './services/rideFixes.service';
export { openLocationSettings } from './services/settings.service';
export { currentFix } from './services/watch.service';
export { askForLocation, useWhereabouts } from './store/whereaboutsStore';
export type { FixReach } from './types';
