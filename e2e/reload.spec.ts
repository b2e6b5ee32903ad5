import { expect, test } from '@playwright/test';
import { callControl, completeOnboarding, getButton, openScenario } from './phoneActions';

test.beforeEach(async ({ page }) => {
  await completeOnboarding(page);
  await callControl(page, 'setSensorSteps', { '2027-03-01': 4000 });
  await callControl(page, 'setTime', '2027-03-02T09:00:00+01:00');
  await callControl(page, 'simulateForeground');
  await callControl(page, 'closeApp');
});

test('a reload keeps the stored steps', async ({ page }) => {
  await callControl(page, 'setSensorSteps', { '2027-03-01': null });

  await page.reload();

  await expect(page.getByTestId('debt-balance')).toHaveText('2,000');
});

test('a reload keeps the clock', async ({ page }) => {
  await callControl(page, 'setTime', '2027-03-03T09:00:00+01:00');

  await page.reload();

  await expect(page.getByText('Wednesday, Mar 3')).toBeVisible();
});

test('a reload keeps the sensor script', async ({ page }) => {
  await callControl(page, 'setSensorSteps', { '2027-03-02': 1500 });

  await page.reload();

  await expect(page.getByTestId('today-steps')).toHaveText('1,500');
});

test('a reload keeps a denied permission', async ({ page }) => {
  await callControl(page, 'setMotionPermission', 'denied');

  await page.reload();

  await expect(getButton(page, 'Enter steps')).toBeVisible();
});

test('a scenario leaves the stored data unchanged', async ({ page }) => {
  await openScenario(page, 'home-worried');

  await page.goto('/phone');

  await expect(page.getByTestId('debt-balance')).toHaveText('2,000');
});
