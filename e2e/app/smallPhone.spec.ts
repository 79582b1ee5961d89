import { getTimeFromNow } from '../support/api';
import { getButton, getVisibleText } from '../support/appScreens';
import { expect, test } from '../support/fixtures';
import { enterStartPoint, openActiveTrip, startThroughPrimer } from '../support/tripScreens';

test.use({ viewport: { width: 320, height: 568 } });

test('keeps Home’s “I’m back” in the viewport while warnings show', async ({
  api,
  page,
  phone,
}) => {
  const traveller = await api.createUser();
  const trip = await traveller.startTrip([await traveller.addAcceptedContact('Sam')]);
  await phone.signIn(traveller);
  await openActiveTrip(page);
  await api.makeTripDue(trip.id);
  await expect(getVisibleText(page, 'You’re overdue')).toBeVisible();
  await phone.setOnline(false);

  await getButton(page, 'Back').click();

  await expect(page.getByRole('tablist')).toBeVisible();
  await expect(getButton(page, 'I’m back')).toBeInViewport({ ratio: 1 });
});

test('keeps Home’s “Yes, I’m back” in the viewport', async ({ api, page, phone }) => {
  const traveller = await api.createUser();
  await traveller.addAcceptedContact('Sam');
  await phone.signIn(traveller, '/trip/new');
  await enterStartPoint(page, '46.5033, -121.4798', 'Eagle Ridge trailhead');
  await phone.setOnline(false);
  await startThroughPrimer(page);
  await page.clock.setSystemTime(getTimeFromNow(180));
  await page.reload();

  await getButton(page, 'Back').click();

  await expect(page.getByRole('tablist')).toBeVisible();
  await expect(getButton(page, 'Yes, I’m back')).toBeInViewport({ ratio: 1 });
});
