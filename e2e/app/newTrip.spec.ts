import { createEmailAddress } from '../support/api';
import { getButton, getVisibleText } from '../support/appScreens';
import { expect, test } from '../support/fixtures';
import { findLink } from '../support/inbox';
import {
  confirmBack,
  enterStartPoint,
  grantPermissions,
  startThroughPrimer,
} from '../support/tripScreens';

test('disables Start with a hint until a contact accepts', async ({ api, page, phone }) => {
  const traveller = await api.createUser();
  await phone.signIn(traveller);

  await getButton(page, 'New trip').click();

  await expect(getVisibleText(page, 'Add an accepted contact')).toBeVisible();
  await expect(getButton(page, 'Start')).toBeDisabled();
});

test('enables Start once a contact invited from New Trip accepts', async ({
  api,
  inbox,
  page,
  phone,
}) => {
  const traveller = await api.createUser();
  const contactEmail = createEmailAddress('Sam');
  await phone.signIn(traveller, '/trip/new');
  await enterStartPoint(page, '46.5033, -121.4798', 'Eagle Ridge trailhead');
  await getButton(page, /^Contacts/).click();
  await getButton(page, 'Invite someone').click();
  await page.getByLabel('Name', { exact: true }).fill('Sam');
  await page.getByLabel('Email', { exact: true }).fill(contactEmail);
  await getButton(page, 'Send invite').click();
  await getButton(page, 'Done').click();

  const { token } = findLink(await inbox.waitForEmail(contactEmail), 'invites');
  await api.http.post(`/invites/${token}/accept`);

  await expect(getButton(page, 'Start')).toBeEnabled();
});

test('starts with a banner and reports no position if location is denied', async ({
  api,
  inbox,
  page,
  phone,
}) => {
  const traveller = await api.createUser();
  const contact = await traveller.addAcceptedContact('Sam');
  await phone.signIn(traveller, '/trip/new');
  await page.evaluate(() => window.preview.fakes.location.setState({ promptAnswer: 'denied' }));
  await enterStartPoint(page, '46.5033, -121.4798', 'Eagle Ridge trailhead');

  await startThroughPrimer(page);

  await expect(getVisibleText(page, 'Alert is set')).toBeVisible();
  await expect(getVisibleText(page, 'Location is off for Bydusk')).toBeInViewport();
  await api.makeTripDue((await traveller.getLatestTrip())!.id);
  const notice = await inbox.waitForEmail(contact.contact_email, /overdue/);
  await page.goto(findLink(notice, 'status').url);
  await expect(getVisibleText(page, 'No position reported')).toBeVisible();
});

test('adds no recent point for a start 60 m from a saved one', async ({ api, page, phone }) => {
  const traveller = await api.createUser();
  const firstTrip = await traveller.startTrip([await traveller.addAcceptedContact('Sam')]);
  await traveller.endTrip(firstTrip.id);
  await phone.signIn(traveller, '/trip/new');

  await enterStartPoint(page, '46.50384, -121.4798', 'Upper car park');
  await startThroughPrimer(page);
  await confirmBack(page);
  await getButton(page, 'Done').click();

  expect((await traveller.getLatestTrip())!.start_point.lat).toBe(46.50384);
  expect((await traveller.http.get('/start-points')).data).toHaveLength(1);
  await getButton(page, 'Start a trip').click();
  await getButton(page, /^Upper car park/).click();
  const recentPoints = page.getByRole('radiogroup', { name: 'Recent start points' });
  await expect(recentPoints.getByRole('radio')).toHaveCount(1);
});

test('repeats the last trip with two taps from Home', async ({ api, page, phone }) => {
  const traveller = await api.createUser();
  const lastTrip = await traveller.startTrip([await traveller.addAcceptedContact('Sam')]);
  await traveller.endTrip(lastTrip.id);
  await phone.signIn(traveller);
  await grantPermissions(page);

  await getButton(page, /^Repeat Eagle Ridge loop/).click();
  await getButton(page, 'Start').click();

  await expect(getVisibleText(page, 'Alert is set')).toBeVisible();
  expect(await traveller.getLatestTrip()).toMatchObject({
    state: 'active',
    route_name: 'Eagle Ridge loop',
    start_point: lastTrip.start_point,
  });
});

test('fits on a 390×844 screen without scrolling', async ({ api, context, page, phone }) => {
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  const traveller = await api.createUser();
  const lastTrip = await traveller.startTrip([await traveller.addAcceptedContact('Sam')]);
  await traveller.endTrip(lastTrip.id);

  await phone.signIn(traveller, '/trip/new');

  await expect(getButton(page, /^Eagle Ridge trailhead/)).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, /^Photo and details/)).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Start')).toBeInViewport({ ratio: 1 });
});
