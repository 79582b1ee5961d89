import { createEmailAddress } from '../support/api';
import { expect, test } from './scenarios';

test('accepts in one tap, and the traveller sees it', async ({ page, scenarios }) => {
  const { traveller, invite } = await scenarios.inviteContact();
  await page.goto(invite.url);

  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('You’re Maya’s safety contact');
  expect((await traveller.http.get('/contacts')).data).toMatchObject([{ state: 'accepted' }]);
});

test('prepares an accepted contact for a real alert', async ({ page, scenarios }) => {
  const { invite } = await scenarios.inviteContact('accept');

  await page.goto(invite.url);

  await expect(page.getByRole('figure')).toContainText('Maya is overdue');
  await expect(page.getByText('Add us to your contacts')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
    'href',
    `bydusk://invites/${invite.token}`,
  );
});

test('declines in one tap', async ({ page, scenarios }) => {
  const { traveller, invite } = await scenarios.inviteContact();
  await page.goto(invite.url);

  await page.getByRole('button', { name: 'Decline' }).click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('You declined this invite');
  expect((await traveller.http.get('/contacts')).data).toMatchObject([{ state: 'declined' }]);
});

test('opts out after a confirmation, and tells the traveller', async ({
  page,
  scenarios,
  inbox,
}) => {
  const { traveller, invite } = await scenarios.inviteContact('accept');
  await page.goto(invite.url);

  await page.getByRole('link', { name: 'Stop being a contact' }).click();
  await page.getByRole('button', { name: 'Yes, stop my alerts' }).click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('You’ve opted out');
  expect((await inbox.waitForEmail(traveller.email)).subject).toContain('Dad');
});

test('treats an address with spaces and capitals as the same contact', async ({ api }) => {
  const traveller = await api.createUser();
  const address = createEmailAddress('Sam');
  await traveller.inviteContact('Sam', address);

  const secondInvite = traveller.inviteContact('Sam', ` ${address.toUpperCase()} `);

  await expect(secondInvite).rejects.toHaveProperty('response.data.code', 'duplicate_contact');
});
