import type { Page } from '@playwright/test';

import { expect, openLivePage, type Scenarios } from './scenarios';

export async function openDisconnectedPage(page: Page, scenarios: Scenarios) {
  await openLivePage(page, (await scenarios.startOverdueTrip()).link.url);
  await page.context().setOffline(true);
  await expect(page.getByText('Connection lost')).toBeVisible();
}

/** Submits a form whose body exceeds the server's size limit. */
export async function openErrorPage(page: Page, scenarios: Scenarios) {
  await page.goto(`${(await scenarios.startOverdueTrip()).link.url}?action=reached`);
  await page.route('**/reached', (route) => route.continue({ postData: 'a'.repeat(300_000) }));
  await page.getByRole('button', { name: 'Yes, end the alert' }).click();
  await expect(page.getByRole('link', { name: 'Try again' })).toBeVisible();
}
