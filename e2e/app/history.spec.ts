import { clickButton, createPastTrip, getVisibleText, swipeLeft } from '../support/appScreens';
import { expect, test } from '../web/scenarios';

test('deleting one of three trips leaves two and ends its status link', async ({
  page,
  phone,
  scenarios,
}) => {
  const { traveller, viewer, trip, link } = await scenarios.startTrip({ route_name: 'Route 0' });
  await traveller.endTrip(trip.id);
  await createPastTrip(traveller, [viewer], 1, { route_name: 'Route 1' });
  await createPastTrip(traveller, [viewer], 2, { route_name: 'Route 2' });
  await expect(await page.request.get(link.url)).toBeOK();
  await phone.signIn(traveller, '/history');

  await swipeLeft(getVisibleText(page, /^Route 0$/));
  await clickButton(page, 'Delete trip');

  await expect(page.getByRole('button', { name: /^Route/ })).toHaveText([/^Route 1/, /^Route 2/]);
  await page.goto(link.url);
  await expect(page.getByRole('heading', { name: 'Not available' })).toBeVisible();
});

test('scrolling loads older trips', async ({ page, phone, api }) => {
  const user = await api.createUser();
  const contact = await user.addAcceptedContact('Sam');
  for (let ageDays = 1; ageDays <= 35; ageDays += 1) {
    await createPastTrip(user, [contact], ageDays, { route_name: `Route ${ageDays}` });
  }
  await phone.signIn(user, '/history');
  await getVisibleText(page, /^Route 1$/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await getVisibleText(page, /^Route 35$/).isVisible()).toBe(true);
  }).toPass();
});
