import { clickButton, getVisibleText, pressPush, waitForText } from '../support/appScreens';
import { expect, test } from '../web/scenarios';

test('"I reached them" in the app tells the owner and the other contact', async ({
  page,
  phone,
  inbox,
  scenarios,
}) => {
  const { traveller, viewer, otherContact } = await scenarios.startOverdueTrip();
  await phone.signIn({ email: viewer.contact_email }, '/watching');

  await clickButton(page, 'See what to do');
  await clickButton(page, 'I reached them');
  await page.getByLabel(/^Note/).fill('She is at her car.');
  await clickButton(page, 'Yes, end the alert');

  await expect(page.getByRole('heading', { name: 'Dad reached Maya' })).toBeVisible();
  for (const address of [traveller.email, otherContact.contact_email]) {
    expect((await inbox.waitForEmail(address, /reached/)).text).toContain('She is at her car.');
  }
});

test('undoing "reached" makes the trip overdue again', async ({ page, phone, scenarios }) => {
  const { traveller, viewer, link, recordOtherContactAction } = await scenarios.startOverdueTrip();
  await recordOtherContactAction('reached');
  await phone.signIn({ email: viewer.contact_email });
  await pressPush(page, `/watched-trips/${link.token}`);

  await clickButton(page, /^Undo/);
  await clickButton(page, 'Turn it back on');

  await waitForText(page, 'I reached them');
  expect(await traveller.getLatestTrip()).toMatchObject({ state: 'overdue' });
});

test('a new position appears on the open status screen', async ({ page, phone, scenarios }) => {
  const { viewer, link, uploadPosition } = await scenarios.startTrip();
  await phone.signIn({ email: viewer.contact_email });
  await pressPush(page, `/watched-trips/${link.token}`);
  await waitForText(page, 'Live');

  await uploadPosition();

  await expect(getVisibleText(page, '46.52300, -121.45120')).toBeVisible();
});

test('a removed contact’s open status screen becomes "Not available"', async ({
  page,
  phone,
  scenarios,
}) => {
  const { traveller, viewer, link } = await scenarios.startTrip();
  await phone.signIn({ email: viewer.contact_email });
  await pressPush(page, `/watched-trips/${link.token}`);
  await waitForText(page, 'Live');

  await traveller.http.delete(`/contacts/${viewer.id}`);

  await expect(getVisibleText(page, 'Not available')).toBeVisible();
});
