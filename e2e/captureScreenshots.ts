import { type Browser, chromium } from '@playwright/test';
import pLimit from 'p-limit';
import { getLaunchOptions } from './chromium';
import { collectConsoleProblems, waitUntilReady } from './phonePage';
import { parseScreenshotJobs, type ScreenshotJob } from './screenshotOptions';

const PARALLEL_PAGE_COUNT = 3;
/** Longer than the ring's fill of 900 ms, and shorter than a toast's 3,200 ms. */
const SETTLE_DURATION_MS = 1100;

/** Prints the page's problems. A scenario that fails is captured too, to show how far it got. */
async function captureScreenshot(browser: Browser, job: ScreenshotJob): Promise<void> {
  const { url, viewport, colorScheme, outputPath } = job;
  const page = await browser.newPage({ viewport, colorScheme, locale: 'en-US' });
  const problems = collectConsoleProblems(page);
  page.setDefaultTimeout(90_000);

  await page.goto(url).catch((error: Error) => {
    throw new Error(`cannot load ${url}; start the preview with "npm run dev"\n${error.message}`);
  });
  await waitUntilReady(page).catch((error: Error) => problems.push(error.message));
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.screenshot({ path: outputPath });
  await page.close();

  console.log([outputPath, ...new Set(problems)].join('\n  '));
  if (problems.length > 0) {
    process.exitCode = 1;
  }
}

async function captureScreenshots(): Promise<void> {
  const jobs = parseScreenshotJobs();
  const browser = await chromium.launch(getLaunchOptions());
  const enqueueTask = pLimit(PARALLEL_PAGE_COUNT);
  try {
    await Promise.all(jobs.map(job => enqueueTask(captureScreenshot, browser, job)));
  } finally {
    await browser.close();
  }
}

captureScreenshots().catch((error: Error) => {
  console.error(`Screenshots failed: ${error.message}`);
  process.exitCode = 1;
});
