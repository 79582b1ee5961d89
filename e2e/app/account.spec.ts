import { clickButton, waitForText } from '../support/appScreens';
import { findTablesContaining } from '../support/server';
import { expect, test } from '../web/scenarios';

test('deleting the account returns to Sign-in and leaves no row on the server', async ({
  page,
  phone,
  scenarios,
  serverUrl,
}) => {
  const scenario = await scenarios.startTrip();
  const { traveller, trip, viewer } = scenario;
  await scenarios.uploadTrackAndPhoto(scenario);
  const userValues = [traveller.id, traveller.email, trip.id, viewer.id, viewer.contact_email];
  expect(findTablesContaining(serverUrl, userValues)).toEqual(
    expect.arrayContaining(['users', 'trips', 'positions', 'contact_links', 'deliveries']),
  );
  await phone.signIn(traveller, '/settings');

  await clickButton(page, 'Delete account and all data');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await clickButton(page, 'Delete account');

  await waitForText(page, 'Sign in with Apple');
  expect(findTablesContaining(serverUrl, userValues)).toEqual([]);
});
