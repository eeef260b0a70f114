export * from './useLoad';
