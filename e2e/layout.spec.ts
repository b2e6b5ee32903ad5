import { expect, test } from '@playwright/test';
import { homeScenarios } from '../dev/scenarios/home';
import { openScenario } from './phoneActions';

for (const name of Object.keys(homeScenarios)) {
  test(`${name} fits 390 × 844 without scrolling`, async ({ page }) => {
    await openScenario(page, name);

    const overflowHeight = await page
      .getByTestId('home-scroll')
      .evaluate(element => element.scrollHeight - element.clientHeight);

    expect(overflowHeight).toBe(0);
  });
}
