import { expect, test } from './scenarios';

for (const javaScriptEnabled of [true, false]) {
  test.describe(javaScriptEnabled ? 'with JavaScript' : 'without JavaScript', () => {
    test.use({ javaScriptEnabled });

    test('"I reached them" ends the alert and tells everyone else', async ({
      page,
      scenarios,
      inbox,
    }) => {
      const { link, traveller, otherContact } = await scenarios.startOverdueTrip();
      await page.goto(link.url);

      await page.getByRole('link', { name: 'I reached them' }).click();
      await page.getByRole('textbox').fill('She is at the car');
      await page.getByRole('button', { name: 'Yes, end the alert' }).click();

      await expect(page.getByRole('heading', { level: 1 })).toHaveText('Dad reached Maya');
      for (const address of [traveller.email, otherContact.contact_email]) {
        expect((await inbox.waitForEmail(address, /reached/)).text).toContain('She is at the car');
      }
    });

    test('cancelling the confirmation leaves the alert on', async ({ page, scenarios }) => {
      const { link, traveller } = await scenarios.startOverdueTrip();
      await page.goto(link.url);
      await page.getByRole('link', { name: 'I reached them' }).click();
      await expect(page.getByRole('dialog')).toContainText('Is Maya back, or with help?');

      await page.getByRole('link', { name: 'Cancel' }).click();

      await expect(page.getByRole('dialog')).toHaveCount(0);
      expect(await traveller.getLatestTrip()).toMatchObject({ state: 'overdue' });
    });

    test('"reached" can be undone', async ({ page, scenarios }) => {
      const { link, recordOtherContactAction } = await scenarios.startOverdueTrip();
      await recordOtherContactAction('reached');
      await page.goto(link.url);

      await page.getByRole('link', { name: 'Undo' }).click();
      await page.getByRole('button', { name: 'Yes, alert everyone again' }).click();

      await expect(page.getByRole('heading', { level: 1 })).toContainText('past their return time');
    });

    test('"I called for help" is logged and keeps the alert on', async ({ page, scenarios }) => {
      await page.goto((await scenarios.startOverdueTrip()).link.url);

      await page.getByRole('link', { name: 'I called for help' }).click();
      await page.getByRole('button', { name: 'Yes, tell the others' }).click();

      await expect(page.getByRole('banner')).toContainText('Dad called for help');
      await expect(page.getByRole('link', { name: 'I reached them' })).toBeVisible();
    });

    test('opting out ends access to the trip', async ({ page, scenarios }) => {
      const { link } = await scenarios.startOverdueTrip();
      await page.goto(link.url);

      await page.getByRole('link', { name: 'Stop being a contact' }).click();
      await page.getByRole('button', { name: 'Yes, stop my alerts' }).click();

      await expect(page.getByRole('heading', { level: 1 })).toHaveText('You’ve opted out');
      expect((await page.goto(link.url))?.status()).toBe(404);
    });

    test('the owner link extends the trip', async ({ page, scenarios }) => {
      const { waitForOwnerLink, traveller } = await scenarios.startOverdueTrip();
      await page.goto((await waitForOwnerLink()).url);

      await page.getByRole('button', { name: '+1 hour' }).click();

      await expect(page.getByRole('status')).toContainText('Time added');
      expect(await traveller.getLatestTrip()).toMatchObject({ state: 'active' });
    });

    test('the owner link ends the trip after a confirmation', async ({ page, scenarios }) => {
      const { waitForOwnerLink, traveller } = await scenarios.startOverdueTrip();
      await page.goto((await waitForOwnerLink()).url);

      await page.getByRole('link', { name: 'I’m back' }).click();
      await page.getByRole('button', { name: 'Yes, I’m back' }).click();

      await expect(page.getByRole('heading', { level: 1 })).toHaveText('Welcome back');
      expect(await traveller.getLatestTrip()).toMatchObject({ state: 'ended' });
    });
  });
}

test('a submission while offline is refused and keeps the note', async ({
  page,
  context,
  scenarios,
}) => {
  await page.goto((await scenarios.startOverdueTrip()).link.url);
  await page.getByRole('link', { name: 'I called for help' }).click();
  await page.getByRole('textbox').fill('Case 4471');
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Yes, tell the others' }).click();

  await expect(page.getByRole('alert')).toContainText('this wasn’t sent');
  await expect(page.getByRole('textbox')).toHaveValue('Case 4471');
});
