export * from './useLoad';
export * from './useAndroidBack';
