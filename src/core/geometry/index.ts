export * from './bounds';
export * from './line';
export * from './projection';
export * from './sphere';
export * from './tiles';
