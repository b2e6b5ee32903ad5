import { hex as getContrastRatio } from 'wcag-contrast';
import { darkColors, GRADIENTS, lightColors, TONES } from './colors';
import { SCENES } from './scenes';

const TEXT_ON_SURFACE = [
  ...['text', 'secondaryText', 'primaryText', 'debt', 'met'].flatMap(foreground => [
    [foreground, 'background'],
    [foreground, 'card'],
  ]),
  ...Object.values(TONES).flatMap(({ foreground, background }) => [
    [foreground, background],
    ['secondaryText', background],
  ]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'debt'],
  ['onWhite', 'white'],
];

describe.each([
  ['light', lightColors, [...SCENES.day.sky, ...SCENES.dusk.sky]],
  ['dark', darkColors, SCENES.night.sky],
])('the %s palette', (_name, colors, skyColors) => {
  test.each(TEXT_ON_SURFACE)('%s on %s has a contrast of 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(skyColors)('the large debt figure on the sky colour %s has a contrast of 3', sky => {
    expect(getContrastRatio(colors.debt, sky)).toBeGreaterThanOrEqual(3);
    expect(getContrastRatio(colors.met, sky)).toBeGreaterThanOrEqual(3);
  });
});

test.each([...GRADIENTS.bronze, ...GRADIENTS.silver, ...GRADIENTS.gold, ...GRADIENTS.rainbow])(
  'badge text on %s has a contrast of 4.5',
  background => {
    expect(getContrastRatio(lightColors.onBadge, background)).toBeGreaterThanOrEqual(4.5);
  },
);

test.each(GRADIENTS.celebration)('celebration text on %s has a contrast of 4.5', background => {
  expect(getContrastRatio(lightColors.white, background)).toBeGreaterThanOrEqual(4.5);
});
