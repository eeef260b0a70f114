import { execFileSync, spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';

import { expect, test as base } from '@playwright/test';

import { addressesAt } from '@tools/standIn/server';
import { listen } from '@tools/web/listen';

const run = (cwd, command, ...words) =>
  execFileSync(command, words, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] }).trim();

const test = base.extend({
  /** Outside the checkout, with no `../shared` beside it. */
  folder: async ({}, provide) => {
    const folder = mkdtempSync(join(tmpdir(), 'bike-install-'));
    await provide(folder);
    rmSync(folder, { recursive: true });
  },
  /** Starts a server in a folder, with every service down, and gives the port that it prints. */
  serve: async ({}, provide) => {
    const services = await listen((_, response) => response.writeHead(503).end());
    const env = { ...process.env, ...addressesAt(services.origin), PORT: '0' };
    const servers = [];
    await provide(async (cwd, command, ...words) => {
      const server = spawn(command, words, {
        cwd,
        env,
        detached: true,
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      servers.push(server);
      for await (const line of createInterface(server.stdout)) {
        const port = /http:\/\/[\w.]+:(\d+)/.exec(line)?.[1];
        if (port) return port;
      }
      throw new Error(`${command} ended without serving`);
    });
    for (const { pid, exitCode } of servers) if (exitCode === null) process.kill(-pid);
    await services.close();
  },
});

async function rideDemo(page, port) {
  await page.goto(`http://127.0.0.1:${port}`);
  await page.getByRole('button', { name: 'Demo Route' }).click();
  await page.getByRole('radio', { name: '5×' }).click();
  await expect(page.getByTestId('cue')).toContainText(/\d/);
  const firstCue = await page.getByTestId('cue').textContent();
  await expect(page.getByTestId('cue')).not.toHaveText(firstCue);
  const map = page.getByTestId('map').filter({ visible: true });
  await expect
    .poll(() => map.evaluate((canvas) => canvas.map?.queryRenderedFeatures().length ?? 0))
    .toBeGreaterThan(0);
}

test('a fresh clone reaches the demo ride, and its tests pass', async ({ folder, serve, page }) => {
  run(folder, 'git', 'clone', '--quiet', pathToFileURL('.').href, 'app');
  const clone = join(folder, 'app');
  await rideDemo(page, await serve(clone, 'npm', 'start'));
  await page.close();
  run(clone, 'npm', 'test');
});

test('a tarball reaches the demo ride, also from a plain file server', async ({ folder, serve, page }) => {
  run(folder, 'tar', 'xzf', run('.', 'npm', 'pack', '--silent', '--pack-destination', folder));
  const unpacked = join(folder, 'package');
  await rideDemo(page, await serve(unpacked, 'npm', 'start'));
  const fileServer = ['-u', '-m', 'http.server', '0', '--bind', '127.0.0.1'];
  await rideDemo(page, await serve(join(unpacked, 'dist/web'), 'python3', ...fileServer));
});
