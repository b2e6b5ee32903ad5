import { expect, test } from '@playwright/test';
import { callControl, completeOnboarding } from './phoneActions';

test.beforeEach(({ page }) => completeOnboarding(page));

test('owes the shortfall of a missed day and wins it back by walking', async ({ page }) => {
  await callControl(page, 'setSensorSteps', { '2027-03-01': 4000 });
  await callControl(page, 'setTime', '2027-03-02T09:00:00+01:00');
  await callControl(page, 'simulateForeground');
  await expect(page.getByTestId('debt-balance')).toHaveText('2,000');

  await callControl(page, 'setSensorSteps', { '2027-03-02': 9000 });
  await expect(page.getByText('Winning back 2,000 tonight')).toBeVisible();

  await callControl(page, 'setTime', '2027-03-03T09:00:00+01:00');
  await callControl(page, 'simulateForeground');
  await expect(page.getByTestId('debt-balance')).toHaveText('0');

  // Without readings, the relaunched app can take the two days only from storage.
  await callControl(page, 'setSensorSteps', { '2027-03-01': null, '2027-03-02': null });
  await callControl(page, 'relaunchApp');
  await expect(page.getByTestId('debt-balance')).toHaveText('0');
  await page.getByTestId('tab-history').click();
  await expect(page.getByTestId('total-steps')).toHaveText('13,000');
});

test('charges the day and empties the ring when midnight passes on Home', async ({ page }) => {
  await callControl(page, 'setSensorSteps', { '2027-03-01': 4000 });
  await expect(page.getByTestId('today-steps')).toHaveText('4,000');

  await callControl(page, 'setTime', '2027-03-01T23:59:58+01:00');

  await expect(page.getByTestId('debt-balance')).toHaveText('2,000');
  await expect(page.getByTestId('today-steps')).toHaveText('0');
});
