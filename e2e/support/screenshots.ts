import type { Page } from '@playwright/test';

import { test } from './fixtures';

const ANIMATION_DELAY_MS = 450;
const LONG_TEXT = 'Maximiliana Wolfeschlegelsteinhausen of the Upper Northwest Ridge and Lakes ';
const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const VARIANTS = [
  { name: 'light', colorScheme: 'light', hasLongText: false, ...REGULAR_PHONE },
  { name: 'dark', colorScheme: 'dark', hasLongText: false, ...REGULAR_PHONE },
  { name: 'small', colorScheme: 'light', hasLongText: true, ...SMALL_PHONE },
] as const;

export interface Variant {
  /** Returns `text`, or in the small variant `text` padded with words to maxLength characters. */
  getText: (text: string, maxLength?: number) => string;
  /** Writes screenshots/<variant>/<screenName>.png. */
  captureScreen: (page: Page, screenName: string) => Promise<void>;
}

/** Declares the tests of `defineTests` once for each viewport and color scheme. */
export function describeVariants(defineTests: (variant: Variant) => void) {
  for (const { name, colorScheme, hasLongText, viewport, insets } of VARIANTS) {
    test.describe(name, () => {
      test.use({ colorScheme, viewport, deviceScaleFactor: 2 });

      test.beforeEach(async ({ context, page }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      });

      defineTests({
        getText: (text, maxLength = 100) =>
          hasLongText ? `${text} `.padEnd(maxLength, LONG_TEXT).trim() : text,
        async captureScreen(page, screenName) {
          await page.waitForTimeout(ANIMATION_DELAY_MS);
          await page.screenshot({ path: `screenshots/${name}/${screenName}.png` });
        },
      });
    });
  }
}
