import { expect, test } from '@playwright/test';
import { Client } from 'pg';
import { callControl, completeOnboarding, getButton } from './phoneActions';

let databaseClient;

async function selectFeedbackRows() {
  return (await databaseClient.query('SELECT category, message, app_version FROM feedback')).rows;
}

async function openFeedbackForm(page) {
  await page.getByTestId('tab-settings').click();
  await getButton(page, 'Send feedback').click();
}

test.beforeEach(async () => {
  databaseClient = new Client({ connectionString: process.env.PREVIEW_DATABASE_URL });
  await databaseClient.connect();
});

test.afterEach(() => databaseClient.end());

test('acceptance check 12: feedback written offline is sent at the next online launch', async ({
  page,
}) => {
  await completeOnboarding(page);
  await callControl(page, 'setNetworkStatus', 'offline');
  await openFeedbackForm(page);
  await page.getByRole('radio', { name: 'Bug' }).click();
  await page.getByTestId('feedback-input').fill('The reminder came an hour late.');
  await getButton(page, 'Send').click();
  await expect(page.getByText("Waiting. We'll send it when you're online.")).toBeVisible();
  expect(await selectFeedbackRows()).toEqual([]);

  await callControl(page, 'closeApp');
  await callControl(page, 'setNetworkStatus', 'online');
  await callControl(page, 'relaunchApp');

  await openFeedbackForm(page);
  await expect(page.getByText(/^Sent.*Mar 1/)).toBeVisible();
  expect(await selectFeedbackRows()).toEqual([
    { category: 'bug', message: 'The reminder came an hour late.', app_version: '1.0.0' },
  ]);
});
