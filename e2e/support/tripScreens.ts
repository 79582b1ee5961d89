import { expect, type Page } from '@playwright/test';

import { getButton, pressPush } from './appScreens';

export async function enterStartPoint(page: Page, coordinates: string, label: string) {
  await page
    .getByRole('button', { name: /(Choose|Change)$/ })
    .first()
    .click();
  await page.getByLabel('Coordinates').fill(coordinates);
  await page.getByLabel('Name of this point').fill(label);
  await getButton(page, 'Done').click();
}

export async function startThroughPrimer(page: Page) {
  await getButton(page, 'Start').click();
  await getButton(page, 'Continue').click();
  await expect(page).toHaveURL(/trip\/active/);
}

/** Drags the confirmation slider across `fraction` of its track. */
export async function dragSlider(page: Page, fraction: number) {
  const slider = getButton(page, 'Confirm I’m back');
  await slider.hover({ position: { x: 32, y: 32 } });
  const box = (await slider.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(box.x + 32 + (box.width - 64) * fraction, box.y + 32, { steps: 12 });
  await page.mouse.up();
}

export async function confirmBack(page: Page) {
  await getButton(page, 'I’m back').click();
  await dragSlider(page, 1);
}

export async function grantPermissions(page: Page) {
  await page.evaluate(async () => {
    await window.preview.services.permissions.requestLocation();
    await window.preview.services.permissions.requestNotifications();
  });
}

/** Sign-in leads to Home or to Active Trip, depending on when the running trip loads. */
export async function openActiveTrip(page: Page) {
  await expect(page.getByRole('timer')).toBeVisible();
  await pressPush(page, '/trip/active');
  await expect(getButton(page, 'Check in')).toBeVisible();
}
