export * from './course';
export * from './listing';
export * from './stage';
export type { CycleRouteWay } from './wayGraph';
