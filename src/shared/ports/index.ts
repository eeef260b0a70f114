export type * from './cycleRoutes.types';
export type * from './ports.types';
export * from './registry';
