export * from './stations';
export * from './wind';
