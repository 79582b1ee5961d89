import type { Page, WebSocketRoute } from '@playwright/test';

import { getTimeFromNow } from '../support/api';
import { expect, openLivePage, test } from './scenarios';

/** Relays the page's WebSockets to the server, until `disconnect` and again after `restore`. */
async function relayWebSockets(page: Page) {
  const routes: WebSocketRoute[] = [];
  let isConnected = true;
  await page.routeWebSocket(/\/live$/, async (route) => {
    if (!isConnected) return route.close();
    routes.push(route);
    route.connectToServer();
  });
  return {
    async disconnect() {
      isConnected = false;
      await Promise.all(routes.map((route) => route.close()));
    },
    restore() {
      isConnected = true;
    },
  };
}

test('shows a new position without a reload', async ({ page, scenarios }) => {
  const { link, uploadPosition } = await scenarios.startOverdueTrip();
  await openLivePage(page, link.url);

  await uploadPosition();

  await expect(page.getByText('Within 8 m · 3.1 km north-east of the start point')).toBeVisible();
});

test('offers the actions when an open trip becomes overdue', async ({ page, scenarios, api }) => {
  const { link, trip } = await scenarios.startTrip();
  await openLivePage(page, link.url);

  await api.makeTripDue(trip.id);
  await page.getByRole('link', { name: 'I reached them' }).click();

  await expect(page.getByRole('button', { name: 'Yes, end the alert' })).toBeEnabled();
});

test('removes the position and the photo when the traveller is back', async ({
  page,
  scenarios,
}) => {
  const scenario = await scenarios.startOverdueTrip();
  await scenarios.uploadTrackAndPhoto(scenario);
  await openLivePage(page, scenario.link.url);

  await scenario.traveller.endTrip(scenario.trip.id);

  await expect(page).toHaveTitle('Maya is back · Bydusk');
  expect(await page.content()).not.toMatch(/46\.52300|<img|Subaru/);
});

test('an update keeps the note being typed and its focus', async ({ page, scenarios }) => {
  const { link, recordOtherContactAction } = await scenarios.startOverdueTrip();
  await openLivePage(page, link.url);
  await page.getByRole('link', { name: 'I reached them' }).click();
  await page.getByRole('textbox').pressSequentially('She is at ');

  await recordOtherContactAction('help-called');
  await expect(page.locator('header')).toContainText('Sam called for help');
  await page.keyboard.type('the car');

  await expect(page.getByRole('textbox')).toHaveValue('She is at the car');
});

test('an open confirmation shows that the traveller is back', async ({ page, scenarios }) => {
  const { link, traveller, trip } = await scenarios.startOverdueTrip();
  await openLivePage(page, link.url);
  await page.getByRole('link', { name: 'I called for help' }).click();
  await page.getByRole('textbox').fill('Case 4471');

  await traveller.endTrip(trip.id);

  await expect(page.getByRole('dialog')).toContainText('Maya is back.');
  await expect(page.getByRole('button', { name: 'Yes, tell the others' })).toBeDisabled();
  await expect(page.getByRole('textbox')).toHaveValue('Case 4471');
});

test('shows a lost connection, then the change that it missed', async ({ page, scenarios }) => {
  const { link, traveller, trip } = await scenarios.startOverdueTrip();
  const relay = await relayWebSockets(page);
  await openLivePage(page, link.url);

  await relay.disconnect();
  await expect(page.getByText('Connection lost')).toBeVisible();
  await traveller.endTrip(trip.id);
  relay.restore();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Maya is back');
  await expect(page.getByText('Connection lost')).toBeHidden();
});

test('treats a silent connection as lost', async ({ page, scenarios }) => {
  await page.clock.install();
  await openLivePage(page, (await scenarios.startTrip()).link.url);

  await page.clock.pauseAt(getTimeFromNow(1));
  await page.clock.fastForward('01:15');

  await expect(page.getByText('Connection lost')).toBeVisible();
});

test('ages keep counting without a connection, on a wrong device clock', async ({
  page,
  scenarios,
}) => {
  const { link, uploadPosition } = await scenarios.startOverdueTrip({
    return_at: getTimeFromNow(-70),
  });
  await uploadPosition({ recorded_at: getTimeFromNow(-130) });
  await (await relayWebSockets(page)).disconnect();
  await page.clock.install({ time: '2020-01-01T00:00:00Z' });
  await page.goto(link.url);

  await page.clock.fastForward('24:00:00');

  await expect(page.getByRole('heading', { level: 1 })).toContainText('Maya is 1 day 1 hour past');
  await expect(page.getByText('1 day 2 hours old')).toBeVisible();
  await expect(page.getByText('(1 day 2 hours ago)')).toBeVisible();
});

test('a removed contact loses the open page; the others get the position', async ({
  page,
  context,
  scenarios,
}) => {
  const { link, otherLink, traveller, viewer, uploadPosition } = await scenarios.startOverdueTrip();
  const frames: string[] = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => frames.push(String(payload))),
  );
  const otherPage = await context.newPage();
  await openLivePage(page, link.url);
  await openLivePage(otherPage, otherLink.url);

  await traveller.http.delete(`/contacts/${viewer.id}`);
  await uploadPosition();

  await expect(otherPage.getByText('46.52300, -121.45120').first()).toBeVisible();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Not available');
  expect(frames.join()).toContain('No position reported');
  expect(frames.join()).not.toContain('46.52300');
});
