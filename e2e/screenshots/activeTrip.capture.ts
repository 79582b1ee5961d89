import type { Page } from '@playwright/test';

import { getTimeFromNow, type Api } from '../support/api';
import { getButton, getVisibleText } from '../support/appScreens';
import { expect, test } from '../support/fixtures';
import { findLink } from '../support/inbox';
import { describeVariants } from '../support/screenshots';
import {
  dragSlider,
  enterStartPoint,
  grantPermissions,
  openActiveTrip,
  startThroughPrimer,
} from '../support/tripScreens';

/** Opens Active Trip and records a curved track that ends three minutes ago. */
async function openTripWithTrack(page: Page) {
  await openActiveTrip(page);
  await grantPermissions(page);
  await page.waitForFunction(() => window.preview.fakes.location.state.mode);
  await page.evaluate(async () => {
    for (let index = 0; index <= 30; index += 1) {
      await window.preview.fakes.location.emitFix({
        lat: 46.5033 + 0.0003 * index + 0.0015 * Math.sin(index / 3.5),
        lon: -121.4798 + 0.001 * index,
        timestampMs: Date.now() + (6 * index - 183) * 60_000,
      });
    }
  });
}

describeVariants(({ getText, captureScreen }) => {
  async function createRunningTrip(api: Api) {
    const traveller = await api.createUser();
    const sam = await traveller.addAcceptedContact(getText('Sam'));
    const dad = await traveller.addAcceptedContact(getText('Dad'));
    await traveller.addAcceptedContact(getText('Priya'));
    const trip = await traveller.startTrip([sam, dad], { route_name: getText('Eagle Ridge loop') });
    return { traveller, sam, dad, trip };
  }

  /** Captures Active Trip once it shows expectedText, then Home in the same phase. */
  async function capturePhase(page: Page, phaseName: string, expectedText: string | RegExp) {
    await expect(getVisibleText(page, expectedText)).toBeVisible();
    await expect(page.getByRole('alert')).toBeHidden();
    await captureScreen(page, `trip-${phaseName}`);
    await getButton(page, 'Back').click();
    await captureScreen(page, `home-trip-${phaseName}`);
    await getButton(page, /^Eagle Ridge/).click();
  }

  test('trip that ends in time', async ({ api, page, phone }) => {
    const { traveller, trip } = await createRunningTrip(api);
    await phone.signIn(traveller);
    await openTripWithTrack(page);
    await capturePhase(page, 'running', 'Alert is set');

    await getButton(page, 'Expand the map').click();
    await captureScreen(page, 'trip-map');
    await getButton(page, 'Show trip details').click();
    await getButton(page, 'Extend').click();
    await captureScreen(page, 'trip-extend');
    await getButton(page, 'Pick a custom time').click();
    await captureScreen(page, 'trip-extend-custom');
    await page.keyboard.press('Escape');
    await getButton(page, 'Check in').click();
    await captureScreen(page, 'trip-checked-in');

    await api.makeTripDue(trip.id, 42 * 60);
    await capturePhase(page, 'nearly-due', /^12$/);
    await api.makeTripDue(trip.id, 18 * 60);
    await capturePhase(page, 'grace', 'Until the alert is due');
    await phone.setOnline(false);
    await capturePhase(page, 'offline', 'Will sync when signal returns');
    await getButton(page, '+30 min').click();
    await capturePhase(page, 'extend-unsent', 'Your extra time isn’t confirmed yet');

    await getButton(page, 'I’m back').click();
    await captureScreen(page, 'trip-confirm-back');
    await dragSlider(page, 1);
    await capturePhase(page, 'back-unsent', '“I’m back” isn’t confirmed yet');
    await phone.setOnline(true);
    await expect(getVisibleText(page, 'Welcome back')).toBeVisible();
    await captureScreen(page, 'trip-ended');
  });

  test('overdue trip', async ({ api, inbox, page, phone }) => {
    const { traveller, sam, trip } = await createRunningTrip(api);
    await phone.signIn(traveller);
    await openTripWithTrack(page);
    await api.makeTripDue(trip.id);
    await capturePhase(page, 'overdue', /We alerted .* and (Dad|Sam)/);
    await getButton(page, /By email/).click();
    await captureScreen(page, 'trip-contacts');
    await getButton(page, 'Done').click();

    const { token } = findLink(await inbox.waitForEmail(sam.contact_email, /overdue/), 'status');
    const note = getText('The sheriff is sending someone.', 500);
    await api.http.post(`/status/${token}/help-called`, { note });
    await capturePhase(page, 'help-called', 'Help called');
    await getButton(page, 'Back').click();
    await api.http.post(`/status/${token}/reached`, { note: getText('She is at the car.', 500) });
    await expect(getButton(page, 'Start a trip')).toBeVisible();
    await captureScreen(page, 'home-trip-reached');
    await page.reload();
    await expect(getButton(page, 'Start a new trip')).toBeVisible();
    await captureScreen(page, 'trip-reached');
  });

  test('trip without contacts', async ({ api, page, phone }) => {
    const { traveller, sam, dad } = await createRunningTrip(api);
    await api.http.post(`/invites/${sam.invite.token}/opt-out`);
    await api.http.post(`/invites/${dad.invite.token}/opt-out`);
    await phone.signIn(traveller);
    await openTripWithTrack(page);
    await capturePhase(page, 'no-contacts', 'No one will be alerted');

    await getButton(page, /^I didn’t go/).scrollIntoViewIfNeeded();
    await captureScreen(page, 'trip-scrolled');
    await getButton(page, /^I didn’t go/).click();
    await captureScreen(page, 'trip-confirm-cancel');
    await getButton(page, 'Cancel trip').click();
    await expect(getVisibleText(page, 'Trip cancelled')).toBeVisible();
    await captureScreen(page, 'trip-cancelled');
  });

  test('trip on a phone with an incorrect clock', async ({ api, page, phone }) => {
    const { traveller } = await createRunningTrip(api);
    await page.clock.setSystemTime(getTimeFromNow(-20));
    await phone.signIn(traveller);
    await openActiveTrip(page);
    await capturePhase(page, 'wrong-clock', 'Your phone’s clock is 20 min slow');
  });

  test('trip started without signal', async ({ api, page, phone }) => {
    const traveller = await api.createUser();
    const contact = await traveller.addAcceptedContact(getText('Sam'));
    await phone.signIn(traveller, '/trip/new');
    await enterStartPoint(page, '46.5033, -121.4798', getText('Eagle Ridge trailhead'));
    await phone.setOnline(false);
    await startThroughPrimer(page);
    await capturePhase(page, 'start-unsent', 'Your alert isn’t confirmed yet');

    await page.clock.setSystemTime(getTimeFromNow(180));
    await page.reload();
    await capturePhase(page, 'are-you-back', 'Are you back?');

    await api.http.post(`/invites/${contact.invite.token}/opt-out`);
    await phone.setOnline(true);
    await getButton(page, 'Alert them').click();
    await expect(getVisibleText(page, 'Your trip didn’t start')).toBeVisible();
    await captureScreen(page, 'home-trip-rejected');
  });
});
