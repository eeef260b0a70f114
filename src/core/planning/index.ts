export { coordinatesText, readCoordinates } from './coordinates';
export { hintAt, type HintedLine } from './hints';
export { headingOfLoop, pointsAround } from './loopShape';
export { isNearDuplicate, turnsBack } from './overlap';
export { findRoundTrips } from './roundTrips';
export { linkIn, type LinkPlace, readRouteLink } from './routeLinks';
export { asRoutePoints, kindAt, loopPoints } from './routePoints';
export { cutSpurs } from './trailRoute';
