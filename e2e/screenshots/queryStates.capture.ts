import { pressPush, waitForText } from '../support/appScreens';
import { expect, test } from '../support/fixtures';
import { describeVariants } from '../support/screenshots';

const PATHS_BY_SCREEN = {
  home: '/',
  contacts: '/contacts',
  watching: '/watching',
  history: '/history',
  'trip-details': '/past-trips/id',
  status: '/watched-trips/token',
  invite: '/invites/token',
};

describeVariants(({ captureScreen }) => {
  test('loading and error states', async ({ page, phone, api, serverUrl }) => {
    const isQueryUrl = (url: URL) =>
      url.origin === serverUrl && !/^\/(dev|auth)\//.test(url.pathname);
    await page.route(isQueryUrl, (route) => route.fulfill({ status: 503 }));
    await phone.signIn(await api.createUser());

    for (const [screenName, path] of Object.entries(PATHS_BY_SCREEN)) {
      await pressPush(page, path);
      await expect(page.getByRole('button', { name: 'Retry' }).last()).toBeVisible();
      await captureScreen(page, `${screenName}-error`);
    }

    // A handler that neither fulfills nor continues leaves the request pending.
    await page.route(isQueryUrl, () => {});
    await page.goto('/');
    await waitForText(page, 'Start a trip');
    for (const [screenName, path] of Object.entries(PATHS_BY_SCREEN)) {
      await pressPush(page, path);
      await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
      await captureScreen(page, `${screenName}-loading`);
    }
  });
});
