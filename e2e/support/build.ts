import { readFileSync } from 'node:fs';

import sirv from 'sirv';

import { addressesAt } from '@tools/standIn/server';
import { chromiumPath } from '@tools/web/chromium';
import { exportWeb } from '@tools/web/export';
import { listen } from '@tools/web/listen';

const FOLDER = 'dist/e2e';
const PLACEHOLDER_ORIGIN = 'http://127.0.0.1:1';

export default function build() {
  if (chromiumPath && !process.env.E2E_KEEP_BUILD) exportWeb(FOLDER, addressesAt(PLACEHOLDER_ORIGIN));
}

/** One build serves every test, each with a stand-in on a port of its own. */
export function serveBuild(standInOrigin, usesLocalServices) {
  const files = sirv(FOLDER, { dev: true });
  return listen((request, response) => {
    if (!request.url.endsWith('.js')) return files(request, response);
    const script = readFileSync(FOLDER + request.url, 'utf8').replace(
      /(usesLocalServices\\?":)false/,
      `$1${usesLocalServices}`,
    );
    response.writeHead(200, { 'Content-Type': 'text/javascript; charset=utf-8' });
    response.end(script.replaceAll(`${PLACEHOLDER_ORIGIN}/`, `${standInOrigin}/`));
  });
}
