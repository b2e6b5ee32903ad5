import { expect, test } from '@playwright/test';
import { listDates } from '../src/domain/localDate';
import { callControl, completeOnboarding } from './phoneActions';

const THREE_WEEKS_OF_STEPS = Object.fromEntries(
  listDates('2027-03-01', '2027-03-21').map(date => [date, 8000]),
);

async function runBackgroundRefreshes(page, daysOfMarch) {
  for (const day of daysOfMarch) {
    await callControl(page, 'setTime', `2027-03-${day}T03:00:00+01:00`);
    await callControl(page, 'runBackgroundRefresh');
  }
}

test.beforeEach(async ({ page }) => {
  await completeOnboarding(page);
  await callControl(page, 'closeApp');
});

test('saves 21 unopened days with a background run every third day', async ({ page }) => {
  await callControl(page, 'setSensorSteps', THREE_WEEKS_OF_STEPS);
  await runBackgroundRefreshes(page, ['04', '07', '10', '13', '16', '19']);

  await callControl(page, 'setTime', '2027-03-22T09:00:00+01:00');
  await callControl(page, 'relaunchApp');

  await expect(page.getByTestId('debt-balance')).toHaveText('0');
  await expect(page.getByTestId('streak-badge')).toHaveText('21 days in a row');
});

test('charges the 14 days that the sensor no longer keeps without a background run', async ({
  page,
}) => {
  await callControl(page, 'setSensorSteps', THREE_WEEKS_OF_STEPS);

  await callControl(page, 'setTime', '2027-03-22T09:00:00+01:00');
  await callControl(page, 'relaunchApp');

  // 14 days add 6,000 each, and the last 7 win back 2,000 each.
  await expect(page.getByTestId('debt-balance')).toHaveText('70,000');
});

test('moves the reminder to tomorrow when a background run finds the quota met', async ({
  page,
}) => {
  await callControl(page, 'setSensorSteps', { '2027-03-01': 6500 });
  await callControl(page, 'setTime', '2027-03-01T19:00:00+01:00');
  expect(await callControl(page, 'getNextReminderTime')).toBe('2027-03-01T19:00:00.000Z');

  await callControl(page, 'runBackgroundRefresh');

  expect(await callControl(page, 'getNextReminderTime')).toBe('2027-03-02T19:00:00.000Z');
});
