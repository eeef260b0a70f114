export { coordinatesText, readCoordinates } from './coordinates';
export { hintAt, type HintedLine } from './hints';
export { isNearDuplicate } from './overlap';
export { findRoundTrips, headingOfLoop } from './roundTrips';
export { linkIn, type LinkPlace, readRouteLink } from './routeLinks';
export { asRoutePoints, kindAt, loopPoints } from './routePoints';
export { cutSpurs } from './spurs';
