import { PAGE_STATES } from '../web/pageStates';
import { expect, test } from '../web/scenarios';

const OUTPUT_DIRECTORY = 'screenshots/pages';
const VARIANTS = [
  { name: 'light', width: 390, height: 844, colorScheme: 'light' },
  { name: 'dark', width: 390, height: 844, colorScheme: 'dark' },
  { name: 'small', width: 320, height: 568, colorScheme: 'light' },
  { name: 'desktop', width: 1280, height: 800, colorScheme: 'light' },
] as const;

test.use({ deviceScaleFactor: 2 });

for (const [stateName, arrangeState] of Object.entries(PAGE_STATES)) {
  test(`captures ${stateName}`, async ({ page, api, scenarios, serverUrl }) => {
    await page.goto(await arrangeState({ api, scenarios, serverUrl }));
    if (stateName.startsWith('status-')) {
      await expect(page.getByText('Page is live')).toBeVisible();
      await page.pdf({ path: `${OUTPUT_DIRECTORY}/${stateName}.pdf`, format: 'Letter' });
    }
    for (const { name, width, height, colorScheme } of VARIANTS) {
      await page.setViewportSize({ width, height });
      await page.emulateMedia({ colorScheme });
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${stateName}.${name}.png`,
        fullPage: !stateName.endsWith('-sheet'),
      });
    }
  });
}
