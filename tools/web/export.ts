import { execSync } from 'node:child_process';
import { cpSync } from 'node:fs';

const EXPO_ENV = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Builds the browser app into a folder that any file server can serve. */
export function exportWeb(folder: string, env: Record<string, string> = {}): void {
  // Metro does not bundle MapLibre's worker, and some file servers do not know that `.mjs` is a script.
  cpSync('node_modules/maplibre-gl/dist/maplibre-gl-worker.mjs', 'public/maplibre/worker.js');
  execSync(`npx expo export --platform web --output-dir ${folder}`, {
    env: { ...EXPO_ENV, ...env },
    stdio: ['ignore', 2, 2],
  });
}
