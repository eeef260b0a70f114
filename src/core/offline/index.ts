export { packBoxesOf } from './boxes';
export * from './pack';
export * from './plan';
export * from './watchdog';
