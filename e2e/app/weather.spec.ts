import { createPastTrip, getVisibleText, waitForText } from '../support/appScreens';
import { expect, test } from '../support/fixtures';

const TWO_HOURS_MS = 7_200_000;

test('the cached brief shows with its date while the weather service is unreachable', async ({
  page,
  phone,
  api,
  serverUrl,
}) => {
  const user = await api.createUser();
  const { start_point } = await createPastTrip(user, [await user.addAcceptedContact('Sam')], 1);
  const { data: brief } = await user.http.get('/weather', { params: start_point });
  await phone.signIn(user);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(brief.note);

  await page.route(`${serverUrl}/weather*`, (route) => route.fulfill({ status: 503 }));
  await page.clock.setSystemTime(Date.now() + TWO_HOURS_MS);
  await page.reload();

  const expectedDate = new Date(brief.date).toLocaleDateString('en-US', {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });
  await waitForText(page, new RegExp(`^Forecast for ${expectedDate}, saved 2 h`));
  await expect(getVisibleText(page, brief.note)).toBeVisible();
});
