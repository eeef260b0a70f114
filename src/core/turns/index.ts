export * from './hints';
export * from './landmarks';
export * from './shapeCues';
export * from './survey';
