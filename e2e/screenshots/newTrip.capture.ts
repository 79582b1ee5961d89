import { getButton, getVisibleText } from '../support/appScreens';
import { expect, test } from '../support/fixtures';
import { describeVariants } from '../support/screenshots';

describeVariants(({ getText, captureScreen }) => {
  test('first trip', async ({ api, page, phone }) => {
    const traveller = await api.createUser();
    await traveller.inviteContact(getText('Sam'));
    await phone.signIn(traveller, '/trip/new');
    await expect(getVisibleText(page, 'Add an accepted contact')).toBeVisible();
    await captureScreen(page, 'new-trip-first');

    await getButton(page, /^Contacts/).click();
    await captureScreen(page, 'new-trip-first-contacts');
    await getButton(page, 'Done').click();

    await getButton(page, /^Start point/).click();
    await page.getByTestId('map').click();
    await captureScreen(page, 'new-trip-first-start-point');
    await phone.setOnline(false);
    await page.getByLabel('Coordinates').fill('Eagle Ridge');
    await getButton(page, 'Done').click();
    await captureScreen(page, 'new-trip-start-point-offline');
  });

  test('repeated trip', async ({ api, page, phone }) => {
    const traveller = await api.createUser();
    const contacts = [
      await traveller.addAcceptedContact(getText('Sam')),
      await traveller.addAcceptedContact(getText('Dad')),
    ];
    await traveller.addAcceptedContact(getText('Priya'));
    for (const [index, label] of ['Mill Creek', 'Snow Lake', 'Eagle Ridge trailhead'].entries()) {
      const trip = await traveller.startTrip(contacts, {
        start_point: { label: getText(label), lat: 46.3033 + index / 10, lon: -121.4798 },
        route_name: getText('Eagle Ridge loop'),
        vehicle_description: getText('Green Subaru Outback, BKR 4821', 500),
      });
      await traveller.endTrip(trip.id);
    }
    await phone.signIn(traveller);
    await expect(getButton(page, /^Repeat/)).toBeVisible();
    await captureScreen(page, 'home-trip-none');
    await getButton(page, /^Repeat/).click();
    await captureScreen(page, 'new-trip');

    await getButton(page, /^Eagle Ridge trailhead/).click();
    await captureScreen(page, 'new-trip-start-point');
    await getButton(page, 'Done').click();

    await page.getByRole('radio', { name: 'Pick a return time' }).click();
    await captureScreen(page, 'new-trip-return-time');
    await getButton(page, 'Set return time').click();
    await page.getByRole('radio', { name: 'None' }).click();

    await getButton(page, /^Sam/).click();
    await captureScreen(page, 'new-trip-contacts');
    await getButton(page, 'Done').click();

    await getButton(page, /^Photo and details/).click();
    await getButton(page, 'Take a photo').click();
    await page.getByLabel('Clothing and gear').fill(getText('Red jacket, blue pack', 500));
    await captureScreen(page, 'new-trip-details');
    await getButton(page, 'Done').click();

    await phone.setOnline(false);
    await captureScreen(page, 'new-trip-offline');
    await phone.setOnline(true);
    await getButton(page, 'Close').click();
    await captureScreen(page, 'new-trip-discard');
    await getButton(page, 'Keep editing').click();

    await getButton(page, 'Start').click();
    await captureScreen(page, 'new-trip-permission-primer');
    await page.evaluate(() => {
      window.preview.fakes.location.setState({ promptAnswer: 'denied' });
      window.preview.fakes.notifier.setState({ promptAnswer: 'denied' });
    });
    await getButton(page, 'Continue').click();
    await expect(getVisibleText(page, 'Alert is set')).toBeVisible();
    await captureScreen(page, 'trip-permissions-denied');
  });
});
