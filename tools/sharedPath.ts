import { resolve } from 'node:path';

/** A path in the test data beside the checkout. npm runs every script from the project's root. */
export const sharedPath = (path: string): string => resolve('../shared', path);
