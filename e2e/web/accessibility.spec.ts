import { AxeBuilder } from '@axe-core/playwright';

import { PAGE_STATES } from './pageStates';
import { expect, test } from './scenarios';

// The width at which WCAG requires content to reflow without horizontal scrolling.
const REFLOW_WIDTH = 320;

test.use({ viewport: { width: REFLOW_WIDTH, height: 568 } });

for (const [stateName, arrangeState] of Object.entries(PAGE_STATES)) {
  test(`${stateName} has no accessibility violation, light or dark`, async ({
    page,
    api,
    scenarios,
    serverUrl,
  }) => {
    await page.goto(await arrangeState({ api, scenarios, serverUrl }));

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page }).analyze();

      expect(violations, colorScheme).toEqual([]);
    }
    await expect(page.locator('html')).toHaveJSProperty('scrollWidth', REFLOW_WIDTH);
  });
}
