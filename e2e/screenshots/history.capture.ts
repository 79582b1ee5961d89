import { getTimeFromNow } from '../support/api';
import { clickButton, createPastTrip, openTab, waitForText } from '../support/appScreens';
import { describeVariants } from '../support/screenshots';
import { test } from '../web/scenarios';
import { captureLongScreen } from './scrolling';

const ROUTE_NAMES = ['Snow Lake', 'River run', 'Goat Rocks traverse', null, 'Cedar Flats'];

describeVariants((variant) => {
  const { captureScreen, getText } = variant;

  test('empty history', async ({ page, phone, api }) => {
    await phone.signIn(await api.createUser(), '/history');
    await waitForText(page, 'No trips yet.');
    await captureScreen(page, 'history-empty');
  });

  test('history and trip details', async ({ page, phone, scenarios }) => {
    const scenario = await scenarios.startOverdueTrip({
      route_name: getText('Eagle Ridge loop'),
      route_description: getText('Up the east ridge, down by Snow Lake.', 500),
    });
    const { traveller, trip, viewer } = scenario;
    await scenarios.uploadTrackAndPhoto(scenario);
    await scenario.recordOtherContactAction('help-called', getText('Spoke to the sheriff.', 500));
    await traveller.endTrip(trip.id);
    const cancelledTrip = await traveller.startTrip([viewer], { route_name: 'Dawn fishing' });
    await traveller.sendCommand(`/trips/${cancelledTrip.id}/cancel`, {
      ended_at: getTimeFromNow(0),
    });
    for (const [index, routeName] of ROUTE_NAMES.entries()) {
      await createPastTrip(traveller, [viewer], 2 + index * 6, { route_name: routeName });
    }

    await phone.signIn(traveller);
    await openTab(page, 'History');
    await waitForText(page, 'Snow Lake');
    await captureScreen(page, 'history');

    await clickButton(page, /help was called/);
    await waitForText(page, 'What happened');
    await captureLongScreen(variant, page, 'trip-details');
    await clickButton(page, 'Delete');
    await captureScreen(page, 'trip-details-delete');
    await clickButton(page, 'Cancel');

    await phone.setOnline(false);
    await captureScreen(page, 'trip-details-offline');
    await clickButton(page, 'Back');
    await captureScreen(page, 'history-offline');
  });
});
