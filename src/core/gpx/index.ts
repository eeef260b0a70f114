export { checkGpxSize, LONGEST_NAME } from './document.parser';
export { readGpx, readGpxFixes } from './reader';
export { type GpxImport, routeFromGpx } from './route';
export { gpxFileName, writeRideGpx, writeRouteGpx } from './writer';
