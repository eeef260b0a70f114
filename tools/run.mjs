// Usage: node tools/run.mjs [--jitless] ENTRY.ts [ARGUMENTS]
import './install.mjs';

import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';

const { buildSync } = await import('esbuild');

const words = process.argv.slice(2);
const nodeFlags = words[0] === '--jitless' ? [words.shift(), '--no-expose-wasm', '--expose-gc'] : [];
const [entry, ...entryArguments] = words;
const outfile = `node_modules/.cache/run/${process.pid}.cjs`;

buildSync({
  entryPoints: [entry],
  outfile,
  bundle: true,
  platform: 'node',
  alias: { 'expo-crypto': './tools/nodeCrypto.ts' },
  external: ['@playwright/test'],
  logLevel: 'error',
});
const { status } = spawnSync(process.execPath, [...nodeFlags, outfile, ...entryArguments], {
  stdio: 'inherit',
});
rmSync(outfile);
process.exit(status ?? 1);
