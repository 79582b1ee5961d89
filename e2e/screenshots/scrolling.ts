import type { Page } from '@playwright/test';

import type { Variant } from '../support/screenshots';

/** Captures the first viewport, then the whole scrolling content as `<screenName>-full`. */
export async function captureLongScreen(
  { captureScreen }: Variant,
  page: Page,
  screenName: string,
) {
  await captureScreen(page, screenName);
  const viewport = page.viewportSize()!;
  const overflowHeight = await page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('body div:not([aria-hidden=true] *)')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    const scrollView = scrollViews.at(-1)!;
    return scrollView.scrollHeight - scrollView.clientHeight;
  });
  if (overflowHeight === 0) return;
  await page.setViewportSize({ ...viewport, height: viewport.height + overflowHeight });
  await captureScreen(page, `${screenName}-full`);
  await page.setViewportSize(viewport);
}
