import { clickButton, openTab, waitForText } from '../support/appScreens';
import { test } from '../support/fixtures';
import { describeVariants } from '../support/screenshots';
import { captureLongScreen } from './scrolling';

describeVariants((variant) => {
  const { captureScreen, getText } = variant;

  test('sign-in', async ({ page, phone, api, serverUrl }) => {
    await page.goto('/');
    await waitForText(page, 'Sign in with Apple');
    await captureScreen(page, 'sign-in');

    await page.evaluate(
      () => (window.preview.services.adapters.identityProvider.provider = 'google'),
    );
    await page.route(`${serverUrl}/dev/logins`, (route) => route.abort(), { times: 1 });
    await clickButton(page, /^Sign in with/);
    await waitForText(page, 'Sign-in failed, try again');
    await captureScreen(page, 'sign-in-google-error');

    await phone.signIn(await api.createUser());
    await page.evaluate(() => window.preview.services.session.expireSession());
    await waitForText(page, 'You’ve been signed out');
    await captureScreen(page, 'sign-in-expired');
  });

  test('settings', async ({ page, phone, api }) => {
    const user = await api.createUser(getText('Maya'));
    await phone.signIn(user);
    await openTab(page, 'Home');
    await clickButton(page, 'Settings');
    await captureLongScreen(variant, page, 'settings');

    await clickButton(page, /Edit/);
    await captureScreen(page, 'settings-name');
    await clickButton(page, 'Cancel');
    await clickButton(page, /^How it works/);
    await captureLongScreen(variant, page, 'settings-how-it-works');
    await clickButton(page, 'Got it');

    await user.startTrip([await user.addAcceptedContact('Sam')]);
    await clickButton(page, 'Sign out');
    await waitForText(page, 'Sign out anyway');
    await captureScreen(page, 'settings-sign-out');
    await clickButton(page, 'Cancel');
    await clickButton(page, 'Delete account and all data');
    await captureScreen(page, 'settings-delete-account');
    await clickButton(page, 'Cancel');

    await page.evaluate(() => {
      window.preview.fakes.location.setState({ promptAnswer: 'denied' });
      window.preview.fakes.notifier.setState({ promptAnswer: 'denied' });
    });
    await clickButton(page, /^Location/);
    await clickButton(page, /^Notifications/);
    await captureScreen(page, 'settings-permissions-denied');

    await phone.setOnline(false);
    await page.getByText('No signal').last().scrollIntoViewIfNeeded();
    await page.getByRole('radio', { name: '2 h' }).click();
    await captureScreen(page, 'settings-offline');
  });
});
