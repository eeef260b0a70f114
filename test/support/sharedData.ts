import { existsSync, readFileSync, writeSync } from 'node:fs';

import { sharedPath } from '@tools/sharedPath';

export { sharedPath };

export const readSharedJson = (path) => JSON.parse(readFileSync(sharedPath(path), 'utf8'));

/** A suite that reads `../shared`. Without that folder it is skipped by name, or fails under CI. */
export function describeWithShared(name, suite) {
  if (existsSync(sharedPath('world'))) return describe(name, suite);
  if (process.env.CI) throw new Error(`"${name}" needs ../shared`);
  writeSync(2, `Skipped without ../shared: ${name}\n`);
  return test.todo(name);
}
