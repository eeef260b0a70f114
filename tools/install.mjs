import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const LOCK = 'package-lock.json';
const STAMP = 'node_modules/.installed';
const lockHash = () => createHash('sha256').update(readFileSync(LOCK)).digest('hex');

const hasLock = existsSync(LOCK);
if (!hasLock || !existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== lockHash()) {
  const verb = hasLock && !existsSync('node_modules') ? 'ci' : 'install';
  // npm writes to standard error, because `bike` keeps standard output for JSON.
  execSync(`npm ${verb} --include=dev --no-audit --no-fund`, { stdio: ['ignore', 2, 2] });
  writeFileSync(STAMP, lockHash());
}
