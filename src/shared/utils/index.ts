export * from './job.utils';
export * from './stamp.utils';
