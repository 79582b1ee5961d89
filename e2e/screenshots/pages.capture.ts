import type { Page } from '@playwright/test';

import { openDisconnectedPage, openErrorPage } from '../web/failureStates';
import { PAGE_STATES } from '../web/pageStates';
import { openLivePage, test } from '../web/scenarios';

const OUTPUT_DIRECTORY = 'screenshots/pages';
const VARIANTS = [
  { name: 'light', width: 390, height: 844, colorScheme: 'light' },
  { name: 'dark', width: 390, height: 844, colorScheme: 'dark' },
  { name: 'small', width: 320, height: 568, colorScheme: 'light' },
  { name: 'desktop', width: 1280, height: 800, colorScheme: 'light' },
] as const;

async function captureVariants(page: Page, stateName: string) {
  for (const { name, width, height, colorScheme } of VARIANTS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${stateName}.${name}.png`,
      fullPage: !stateName.endsWith('-sheet'),
    });
  }
}

for (const [stateName, arrangeState] of Object.entries(PAGE_STATES)) {
  test(`captures ${stateName}`, async ({ page, api, scenarios, serverUrl }) => {
    const url = await arrangeState({ api, scenarios, serverUrl });
    if (stateName.startsWith('status-')) {
      await openLivePage(page, url);
      await page.pdf({ path: `${OUTPUT_DIRECTORY}/${stateName}.pdf`, format: 'Letter' });
    } else {
      await page.goto(url);
    }
    await captureVariants(page, stateName);
  });
}

test('captures status-connection-lost', async ({ page, scenarios }) => {
  await openDisconnectedPage(page, scenarios);
  await captureVariants(page, 'status-connection-lost');
});

test('captures error', async ({ page, scenarios }) => {
  await openErrorPage(page, scenarios);
  await captureVariants(page, 'error');
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('captures status-no-script', async ({ page, scenarios }) => {
    await page.goto((await scenarios.startOverdueTrip()).link.url);
    await captureVariants(page, 'status-no-script');
  });
});
