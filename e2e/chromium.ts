import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export function getLaunchOptions(): LaunchOptions {
  const command = process.env.CHROMIUM_PATH || 'chromium';
  const executablePath = which.sync(command, { nothrow: true });
  if (executablePath === null) {
    throw new Error(
      `Chromium must be on PATH or at CHROMIUM_PATH, found no executable "${command}"`,
    );
  }
  return { executablePath };
}
