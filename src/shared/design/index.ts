export * from './mapColors';
export * from './palette';
export * from './paper';
export * from './theme';
export * from './tokens';
export * from './useIsDark';
