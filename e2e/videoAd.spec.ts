import { expect, test } from '@playwright/test';
import { getButton, openScenario, recordToasts } from './phoneActions';

const PLAYBACK_TIMEOUT = { timeout: 90_000 };

function waitUntilPlaying(page) {
  return page.waitForFunction(() => document.querySelector('video').currentTime > 0.5);
}

test.describe('with a loaded video', () => {
  test.beforeEach(async ({ page }) => {
    await openScenario(page, 'home-worried');
    await getButton(page, 'Reset with ad').click();
  });

  test('clears the debt when the video has played to its end', async ({ page }) => {
    const endPositions = await page.locator('video').evaluateHandle(video => {
      const positions = [];
      video.addEventListener('ended', () => positions.push(Math.round(video.currentTime)), true);
      return positions;
    });

    await getButton(page, 'Watch').click();

    await expect(page.getByTestId('debt-balance')).toHaveText('0', PLAYBACK_TIMEOUT);
    expect(await endPositions.jsonValue()).toEqual([15]);
  });

  test('keeps the debt when the video is closed early', async ({ page }) => {
    const toasts = await recordToasts(page);
    await getButton(page, 'Watch').click();
    await waitUntilPlaying(page);

    await getButton(page, 'Close video').click();

    await expect.poll(() => toasts).toEqual(['Video closed early, so your reverse steps stay.']);
    await expect(page.getByTestId('debt-balance')).toHaveText('12,480');
  });

  test('resets once after a double tap on Watch', async ({ page }) => {
    const toasts = await recordToasts(page);

    // The sheet slides away after the first tap, so a second pointer click could miss the button.
    await getButton(page, 'Watch').evaluate(button => {
      button.click();
      button.click();
    });

    await expect(page.getByTestId('debt-balance')).toHaveText('0', PLAYBACK_TIMEOUT);
    await page.getByTestId('debt-balance').click();
    await expect(page.getByText('You watched a video')).toHaveCount(1);
    expect(toasts).toEqual(['Reverse steps cleared']);
  });

  test('ends a stalled video with an error toast', async ({ page }) => {
    const toasts = await recordToasts(page);
    await getButton(page, 'Watch').click();
    await waitUntilPlaying(page);

    await page.locator('video').evaluate(video => video.pause());

    await expect
      .poll(() => toasts, PLAYBACK_TIMEOUT)
      .toEqual(["The video couldn't play, so your reverse steps stay."]);
    await expect(page.getByTestId('debt-balance')).toHaveText('12,480');
  });
});

test('shows "Ad unavailable" when the source cannot load', async ({ page }) => {
  await page.route('**/walking-tip.mp4', route => route.abort());

  await openScenario(page, 'home-worried');

  await expect(getButton(page, 'Ad unavailable')).toBeDisabled();
});
