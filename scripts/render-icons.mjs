// Renders the PNG files in assets/ from the layers of assets/source/artwork.svg.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

const FULL_VIEW_BOX = '0 0 108 108';
const VISIBLE_VIEW_BOX = '18 18 72 72';
const IMAGES = [
  { name: 'icon', size: 1024, viewBox: VISIBLE_VIEW_BOX, layers: ['sky', 'landscape'] },
  { name: 'adaptive-background', size: 432, viewBox: FULL_VIEW_BOX, layers: ['sky'] },
  { name: 'adaptive-foreground', size: 432, viewBox: FULL_VIEW_BOX, layers: ['landscape'] },
  { name: 'adaptive-monochrome', size: 432, viewBox: FULL_VIEW_BOX, layers: ['glyph'] },
  { name: 'notification-icon', size: 96, viewBox: '25 24 58 58', layers: ['glyph'] },
  {
    name: 'splash',
    size: 640,
    viewBox: VISIBLE_VIEW_BOX,
    layers: ['sky', 'landscape'],
    radius: '50%',
  },
];

const artwork = readFileSync('assets/source/artwork.svg', 'utf8');
const browser = await chromium.launch({
  executablePath:
    process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
});
const page = await browser.newPage();

for (const { name, size, viewBox, layers, radius = 0 } of IMAGES) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <svg viewBox="${viewBox}" style="position: fixed; inset: 0; border-radius: ${radius}">
      <defs>${artwork}</defs>
      ${layers.map((id) => `<use href="#${id}" />`).join('')}
    </svg>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
