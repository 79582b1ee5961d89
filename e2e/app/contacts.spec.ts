import { createEmailAddress } from '../support/api';
import { clickButton, getVisibleText, swipeLeft, waitForText } from '../support/appScreens';
import { expect, test } from '../support/fixtures';
import { findLink } from '../support/inbox';

test('the owner sees "Accepted" without a refresh when the emailed invite is accepted', async ({
  page,
  phone,
  api,
  inbox,
  context,
}) => {
  const address = createEmailAddress('Sam');
  await phone.signIn(await api.createUser());
  await clickButton(page, 'Add a contact');
  await page.getByRole('textbox', { name: 'Name' }).fill('Sam');
  await page.getByRole('textbox', { name: 'Email' }).fill(` ${address.toUpperCase()} `);
  await clickButton(page, 'Send invite');
  await waitForText(page, 'Invited');

  const invitePage = await context.newPage();
  await invitePage.goto(findLink(await inbox.waitForEmail(address), 'invites').url);
  await clickButton(invitePage, 'Accept');

  await expect(getVisibleText(page, /^Accepted$/)).toBeVisible({ timeout: 10_000 });
});

test('an invite link joins an account with another address, through sign-in', async ({
  page,
  phone,
  api,
}) => {
  const traveller = await api.createUser();
  const { invite } = await traveller.inviteContact('Dad');

  await phone.signIn(await api.createUser('Robert'), `/invites/${invite.token}`);
  await clickButton(page, 'Accept');
  await waitForText(page, 'You’re Maya’s safety contact');

  expect((await traveller.http.get('/contacts')).data).toMatchObject([
    { state: 'accepted', linked_display_name: 'Robert' },
  ]);
});

test('a swipe removes a contact after confirmation', async ({ page, phone, api }) => {
  const user = await api.createUser();
  const contact = await user.addAcceptedContact('Sam');
  await phone.signIn(user, '/contacts');

  await swipeLeft(getVisibleText(page, contact.contact_email));
  await clickButton(page, 'Remove contact');

  await waitForText(page, 'Who should know?');
  expect((await user.http.get('/contacts')).data).toEqual([]);
});
