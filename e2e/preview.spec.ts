import { expect, test } from '@playwright/test';
import { callControl, getButton, openScenario } from './phoneActions';
import { spawnPreview } from './previewProcess';

test('lists the scenario names', async ({ request }) => {
  const response = await request.get('/scenarios.json');

  expect(await response.json()).toContain('home-worried');
});

for (const path of ['/package.json', '/assets/art/icon/play-store.png', '/server/config.bundle']) {
  test(`does not serve ${path}`, async ({ request }) => {
    expect((await request.get(path)).status()).toBe(404);
  });
}

test('names a port that is in use', async ({ baseURL }) => {
  const { port } = new URL(baseURL);

  await expect(spawnPreview({ PORT: port, DATABASE_URL: '' })).rejects.toThrow(
    `The preview failed to start: port ${port} is in use; set PORT to another port`,
  );
});

test('names an invalid value of a control', async ({ page }) => {
  await page.goto('/phone');

  await expect(callControl(page, 'setNetworkStatus', 'slow')).rejects.toThrow(
    'networkStatus must be one of online, offline, received "slow"',
  );
});

test('scales text up to its maxFontSizeMultiplier', async ({ page }) => {
  await page.goto('/phone?scenario=home-worried&fontScale=2');

  await expect(page.getByText('Friday, Jan 8')).toHaveCSS('font-size', '32px');
  await expect(page.getByTestId('tab-home').getByText('Home')).toHaveCSS('font-size', '15px');
});

test('reports a changed font scale to the layout', async ({ page }) => {
  await openScenario(page, 'home-worried');

  await callControl(page, 'setFontScale', 1.2);

  await expect(page.getByLabel(/^You have walked/).locator('svg')).toHaveCSS('width', '180px');
});

test('sets the reminder with the time picker', async ({ page }) => {
  await openScenario(page, 'settings-time-editor');

  await page.getByRole('option', { name: '7', exact: true }).click();
  await page.getByRole('option', { name: '01', exact: true }).click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => callControl(page, 'getNextReminderTime'))
    .toBe('2027-01-08T18:01:00.000Z');
});
