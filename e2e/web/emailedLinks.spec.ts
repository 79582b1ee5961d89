import { expect, test } from './scenarios';

test('HEAD, GET and a scripted load of every emailed link change nothing', async ({
  page,
  request,
  scenarios,
  inbox,
}) => {
  const { traveller, viewer, otherContact, waitForOwnerLink } = await scenarios.startOverdueTrip();
  const invitee = await traveller.inviteContact('Noor');
  await waitForOwnerLink();
  const contactAddresses = [viewer, otherContact, invitee].map((contact) => contact.contact_email);
  const emails = [traveller.email, ...contactAddresses].flatMap((address) =>
    inbox.findEmails(address),
  );
  const urls = new Set(
    emails.flatMap(({ text, html }) => `${text} ${html}`.match(/http:\/\/127[^\s"<]+/g) ?? []),
  );
  async function getServerState() {
    const trip = await traveller.getLatestTrip();
    const { data: contacts } = await traveller.http.get<{ state: string }[]>('/contacts');
    return [trip?.state, trip?.return_at, trip?.events, contacts.map(({ state }) => state)];
  }
  const expectedState = await getServerState();
  await page.clock.install();

  for (const url of urls) {
    await expect(await request.head(url)).toBeOK();
    await page.goto(url);
    await page.clock.runFor('00:30');
    await expect(await request.get(url)).toBeOK();
  }

  // Three invite links, two status links and the owner link.
  expect(urls.size).toBeGreaterThanOrEqual(6);
  expect(await getServerState()).toEqual(expectedState);
});
