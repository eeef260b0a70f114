export * from './climbAhead';
export * from './climbs';
export * from './heights';
export * from './rideTime';
