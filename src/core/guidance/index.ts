export type * from './view.types';
export * from './virtualRider';
