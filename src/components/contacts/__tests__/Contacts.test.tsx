import { screen } from 'expo-router/testing-library';

import { buildContact, buildTrip } from '../../../../test/builders';
import { errorResponse } from '../../../../test/createTestServices';
import { applyChange, fillField, pressButton, renderApp } from '../../../../test/renderApp';

async function fillContactForm(name: string, email: string) {
  await pressButton('Add a contact');
  await fillField('Name', name);
  await fillField('Email', email);
}

describe('list', () => {
  it.each([
    [{}, 'Accepted'],
    [{ channels: ['email', 'push'] }, 'Hears by app and email'],
    [{ linked_display_name: 'Sam O.' }, 'Hears by email On Bydusk as Sam O.'],
    [{ state: 'invited' }, 'Invited'],
    [{ state: 'invited', invite_status: 'queued' }, 'Sending the invite…'],
    [{ state: 'invited', invite_status: 'failed' }, 'Not sent'],
    [{ state: 'invited', is_invite_expired: true }, 'Expired'],
    [{ state: 'declined' }, 'Declined'],
    [{ state: 'declined', accepted_at: '2027-01-01T00:00:00Z' }, 'Opted out'],
  ])('shows %j as "%s"', async (overrides, expectedText) => {
    await renderApp('/contacts', { data: { contacts: [buildContact(overrides)] } });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('offers the first trip when the first contact accepts', async () => {
    const contacts = [buildContact({ state: 'invited' })];
    const { api } = await renderApp('/contacts', { data: { contacts } });
    api.data.contacts = [buildContact()];
    await applyChange(() => api.publish('contacts'));
    await pressButton('Plan your first trip');
    expect(screen).toHavePathname('/trip/new');
  });

  it('keeps the cached contacts under a banner while offline', async () => {
    const { fakes } = await renderApp('/contacts');
    await applyChange(() => fakes.network.setOnline(false));
    expect(screen.getByText('No signal')).toBeOnTheScreen();
    expect(screen.getByText('sam@example.com')).toBeOnTheScreen();
  });

  it('loads the contacts on Retry after an error', async () => {
    const { api, services } = await renderApp('/contacts');
    const restoreRoute = api.override('GET /contacts', () => errorResponse(503, 'Unavailable.'));
    await applyChange(() => services.queryClient.resetQueries());
    await screen.findByText('Couldn’t load your contacts');
    restoreRoute();
    await pressButton('Retry');
    expect(await screen.findByText('sam@example.com')).toBeOnTheScreen();
  });

  it('resends an expired invite', async () => {
    const contacts = [buildContact({ state: 'invited', is_invite_expired: true })];
    await renderApp('/contacts', { data: { contacts } });
    await pressButton('Resend invite to Sam');
    expect(await screen.findByText('Invited')).toBeOnTheScreen();
  });
});

describe('adding', () => {
  it('lists a contact typed with spaces and capitals under the normalized address', async () => {
    await renderApp('/contacts');
    await fillContactForm(' Dad ', ' Dad@Example.COM ');
    await pressButton('Send invite');
    expect(await screen.findByText('dad@example.com')).toBeOnTheScreen();
  });

  it.each([
    [' ', 'dad@example.com', 'Enter their name.'],
    ['x'.repeat(101), 'dad@example.com', 'Use at most 100 characters.'],
    ['Dad', 'dad@example', 'Enter an email address, like sam@example.com.'],
  ])('rejects invalid input %# without a request', async (name, email, expectedMessage) => {
    const { api } = await renderApp('/contacts');
    await fillContactForm(name, email);
    await pressButton('Send invite');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(api.findRequests('POST /contacts')).toEqual([]);
  });

  it('shows the server’s refusal and keeps the typed text', async () => {
    const { api } = await renderApp('/contacts');
    api.override('POST /contacts', () => errorResponse(409, 'That’s your own address.'));
    await fillContactForm('Me', 'maya@example.com');
    await pressButton('Send invite');
    expect(await screen.findByText('That’s your own address.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
  });

  it('asks before discarding typed text', async () => {
    await renderApp('/contacts');
    await fillContactForm('Dad', '');
    await pressButton('Dismiss');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dad');
  });

  it('is disabled at 10 contacts, with the reason', async () => {
    const contacts = [...'ABCDEFGHIJ'].map((name) => buildContact({ contact_name: name }));
    await renderApp('/contacts', { data: { contacts } });
    expect(screen.getByRole('button', { name: 'Add a contact' })).toBeDisabled();
    expect(screen.getByText(/Remove one to add another/)).toBeOnTheScreen();
  });
});

describe('removing', () => {
  it('removes a contact after confirmation', async () => {
    await renderApp('/contacts');
    await pressButton('Remove Sam');
    await pressButton('Remove contact');
    expect(await screen.findByText('Who should know?')).toBeOnTheScreen();
  });

  it('warns about the only contact of a running trip', async () => {
    await renderApp('/contacts', { data: { trips: [buildTrip()] } });
    await pressButton('Remove Sam');
    expect(screen.getByText(/no one will be alerted/)).toBeOnTheScreen();
  });
});
