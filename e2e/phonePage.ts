import type { Page } from '@playwright/test';

/** Resolves when the app has launched and reached its scenario. Rejects with the page's error. */
export async function waitUntilReady(page: Page): Promise<void> {
  const status = await page
    .locator('html[data-preview-status]')
    .getAttribute('data-preview-status');
  if (status !== 'ready') {
    throw new Error(await page.locator('#preview-error').innerText());
  }
}

/** Returns an array that receives the page's console errors, warnings and uncaught exceptions. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(`exception: ${error.message}`));
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      problems.push(`${message.type()}: ${message.text()}`);
    }
  });
  return problems;
}
