import { createEmailAddress } from './support/api';
import { getButton, getVisibleText } from './support/appScreens';
import { expect, test } from './support/fixtures';
import { findLink } from './support/inbox';
import { confirmBack, enterStartPoint, startThroughPrimer } from './support/tripScreens';

test('a missed return time alerts the contact, who is then told of the return', async ({
  api,
  context,
  inbox,
  page,
  phone,
}) => {
  const traveller = await api.createUser('Maya');
  const contactAddress = createEmailAddress('Dad');
  const contactPage = await context.newPage();

  await test.step('the traveller signs in and invites a contact', async () => {
    await phone.signIn(traveller);
    await getButton(page, /^Add/).click();
    await page.getByLabel('Name', { exact: true }).fill('Dad');
    await page.getByLabel('Email', { exact: true }).fill(contactAddress);
    await getButton(page, 'Send invite').click();
  });

  await test.step('the contact accepts without an account', async () => {
    await contactPage.goto(findLink(await inbox.waitForEmail(contactAddress), 'invites').url);
    await getButton(contactPage, /^Accept/).click();
    await expect(getVisibleText(page, 'Accepted')).toBeVisible();
  });

  await test.step('the traveller starts a trip and closes the app', async () => {
    await getButton(page, 'New trip').click();
    await enterStartPoint(page, '46.5033, -121.4798', 'Eagle Ridge trailhead');
    await startThroughPrimer(page);
    await expect(getVisibleText(page, 'Alert is set')).toBeVisible();
    await page.goto('about:blank');
  });

  await test.step('the overdue email links to the status page', async () => {
    await api.makeTripDue((await traveller.getLatestTrip())!.id, 1);
    const overdueEmail = await inbox.waitForEmail(contactAddress, /Maya is overdue/);
    await contactPage.goto(findLink(overdueEmail, 'status').url);
    await expect(contactPage.getByRole('heading', { level: 1 })).toContainText(
      'past their return time',
    );
  });

  await test.step('"I’m back" reaches the contact', async () => {
    await page.goto('/');
    await expect(page).toHaveURL(/trip\/active/);
    await confirmBack(page);
    await inbox.waitForEmail(contactAddress, /Maya is back/);
    await expect(contactPage.getByRole('heading', { level: 1 })).toContainText('Maya is back');
    expect(inbox.findEmails(contactAddress, /Maya is overdue/)).toHaveLength(1);
  });
});
