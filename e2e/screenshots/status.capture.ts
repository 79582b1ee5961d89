import { clickButton, pressPush, waitForText } from '../support/appScreens';
import { describeVariants } from '../support/screenshots';
import { test } from '../web/scenarios';
import { captureLongScreen } from './scrolling';

describeVariants((variant) => {
  const { captureScreen, getText } = variant;
  const tripOptions = { travellerName: getText('Maya'), route_name: getText('Eagle Ridge loop') };

  test('status of an overdue trip', async ({ page, phone, scenarios }) => {
    const scenario = await scenarios.startOverdueTrip(tripOptions);
    const { traveller, trip, viewer, link } = scenario;
    await scenarios.uploadTrackAndPhoto(scenario);
    await phone.signIn({ email: viewer.contact_email });
    await pressPush(page, `/watched-trips/${link.token}`);
    await waitForText(page, 'Live');
    await captureLongScreen(variant, page, 'status-overdue');

    await clickButton(page, 'I called for help');
    await page.getByLabel(/^Note/).fill(getText('County sheriff, reference 4471.', 500));
    await captureScreen(page, 'status-confirm-help');
    await clickButton(page, 'Yes, I called');
    await clickButton(page, 'I reached them');
    await captureScreen(page, 'status-confirm-reached');
    await clickButton(page, 'Yes, end the alert');
    await waitForText(page, /^Undo/);
    await captureScreen(page, 'status-reached');
    await clickButton(page, /^Undo/);
    await captureScreen(page, 'status-confirm-reopen');
    await clickButton(page, 'Turn it back on');

    await scenario.uploadPosition({ lat: 46.55, accuracy_m: 2200 });
    await page.getByRole('heading', { name: 'Last precise position' }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'status-imprecise-position');
    await clickButton(page, 'Expand map');
    await captureScreen(page, 'status-map');
    await clickButton(page, 'Close map');

    await traveller.endTrip(trip.id);
    await waitForText(page, /^They ended this trip/);
    await captureScreen(page, 'status-back');
    await traveller.http.delete(`/trips/${trip.id}`);
    await waitForText(page, 'Not available');
    await captureScreen(page, 'status-not-available');
  });

  test('status of an active trip', async ({ page, phone, api, scenarios }) => {
    const { viewer, link, trip } = await scenarios.startTrip(tripOptions);
    await page.clock.install();
    await phone.signIn({ email: viewer.contact_email });
    await pressPush(page, `/watched-trips/${link.token}`);
    await waitForText(page, 'Live');
    await captureScreen(page, 'status-active');
    await api.makeTripDue(trip.id, 900);
    await waitForText(page, /within the grace period/);
    await captureScreen(page, 'status-grace');
    await phone.setOnline(false);
    await page.clock.fastForward('20:00');
    await waitForText(page, /may be overdue$/);
    await captureScreen(page, 'status-offline-past-deadline');
  });

  test('invite', async ({ page, phone, api, serverUrl }) => {
    const traveller = await api.createUser(getText('Maya'));
    const { invite } = await traveller.inviteContact('Dad');
    await phone.signIn(await api.createUser('Dad'), `/invites/${invite.token}`);
    await waitForText(page, 'Decline');
    await captureLongScreen(variant, page, 'invite-pending');
    await clickButton(page, 'Decline');
    await waitForText(page, 'You declined this invite');
    await captureScreen(page, 'invite-declined');
    await clickButton(page, 'Accept after all');
    await waitForText(page, 'Go to Watching');
    await captureLongScreen(variant, page, 'invite-accepted');
    await clickButton(page, 'Stop being a contact');
    await captureScreen(page, 'invite-confirm-opt-out');
    await clickButton(page, 'Yes, stop alerting me');
    await waitForText(page, 'You’ve opted out');
    await captureScreen(page, 'invite-opted-out');

    const unlinkedContact = await traveller.addAcceptedContact('Sam');
    await pressPush(page, `/invites/${unlinkedContact.invite.token}`);
    await waitForText(page, 'Watch in this app');
    await captureScreen(page, 'invite-unlinked');

    const json = { ...(await api.http.get(`/invites/${invite.token}`)).data, state: 'expired' };
    await page.route(`${serverUrl}/invites/expired`, (route) => route.fulfill({ json }));
    await pressPush(page, '/invites/expired');
    await waitForText(page, 'This invite has expired');
    await captureScreen(page, 'invite-expired');
    await pressPush(page, '/invites/unknown');
    await waitForText(page, 'Not available');
    await captureScreen(page, 'invite-not-available');
  });
});
