import { expect, test } from '@playwright/test';
import { dragPointer, getButton, getCenter, openScenario } from './phoneActions';

test('selects the day on which a drag over the chart ends', async ({ page }) => {
  await openScenario(page, 'history-7-days');
  const start = await getCenter(getButton(page, /^Saturday, Jan 2/));
  const end = await getCenter(getButton(page, /^Tuesday, Jan 5/));

  await dragPointer(page, start, end);

  await expect(page.getByTestId('day-details')).toContainText('Tuesday, Jan 5');
  await expect(page.getByTestId('day-details')).toContainText('1,800 won back');
});

test('closes a sheet that is dragged down', async ({ page }) => {
  await openScenario(page, 'reset-confirm');
  const title = page.getByRole('heading', { name: 'Clear your reverse steps?' });
  await title.hover();
  const start = await getCenter(title);

  await dragPointer(page, start, { x: start.x, y: start.y + 240 });

  await expect(title).toBeHidden();
});
