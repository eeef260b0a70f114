export * from './hints';
export * from './landmarks';
export * from './shapeCues';
export * from './survey';
export { leavesAtM } from './streetNames';
