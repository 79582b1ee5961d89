import { getTimeFromNow } from '../support/api';
import { getButton, getVisibleText } from '../support/appScreens';
import { expect, test } from '../support/fixtures';
import {
  confirmBack,
  dragSlider,
  enterStartPoint,
  grantPermissions,
  openActiveTrip,
  startThroughPrimer,
} from '../support/tripScreens';

const MINUTE_MS = 60_000;

function formatClockTime(instant: string | number) {
  return new Date(instant).toLocaleTimeString('en-US', {
    timeStyle: 'short',
    timeZone: 'America/Los_Angeles',
  });
}

test('alerts by push and email while the phone is in airplane mode', async ({
  api,
  inbox,
  page,
  phone,
}) => {
  const traveller = await api.createUser();
  const contact = await api.createUser('Sam');
  await contact.http.put('/account/device', { push_token: 'ab'.repeat(32) });
  await traveller.addAcceptedContact('Sam', contact.email);
  await phone.signIn(traveller, '/trip/new');
  await enterStartPoint(page, '46.5033, -121.4798', 'Eagle Ridge trailhead');
  await page.getByRole('radio', { name: '15 min' }).click();
  await startThroughPrimer(page);
  await expect(getVisibleText(page, 'Alert is set')).toBeVisible();
  const trip = (await traveller.getLatestTrip())!;

  await phone.setOnline(false);
  await api.makeTripDue(trip.id, 1);

  expect(Date.parse(trip.deadline_at) - Date.parse(trip.return_at)).toBe(15 * MINUTE_MS);
  await expect(
    getVisibleText(page, 'Will sync when signal returns; alerts still fire on schedule.'),
  ).toBeInViewport();
  await inbox.waitForEmail(contact.email, /overdue/);
  await expect
    .poll(() => api.getPushes(contact.id))
    .toContainEqual(expect.objectContaining({ title: expect.stringContaining('overdue') }));
});

test('moves the return time, the reminders and the alert on Extend +1 h', async ({
  api,
  inbox,
  page,
  phone,
}) => {
  const traveller = await api.createUser();
  const contact = await traveller.addAcceptedContact('Sam');
  const trip = await traveller.startTrip([contact], { grace_min: 0 });
  // The control trip's notice proves that the worker has passed the original deadline.
  const controlTraveller = await api.createUser('Jonas');
  const controlContact = await controlTraveller.addAcceptedContact('Priya');
  const controlTrip = await controlTraveller.startTrip([controlContact]);
  await phone.signIn(traveller);
  await openActiveTrip(page);
  await grantPermissions(page);
  await getButton(page, 'Extend').click();
  await getButton(page, /^\+1 h/).hover();
  await api.makeTripDue(trip.id, 15);
  await api.makeTripDue(controlTrip.id, 15);
  const returnAtMs = Date.parse((await traveller.getLatestTrip())!.return_at) + 60 * MINUTE_MS;

  await getButton(page, `+1 h to ${formatClockTime(returnAtMs)}`).click();

  await expect(getVisibleText(page, `Back by ${formatClockTime(returnAtMs)}`)).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(() =>
        window.preview.fakes.notifier.state.scheduled.map(({ trigger }) => trigger.timestampMs),
      ),
    )
    .toContain(returnAtMs - 15 * MINUTE_MS);
  await inbox.waitForEmail(controlContact.contact_email, /overdue/);
  expect(inbox.findEmails(contact.contact_email, /overdue/)).toEqual([]);
});

test('uploads positions recorded offline with their original times', async ({
  api,
  page,
  phone,
}) => {
  const traveller = await api.createUser();
  const trip = await traveller.startTrip([await traveller.addAcceptedContact('Sam')]);
  const recordedTimesMs = [-50, -40, -30].map((offset) => Date.parse(getTimeFromNow(offset)));
  await phone.signIn(traveller);
  await openActiveTrip(page);
  await getButton(page, 'Allow location').click();
  await page.waitForFunction(() => window.preview.fakes.location.state.mode);
  await phone.setOnline(false);
  await page.evaluate(async (timesMs) => {
    for (const [index, timestampMs] of timesMs.entries()) {
      const lat = 46.51 + index / 100;
      await window.preview.fakes.location.emitFix({ lat, lon: -121.47, timestampMs });
    }
  }, recordedTimesMs);
  await expect(getVisibleText(page, '3 waiting for signal')).toBeVisible();

  await phone.setOnline(true);

  const lastRecordedAtMs = recordedTimesMs.at(-1)!;
  await expect(getVisibleText(page, formatClockTime(lastRecordedAtMs))).toBeVisible();
  await expect(getVisibleText(page, /Position sent 3\d min ago/)).toBeVisible();
  const { last_position: lastPosition } = (await traveller.getLatestTrip())!;
  expect(Date.parse(lastPosition!.recorded_at)).toBe(lastRecordedAtMs);
  expect((await traveller.http.get(`/trips/${trip.id}/track`)).data.points).toHaveLength(3);
});

test('ends a trip with “I’m back” after the app is terminated and reopened offline', async ({
  api,
  page,
  phone,
}) => {
  const traveller = await api.createUser();
  await traveller.startTrip([await traveller.addAcceptedContact('Sam')]);
  await phone.signIn(traveller);
  await openActiveTrip(page);
  await expect(getVisibleText(page, 'Alert is set')).toBeVisible();
  await phone.setOnline(false);

  await page.goto('/');
  await expect(page).toHaveURL(/trip\/active/);
  await confirmBack(page);

  await expect(getVisibleText(page, '“I’m back” isn’t confirmed yet')).toBeInViewport();
  expect((await traveller.getLatestTrip())!.state).toBe('active');
  await phone.setOnline(true);
  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
  expect((await traveller.getLatestTrip())!.state).toBe('ended');
});

test('keeps the trip running after incomplete slides', async ({ api, page, phone }) => {
  const traveller = await api.createUser();
  await traveller.startTrip([await traveller.addAcceptedContact('Sam')]);
  await phone.signIn(traveller);
  await openActiveTrip(page);
  await getButton(page, 'I’m back').click();

  await dragSlider(page, 0.4);
  await dragSlider(page, 0.4);
  await getButton(page, 'Not yet').click();

  await expect(getVisibleText(page, 'Alert is set')).toBeVisible();
  expect((await traveller.getLatestTrip())!.state).toBe('active');
});
