import { chromium } from '@playwright/test';

import { lightPalette } from '@shared/design/palette';

import { CHROMIUM_FLAGS, chromiumPath } from './web/chromium';

const { primary, white } = lightPalette;

/** A wheel with a turn in it, on a canvas of 100. */
const MARK = `<g fill="none" stroke="${white}" stroke-linecap="round" stroke-linejoin="round">
  <circle cx="50" cy="50" r="45" stroke-width="7"/>
  <circle cx="50" cy="50" r="36.5" stroke-width="2"/>
  <path d="M39 71V52a9 9 0 0 1 9-9h17M56 32l11 11-11 11" stroke-width="8.5"/>
</g>`;

const ICONS = [
  { name: 'icon', size: 1024, markPct: 72, ground: primary },
  { name: 'adaptive', size: 1024, markPct: 52, ground: 'none' },
  { name: 'mark', size: 384, markPct: 100, ground: 'none' },
  { name: 'favicon', size: 96, markPct: 84, ground: primary },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath, args: CHROMIUM_FLAGS });
  for (const { name, size, markPct, ground } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0;display:grid;place-items:center;height:100vh;background:${ground}">
      <svg viewBox="0 0 100 100" width="${markPct}%">${MARK}</svg></body>`);
    await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: ground === 'none' });
  }
  await browser.close();
}

void drawIcons();
