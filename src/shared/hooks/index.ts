export * from './useLoad';
export * from './useAndroidBack';
export * from './useIsPastFirstFrame';
export * from './useIsInFront';
