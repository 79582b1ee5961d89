import { readFile } from 'node:fs/promises';

import { PAGE_STATES } from './pageStates';
import { expect, openLivePage, test } from './scenarios';

test('fits the status, the steps and both actions on the first screen', async ({
  page,
  scenarios,
}) => {
  await page.setViewportSize({ width: 375, height: 620 });

  await page.goto((await scenarios.startOverdueTrip()).link.url);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(/^Maya is 5\d minutes past/);
  await expect(page.getByRole('link', { name: 'I called for help' })).toBeInViewport({ ratio: 1 });
});

test('says "No position reported" for a trip without location', async ({ page, scenarios }) => {
  await page.goto((await scenarios.startOverdueTrip()).link.url);

  await expect(page.getByRole('heading', { name: 'No position reported' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Map of the start point' })).toBeVisible();
});

test('copies the last position in each format', async ({ page, context, scenarios }) => {
  const { link, uploadPosition } = await scenarios.startOverdueTrip();
  await uploadPosition();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(link.url);
  const expectedTexts = {
    'decimal degrees': '46.52300, -121.45120',
    'degrees and decimal minutes': '46°31.380′N 121°27.072′W',
    UTM: '10T 618791E 5153324N',
  };

  for (const [formatName, expectedText] of Object.entries(expectedTexts)) {
    await page.getByRole('button', { name: `Copy Last position in ${formatName}` }).click();

    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(expectedText);
  }
});

test('downloads the track as GPX', async ({ page, scenarios }) => {
  const { link, uploadPosition } = await scenarios.startOverdueTrip();
  await uploadPosition();
  await page.goto(link.url);
  const download = page.waitForEvent('download');

  await page.getByRole('link', { name: 'Track (GPX)' }).click();

  const content = await readFile(await (await download).path(), 'utf8');
  expect(content).toContain('<trkpt lat="46.523" lon="-121.4512">');
});

test('requests only its photo, with no policy violation', async ({
  page,
  api,
  scenarios,
  serverUrl,
}) => {
  const url = await PAGE_STATES['status-overdue']({ api, scenarios, serverUrl });
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await openLivePage(page, url);

  await expect(page.getByAltText('Departure photo')).toHaveJSProperty('naturalWidth', 800);
  expect(requestedUrls).toEqual([url, `${url.replace('/web', '')}/photo`]);
  expect([...(await page.consoleMessages()), ...(await page.pageErrors())]).toEqual([]);
});

test('markup, right-to-left text and emoji stay text, live and after a reload', async ({
  page,
  scenarios,
}) => {
  const name = '<img src=x> "مريم" & 🥾';
  const note = '</textarea><script>alert(1)</script>\nשלום 🥾 {{ 7 * 7 }}';
  const { link, recordOtherContactAction } = await scenarios.startOverdueTrip({
    travellerName: name,
    otherContactName: name,
    gear_description: note,
  });
  async function expectLiteralText() {
    await expect(page.getByRole('banner')).toContainText(`${name} called for help`);
    await expect(page.getByRole('heading', { level: 1 })).toContainText(`${name} is`);
    expect(await page.getByRole('blockquote').first().innerText()).toBe(note);
    await expect(page.locator('img, main script')).toHaveCount(0);
  }
  await openLivePage(page, link.url);

  await recordOtherContactAction('help-called', note);

  await expectLiteralText();
  await page.reload();
  await expectLiteralText();
});

for (const stateName of [
  'status-overdue',
  'status-imprecise-position',
  'status-longest-text',
] as const) {
  test(`${stateName} prints on one page`, async ({ page, api, scenarios, serverUrl }) => {
    await page.goto(await PAGE_STATES[stateName]({ api, scenarios, serverUrl }));

    for (const format of ['A4', 'Letter']) {
      const pdf = (await page.pdf({ format })).toString('latin1');

      expect(pdf.match(/\/Type \/Page\b/g), format).toHaveLength(1);
    }
  });
}
