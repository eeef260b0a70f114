export * from './refine.service';
