import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { openDisconnectedPage, openErrorPage } from './failureStates';
import { PAGE_STATES } from './pageStates';
import { expect, test } from './scenarios';

// The width at which WCAG requires content to reflow without horizontal scrolling.
const REFLOW_WIDTH = 320;

test.use({ viewport: { width: REFLOW_WIDTH, height: 568 } });

async function expectAccessiblePage(page: Page) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).analyze();

    expect(violations, colorScheme).toEqual([]);
  }
  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', REFLOW_WIDTH);
}

for (const [stateName, arrangeState] of Object.entries(PAGE_STATES)) {
  test(`${stateName} has no accessibility violation, light or dark`, async ({
    page,
    api,
    scenarios,
    serverUrl,
  }) => {
    await page.goto(await arrangeState({ api, scenarios, serverUrl }));

    await expectAccessiblePage(page);
  });
}

test('the error page has no accessibility violation', async ({ page, scenarios }) => {
  await openErrorPage(page, scenarios);

  await expectAccessiblePage(page);
});

test('the connection-lost banner has no accessibility violation', async ({ page, scenarios }) => {
  await openDisconnectedPage(page, scenarios);

  await expectAccessiblePage(page);
});
