export { memoryOf, startGuidance, step } from './engine';
export type * from './guidance.types';
export { guideOf } from './guide';
export { hasJoined } from './place';
export * from './view';
export type * from './view.types';
export * from './virtualRider';
