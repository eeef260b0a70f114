export * from './useLoad';
export * from './useAndroidBack';
export * from './useIsPastFirstFrame';
