export * from './assemble';
export * from './reverse';
export * from './slice';
