export * from './overpassClient';
