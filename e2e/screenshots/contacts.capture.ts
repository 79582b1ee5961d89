import type { ContactResponse } from '@/types/api.generated';

import { clickButton, dragLeft, getVisibleText, waitForText } from '../support/appScreens';
import { test } from '../support/fixtures';
import { describeVariants } from '../support/screenshots';
import { captureLongScreen } from './scrolling';

// Some of these states take days to reach on a real server.
const CONTACT_STATES: Partial<ContactResponse>[] = [
  { contact_name: 'Sam', channels: ['email', 'push'], linked_display_name: 'Sam Okafor' },
  { contact_name: 'Priya', state: 'invited' },
  { contact_name: 'Jonas', state: 'invited', invite_status: 'failed' },
  { contact_name: 'Noor', state: 'declined', accepted_at: null },
  { contact_name: 'Leo', state: 'declined' },
  { contact_name: 'Ines', state: 'invited', is_invite_expired: true },
  { contact_name: 'Theo', state: 'invited', invite_status: 'queued' },
  ...['Dad', 'Mum', 'Ada'].map((name) => ({ contact_name: name })),
];

describeVariants((variant) => {
  const { captureScreen, getText } = variant;

  test('first contact', async ({ page, phone, api }) => {
    const user = await api.createUser(getText('Maya'));
    await phone.signIn(user);
    await waitForText(page, 'Who should know?');
    await captureScreen(page, 'contacts-empty');

    await clickButton(page, 'Add a contact');
    await captureScreen(page, 'contacts-add');
    await page.getByLabel('Email').fill('sam@example');
    await clickButton(page, 'Send invite');
    await captureScreen(page, 'contacts-add-invalid');
    await clickButton(page, 'Cancel');
    await captureScreen(page, 'contacts-add-discard');
    await clickButton(page, 'Discard');

    const contact = await user.inviteContact(getText('Sam'));
    await waitForText(page, /^Sent /);
    await captureScreen(page, 'contacts-first-invite');
    await api.http.post(`/invites/${contact.invite.token}/accept`);
    await waitForText(page, 'Accepted');
    await captureScreen(page, 'contacts-first-accepted');

    await dragLeft(getVisibleText(page, contact.contact_email));
    await captureScreen(page, 'contacts-swipe');
    await page.mouse.up();
    await captureScreen(page, 'contacts-remove');
  });

  test('contact states', async ({ page, phone, api, serverUrl }) => {
    const user = await api.createUser();
    await user.addAcceptedContact('Sam');
    const [acceptedContact] = (await user.http.get('/contacts')).data;
    const json = CONTACT_STATES.map((overrides, index) => ({
      ...acceptedContact,
      ...overrides,
      id: String(index),
      contact_name: getText(overrides.contact_name!),
      contact_email: `${getText(overrides.contact_name!, 60).replaceAll(' ', '').toLowerCase()}@example.com`,
    }));
    await page.route(`${serverUrl}/contacts`, (route) => route.fulfill({ json }));
    await phone.signIn(user, '/contacts');
    await waitForText(page, '10 of 10');
    await captureLongScreen(variant, page, 'contacts-limit');
    await phone.setOnline(false);
    await captureScreen(page, 'contacts-offline');
  });
});
