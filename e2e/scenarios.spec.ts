import { expect, test } from '@playwright/test';
import { SCENARIO_NAMES } from '../dev/scenarios';
import { openScenario } from './phoneActions';
import { collectConsoleProblems } from './phonePage';

for (const name of SCENARIO_NAMES) {
  test(`${name} reaches its state without a console error or warning`, async ({ page }) => {
    const problems = collectConsoleProblems(page);

    await openScenario(page, name);

    expect(problems).toEqual([]);
  });
}

test('names an unknown scenario', async ({ page }) => {
  await expect(openScenario(page, 'home-sleepy')).rejects.toThrow('Unknown scenario "home-sleepy"');
});
