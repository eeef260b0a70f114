export * from './assemble';
export * from './bounds';
export * from './reverse';
export * from './slice';
