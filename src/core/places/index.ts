export * from './categories';
export * from './corridor';
export * from './listing';
export * from './medals';
export * from './pieces';
