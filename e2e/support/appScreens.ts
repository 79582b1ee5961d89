import { expect, type Locator, type Page } from '@playwright/test';

import type { CreateTripRequest } from '@/types/api.generated';

import { getTimeFromNow, type TestUser } from './api';

const MINUTES_PER_DAY = 1440;

/** Screens beneath the focused one stay in the DOM, so only visible matches count. */
export function getVisibleText(page: Page, text: string | RegExp, options?: { exact: boolean }) {
  return page.getByText(text, options).filter({ visible: true }).first();
}

export function waitForText(page: Page, text: string | RegExp) {
  return expect(getVisibleText(page, text, { exact: true })).toBeVisible();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Clicks the last match, which is in the topmost sheet if one is open. */
export function clickButton(page: Page, name: string | RegExp) {
  return getButton(page, name).last().click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function pressPush(page: Page, path: string) {
  return page.evaluate((value) => window.preview.fakes.notifier.pressRemotePush(value), path);
}

/** Drags `row` to the left and keeps the pointer down. */
export async function dragLeft(row: Locator) {
  await row.hover();
  const { x, y, height } = (await row.boundingBox())!;
  const { mouse } = row.page();
  await mouse.move(x + 120, y + height / 2);
  await mouse.down();
  await mouse.move(x, y + height / 2, { steps: 12 });
}

export async function swipeLeft(row: Locator) {
  await dragLeft(row);
  await row.page().mouse.up();
}

/** Creates a trip that started ageDays ago and ended on time. */
export function createPastTrip(
  user: TestUser,
  contacts: { id: string }[],
  ageDays: number,
  overrides: Partial<CreateTripRequest> = {},
) {
  const startMinutes = -ageDays * MINUTES_PER_DAY;
  return user.startTrip(contacts, {
    started_at: getTimeFromNow(startMinutes),
    return_at: getTimeFromNow(startMinutes + 360),
    ended_at: getTimeFromNow(startMinutes + 350 - ((ageDays * 37) % 300)),
    ...overrides,
  });
}
