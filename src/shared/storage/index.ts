export { keyValue } from './keyValue';
export type { KeyValueStore } from './keyValue.types';
