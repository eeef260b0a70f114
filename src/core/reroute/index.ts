export * from './pacing';
export * from './rejoin';
export * from './retrace';
export * from './sideTrip';
export { startFrom } from './splice';
export * from './stops';
export * from './target';
