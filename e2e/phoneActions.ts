import type { Locator, Page } from '@playwright/test';
import type { PreviewControls } from '../dev/phone/previewControls';
import { waitUntilReady } from './phonePage';

interface Point {
  x: number;
  y: number;
}

/** Calls a method of `window.previewControls` and resolves its result. */
export function callControl<Name extends keyof PreviewControls>(
  page: Page,
  name: Name,
  ...args: Parameters<PreviewControls[Name]>
): Promise<unknown> {
  return page.evaluate(
    call => Reflect.apply(window.previewControls[call.name], undefined, call.args),
    { name, args } as { name: keyof PreviewControls; args: unknown[] },
  );
}

export async function openScenario(page: Page, name: string): Promise<void> {
  await page.goto(`/phone?scenario=${name}`);
  await waitUntilReady(page);
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Installs the app on Monday 2027-03-01 at 9:00 in Berlin, with the default quota of 6,000. */
export async function completeOnboarding(page: Page): Promise<void> {
  await page.goto('/phone');
  await callControl(page, 'setTime', '2027-03-01T09:00:00+01:00');
  await getButton(page, 'Start').click();
  await page.getByTestId('debt-balance').waitFor();
}

/** Waits until `locator` has stopped moving, then resolves its centre. */
export async function getCenter(locator: Locator): Promise<Point> {
  await locator.hover();
  return locator.evaluate(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

export async function dragPointer(page: Page, start: Point, end: Point): Promise<void> {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 12 });
  await page.mouse.up();
}

/** Resolves an array that receives the text of each toast, so that no assertion races its expiry. */
export async function recordToasts(page: Page): Promise<string[]> {
  const toasts: string[] = [];
  await page.exposeFunction('reportToast', (message: string) => toasts.push(message));
  await page.evaluate(() => {
    let previousToast: Element | null = null;
    new MutationObserver(() => {
      const toast = document.querySelector('[role="alert"]');
      if (toast !== null && toast !== previousToast) {
        Reflect.get(window, 'reportToast')(toast.textContent);
      }
      previousToast = toast;
    }).observe(document.body, { childList: true, subtree: true });
  });
  return toasts;
}
