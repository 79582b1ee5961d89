import { clickButton, createPastTrip, openTab, waitForText } from '../support/appScreens';
import { test } from '../support/fixtures';
import { describeVariants } from '../support/screenshots';
import { captureLongScreen } from './scrolling';

describeVariants((variant) => {
  const { captureScreen, getText } = variant;

  test('home and watching', async ({ page, phone, api }) => {
    const user = await api.createUser(getText('Maya'));
    const contacts = [await user.addAcceptedContact('Sam'), await user.addAcceptedContact('Dad')];
    const start_point = { label: getText('Eagle Ridge trailhead'), lat: 46.5, lon: -121.48 };
    await createPastTrip(user, contacts, 3, { start_point });

    async function startWatchedTrip(name: string) {
      const traveller = await api.createUser(getText(name));
      const contact = await traveller.addAcceptedContact('Maya', user.email);
      return { traveller, trip: await traveller.startTrip([contact]) };
    }
    await startWatchedTrip('Jonas');
    const priya = await startWatchedTrip('Priya');
    await priya.traveller.endTrip(priya.trip.id);

    await phone.signIn(user);
    await waitForText(page, 'Tomorrow');
    await waitForText(page, 'Out now');
    await captureLongScreen(variant, page, 'home');
    await phone.setOnline(false);
    await captureLongScreen(variant, page, 'home-offline');
    await openTab(page, 'Watching');
    await captureScreen(page, 'watching-offline');
    await phone.setOnline(true);

    await clickButton(page, 'Turn on notifications');
    const noor = await startWatchedTrip('Noor');
    const leo = await startWatchedTrip('Leo');
    await (await api.createUser(getText('Ines'))).addAcceptedContact('Maya', user.email);
    await (await api.createUser(getText('Theo'))).inviteContact('Maya', user.email);
    await api.makeTripDue(leo.trip.id, 900);
    await api.makeTripDue(noor.trip.id);
    await waitForText(page, 'See what to do');
    await waitForText(page, 'Decline');
    await captureLongScreen(variant, page, 'watching');
    await openTab(page, 'Home');
    await captureScreen(page, 'home-watched-overdue');
  });

  test('home without a forecast', async ({ page, phone, api, serverUrl }) => {
    const user = await api.createUser(getText('Maya'));
    await phone.signIn(user, '/watching');
    await waitForText(page, 'No one to watch yet');
    await captureScreen(page, 'watching-empty');
    await openTab(page, 'Home');
    await waitForText(page, 'Tomorrow’s weather');
    await captureScreen(page, 'home-no-start-point');

    await page.route(`${serverUrl}/weather*`, (route) => route.fulfill({ status: 503 }));
    await createPastTrip(user, [await user.addAcceptedContact('Sam')], 3);
    await page.evaluate(() => window.preview.services.queryClient.invalidateQueries());
    await waitForText(page, 'Weather unavailable');
    await captureScreen(page, 'home-weather-unavailable');

    await clickButton(page, 'Settings');
    await page.getByRole('switch', { name: 'Weather' }).click();
    await clickButton(page, 'Back');
    await waitForText(page, 'Weather is off');
    await captureScreen(page, 'home-weather-off');
  });
});
