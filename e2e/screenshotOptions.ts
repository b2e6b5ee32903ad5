import path from 'node:path';
import { parseArgs } from 'node:util';
import type { ViewportSize } from '@playwright/test';
import { SCENARIO_NAMES } from '../dev/scenarios';

export interface ScreenshotJob {
  url: string;
  viewport: ViewportSize;
  colorScheme: 'light' | 'dark';
  outputPath: string;
}

const OPTIONS = {
  filter: { type: 'string', default: '' },
  sizes: { type: 'string', default: '390x844,320x568' },
  themes: { type: 'string', default: 'light,dark' },
  'font-scale': { type: 'string', default: '1' },
  url: { type: 'string', default: 'http://127.0.0.1:8081' },
  output: { type: 'string', default: 'build/screenshots' },
} as const;

function parseSize(size: string): ViewportSize {
  const match = /^(\d+)x(\d+)$/.exec(size);
  if (match === null) {
    throw new RangeError(`--sizes must list WIDTHxHEIGHT values, received "${size}"`);
  }
  return { width: Number(match[1]), height: Number(match[2]) };
}

function parseTheme(theme: string): ScreenshotJob['colorScheme'] {
  if (theme !== 'light' && theme !== 'dark') {
    throw new RangeError(`--themes must list light or dark, received "${theme}"`);
  }
  return theme;
}

/** Returns one job for each scenario, size and theme that the command line selects. */
export function parseScreenshotJobs(): ScreenshotJob[] {
  const { values } = parseArgs({ options: OPTIONS });
  const fontScale = values['font-scale'];
  const suffix = fontScale === '1' ? '' : `.x${fontScale}`;
  const names = SCENARIO_NAMES.filter(name => new RegExp(values.filter).test(name));
  if (names.length === 0) {
    throw new RangeError(`--filter "${values.filter}" matches no scenario`);
  }

  return names.flatMap(name =>
    values.sizes.split(',').flatMap(size =>
      values.themes.split(',').map(theme => ({
        url: new URL(`/phone?scenario=${name}&fontScale=${fontScale}`, values.url).href,
        viewport: parseSize(size),
        colorScheme: parseTheme(theme),
        outputPath: path.join(values.output, `${name}.${size}.${theme}${suffix}.png`),
      })),
    ),
  );
}
