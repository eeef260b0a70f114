export * from './place.types';
export * from './problem';
export * from './ride.types';
export * from './route.types';
export * from './rules';
export * from './settings.types';
export * from './units';
