import { expect, test } from '@playwright/test';
import { getButton } from './phoneActions';

test.use({ viewport: { width: 1280, height: 920 } });

let phone;

test.beforeEach(async ({ page }) => {
  await page.goto('/?scenario=onboarding-default');
  phone = page.getByTitle('Phone').contentFrame();
  await getButton(phone, 'Start').click();
  await expect(phone.getByTestId('today-steps')).toHaveText('0');
});

test('adds 1,000 steps with each click', async ({ page }) => {
  await getButton(page, 'Walk 1,000 steps').click({ clickCount: 3 });

  await expect(phone.getByTestId('today-steps')).toHaveText('3,000');
});

test('moves to the next day', async ({ page }) => {
  await getButton(page, 'Move to the next day').click();

  await expect(phone.getByText('Saturday, Jan 9')).toBeVisible();
  await expect(phone.getByTestId('debt-balance')).toHaveText('6,000');
});

test('denies motion access', async ({ page }) => {
  await page.getByRole('radiogroup', { name: 'Motion access' }).getByLabel('Deny').click();

  await expect(getButton(phone, 'Enter steps')).toBeVisible();
});

test('controls the scenario that was picked last', async ({ page }) => {
  await page.getByLabel('Scenario').selectOption('home-worried');

  await getButton(page, 'Walk 1,000 steps').click();

  await expect(phone.getByTestId('today-steps')).toHaveText('4,840');
});

test('"Start fresh" erases the stored data', async ({ page }) => {
  await page.getByLabel('Scenario').selectOption('None: your own data');
  await getButton(phone, 'Start').click();
  await expect(phone.getByTestId('today-steps')).toHaveText('0');

  await getButton(page, 'Start fresh').click();

  await expect(phone.getByTestId('quota-input')).toBeVisible();
});
